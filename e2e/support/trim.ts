import type { Page } from '@playwright/test';

export async function dragTrimHandle(
  page: Page,
  bound: 'start' | 'end',
  offsetPx: number,
): Promise<void> {
  const handle = page.getByRole('slider', { name: `Trim ${bound}` });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetPx, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
