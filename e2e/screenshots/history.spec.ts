import { subDays, subMinutes } from 'date-fns';

import { getButton, openApp, openTab, pressButton, submitClip } from '../support/app';
import { captureOnText } from '../support/captureOnText';
import { getSamplePath } from '../support/clips';
import { captureFallbackStates } from '../support/fallbackStates';
import { expect, test } from '../support/fixtures';
import { pullToRefresh } from '../support/refresh';
import { holdRequests } from '../support/routes';
import { captureState } from '../support/screenshots';

const LIST_URL = /\/analyses(\?|$)/;
const NEXT_PAGE_URL = /\/analyses\?.*cursor=/;

test('history without throws', async ({ page, account }) => {
  await captureFallbackStates(page, 'history', LIST_URL, async () => {
    await openApp(page, account);
    await openTab(page, 'History');
  });

  await captureOnText(page, 'No throws analysed yet', 'history-empty');
});

test('history with a throw refused for its hand', async ({ page, account }) => {
  await account.addScriptedThrow({
    kind: 'no_throw',
    reason: 'wrong_handedness',
    detectedHandedness: 'left',
  });
  await openApp(page, account);
  await openTab(page, 'History');
  await captureOnText(page, 'Wrong hand?', 'history-wrong-hand');
});

test('history with throws', async ({ page, account }) => {
  const clipPath = getSamplePath('discus');
  const now = new Date();
  for (const [response, details] of [
    [{ score: 4.6 }, { thrownAt: subDays(now, 4), distance: 41.25 }],
    [
      { score: 6.8 },
      { thrownAt: subDays(now, 1), distance: 43.1, title: 'County final, round three' },
    ],
    [{ kind: 'no_throw' }, { thrownAt: subMinutes(now, 19) }],
    [{ score: 7.9 }, { thrownAt: subMinutes(now, 14), distance: 38.15, athleteLabel: 'Priya' }],
    [{ score: 7.4 }, { thrownAt: subMinutes(now, 6), distance: 44.8 }],
  ]) {
    await account.addScriptedThrow(response, details, clipPath);
  }
  await page.route(LIST_URL, (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '4');
    return route.continue({ url: url.href });
  });
  const releaseNextPage = await holdRequests(page, NEXT_PAGE_URL);
  await openApp(page, account);
  await openTab(page, 'History');
  await captureOnText(page, 'County final', 'history-next-page');
  releaseNextPage();
  await captureOnText(page, '41.25 m', 'history-list');

  const releaseRefresh = await holdRequests(page, LIST_URL);
  await pullToRefresh(page);
  await expect(page.getByLabel('Refreshing')).toBeVisible();
  await captureState(page, 'history-refreshing');
  releaseRefresh();
  await expect(page.getByLabel('Refreshing')).toBeHidden();

  await pressButton(page, 'Athlete, All athletes');
  await expect(page.getByRole('radio', { name: 'Priya' })).toBeVisible();
  await captureState(page, 'history-athletes');
  await page.getByRole('radio', { name: 'Priya' }).click();
  await page.getByRole('radio', { name: 'Shot put' }).click();
  await captureOnText(page, 'No throws match', 'history-no-match');
  await pressButton(page, 'Show all throws');

  await page.context().setOffline(true);
  await openTab(page, 'Analyse');
  await submitClip(page, clipPath);
  await pressButton(page, 'Cancel upload');
  await expect(getButton(page, 'Cancel upload')).toBeHidden();
  await pressButton(page, 'Back');
  await submitClip(page, clipPath);
  await expect(getButton(page, 'Cancel upload')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await captureOnText(page, 'Showing saved results', 'history-offline-queue');

  await account.setEngineResponses({ kind: 'result', delaySec: 5 });
  await page.context().setOffline(false);
  await expect(getButton(page, /Pending, Analysing/)).toBeVisible();
  await captureState(page, 'history-analysing');
});
