import { expect, type Page } from '@playwright/test';

import { getButton } from './app';
import { holdRequests } from './routes';
import { captureState } from './screenshots';

/**
 * Captures the loading, error and offline states of the screen that `openScreen` opens and that
 * requests `urlPattern`. Afterwards the screen loads normally.
 */
export async function captureFallbackStates(
  page: Page,
  screenName: string,
  urlPattern: string | RegExp,
  openScreen: () => Promise<void>,
): Promise<void> {
  await page.route(urlPattern, (route) =>
    route.fulfill({ status: 500, json: { errorCode: 'internal_error' } }),
  );
  const releaseResponses = await holdRequests(page, urlPattern);

  await openScreen();
  await expect(page.getByLabel('Loading').filter({ visible: true }).last()).toBeVisible();
  await captureState(page, `${screenName}-loading`);

  releaseResponses();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, `${screenName}-error`);

  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureState(page, `${screenName}-offline`);

  await page.unroute(urlPattern);
  await page.context().setOffline(false);
}
