import { getButton, getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureLandscape } from '../support/landscape';
import { captureState } from '../support/screenshots';
import { setSwitch } from '../support/standIns';

test('Camera', async ({ page, account }) => {
  await openApp(page, account, { 'dev.camera': 'unavailable' });
  await pressButton(page, 'Record throw');
  await expect(getVisibleText(page, "The camera didn't start")).toBeVisible();
  await captureState(page, 'camera-unavailable');

  await setSwitch(page, 'camera', 'failing');
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await captureState(page, 'camera-framing');
  await captureLandscape(page, 'camera-framing');

  await pressButton(page, 'Self-timer: off');
  await pressButton(page, 'Self-timer: 5 seconds');
  await pressButton(page, 'Start recording');
  await captureState(page, 'camera-countdown');

  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await captureLandscape(page, 'camera-recording');
  await captureState(page, 'camera-recording');

  await pressButton(page, 'Stop recording');
  await expect(getVisibleText(page, 'Recording interrupted')).toBeVisible();
  await captureState(page, 'camera-interrupted');
});
