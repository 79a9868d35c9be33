import type { Page } from '@playwright/test';

/** Drags down the margin of History, which dev/browser/refreshControl.tsx takes as a pull. */
export async function pullToRefresh(page: Page): Promise<void> {
  await page.mouse.move(10, 250);
  await page.mouse.down();
  await page.mouse.move(10, 450);
  await page.mouse.up();
}
