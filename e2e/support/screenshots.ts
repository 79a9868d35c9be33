import type { Page } from '@playwright/test';

import { emulatePhone, SMALL_PHONE, STANDARD_PHONE } from './phone';

/** Longer than the app's longest transition. */
const SETTLE_TIME_MS = 350;

/** Saves the page as it is, to screenshots/<variant>/<name>.png. */
export async function captureScreen(page: Page, variant: string, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}

/** Saves the current state in both themes at 390 x 844, and in the dark theme at 320 x 568. */
export async function captureState(page: Page, name: string): Promise<void> {
  await captureScreen(page, 'dark', name);
  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreen(page, 'light', name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await emulatePhone(page, SMALL_PHONE);
  await captureScreen(page, 'small', name);
  await emulatePhone(page, STANDARD_PHONE);
}
