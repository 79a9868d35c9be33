import { getButton, getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureLandscape } from '../support/landscape';
import { captureState } from '../support/screenshots';
import { setSwitch, switchAwayFromApp } from '../support/standIns';

test('Hands-free practice', async ({ page, context, account }) => {
  await account.setEngineResponses(
    { kind: 'result', score: 7.4, delaySec: 4 },
    { kind: 'no_throw', reason: 'body_cut_off' },
  );
  await openApp(page, account, { 'dev.recordingDurationSec': '6' });
  await pressButton(page, 'Hands-free practice');
  await captureState(page, 'practice-setup');
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await page.getByRole('radio', { name: '15 s' }).click();
  await page.getByLabel('Implement weight').scrollIntoViewIfNeeded();
  await captureState(page, 'practice-setup-sets');

  await pressButton(page, 'Check sound and framing');
  await expect(getButton(page, 'Start')).toBeEnabled();
  await captureState(page, 'practice-framing');
  await captureLandscape(page, 'practice-framing');

  await pressButton(page, 'Start');
  await expect(getVisibleText(page, 'Throw when the sector is clear')).toBeVisible();
  await captureState(page, 'practice-recording');
  await expect(getVisibleText(page, 'Analysing your throw')).toBeVisible();
  await captureState(page, 'practice-analysing');
  await expect(getVisibleText(page, 'Recording starts in')).toBeVisible({ timeout: 60_000 });
  await captureState(page, 'practice-resting');
  await captureLandscape(page, 'practice-resting');

  await switchAwayFromApp(page);
  await expect(getButton(page, 'Resume')).toBeEnabled();
  await captureState(page, 'practice-paused');

  await context.setOffline(true);
  await setSwitch(page, 'recordingDurationSec', '0');
  await pressButton(page, 'Resume');
  await expect(getButton(page, 'Next set')).toBeVisible();
  await captureState(page, 'practice-set-complete-offline');

  await context.setOffline(false);
  await expect(getVisibleText(page, 'No throw detected')).toBeVisible({ timeout: 60_000 });
  await captureState(page, 'practice-no-throw');

  const profile = await account.callApi('GET', '/me');
  const json = { ...profile, quota: { ...profile.quota, usedCount: 10 } };
  await account.setEngineResponses({ kind: 'result', score: 7.9 });
  await pressButton(page, 'Next set');
  await page.route('**/me', (route) => route.fulfill({ json }));
  await expect(getVisibleText(page, 'Practice has stopped')).toBeVisible({ timeout: 60_000 });
  await captureState(page, 'practice-quota');
});
