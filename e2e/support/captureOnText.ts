import { expect, type Page } from '@playwright/test';

import { getVisibleText } from './app';
import { captureState } from './screenshots';

/** Waits until `text` is visible, and captures that state as `name`. */
export async function captureOnText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureState(page, name);
}
