import { getButton, getVisibleText, openApp, pressButton, submitClip } from '../support/app';
import { getSamplePath } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { setSwitch } from '../support/standIns';

test('Analyse on first use', async ({ page, account }) => {
  await openApp(page, account, { 'dev.camera': 'denied', 'dev.gallery': 'denied' });
  await expect(getVisibleText(page, 'first throw?')).toBeVisible();
  await captureState(page, 'analyse-first-use');

  await pressButton(page, /^Where to film discus/);
  await captureState(page, 'analyse-guide-discus');
  await page.getByRole('radio', { name: 'Shot put' }).click();
  await page.getByRole('radio', { name: 'Left-handed' }).click();
  await captureState(page, 'analyse-guide-shot-left-handed');
  await page.getByRole('radio', { name: 'Javelin' }).click();
  await page.getByRole('radio', { name: 'Right-handed' }).click();
  await captureState(page, 'analyse-guide-javelin');
  await pressButton(page, 'Close');

  await pressButton(page, 'Record throw');
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await captureState(page, 'analyse-camera-denied');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Choose from gallery');
  await expect(getVisibleText(page, 'Gallery access is off')).toBeVisible();
  await captureState(page, 'analyse-gallery-denied');
  await pressButton(page, 'Not now');

  await setSwitch(page, 'gallery', 'failing');
  await pressButton(page, 'Choose from gallery');
  await expect(getVisibleText(page, "couldn't be imported")).toBeVisible();
  await captureState(page, 'analyse-import-failed');

  await setSwitch(page, 'gallery', 'importing');
  await pressButton(page, 'Choose from gallery');
  await expect(getButton(page, /^Importing/)).toBeVisible();
  await captureState(page, 'analyse-importing');
});

test('Analyse with throws', async ({ page, context, account }) => {
  await account.addScriptedThrow({ score: 7.4 }, { distance: 44.8 }, getSamplePath('discus'));
  await openApp(page, account, { 'dev.upload': 'stalled', 'dev.recordingDurationSec': '0' });
  await expect(getVisibleText(page, 'Last throw')).toBeVisible();
  await captureState(page, 'analyse-last-throw');

  await submitClip(page, getSamplePath('discus'));
  await expect(getVisibleText(page, 'Uploading your throw')).toBeVisible();
  await pressButton(page, 'Back');
  await captureState(page, 'analyse-uploading');

  await context.setOffline(true);
  await pressButton(page, 'Record throw');
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Back');
  await pressButton(page, /^Keep for later/);
  await pressButton(page, 'Close camera');
  await expect(getVisibleText(page, 'Not submitted yet')).toBeVisible();
  await captureState(page, 'analyse-offline');
});

test('Analyse with the quota used up', async ({ page, account }) => {
  const profile = await account.callApi('GET', '/me');
  const json = { ...profile, quota: { ...profile.quota, usedCount: 10 } };
  await page.route('**/me', (route) => route.fulfill({ json }));
  await openApp(page, account);
  await expect(getVisibleText(page, /^0 left today/)).toBeVisible();
  await captureState(page, 'analyse-quota');
});

test('Analyse while its list loads and fails', async ({ page, account }) => {
  const pendingRoutes = [];
  await page.route(/\/analyses(\?|$)/, (route) => void pendingRoutes.push(route));
  await openApp(page, account);
  await captureState(page, 'analyse-loading');

  await page.route(/\/analyses(\?|$)/, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'analyse-error');
});
