import type { Page } from '@playwright/test';

import { emulatePhone, LANDSCAPE_PHONE, STANDARD_PHONE } from './phone';
import { captureScreen } from './screenshots';

export async function captureLandscape(page: Page, name: string): Promise<void> {
  await emulatePhone(page, LANDSCAPE_PHONE);
  await captureScreen(page, 'landscape', name);
  await emulatePhone(page, STANDARD_PHONE);
}
