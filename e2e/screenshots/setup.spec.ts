import { chooseClip, getVisibleText, openApp, pressButton } from '../support/app';
import { getSamplePath } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { emulatePhone, SMALL_PHONE, STANDARD_PHONE } from '../support/phone';
import { captureScreen, captureState } from '../support/screenshots';

/** A browser shows no keyboard, so this is the part of the screen that one leaves. */
const PHONE_WITH_KEYBOARD = {
  viewport: { width: 390, height: 508 },
  insets: { ...STANDARD_PHONE.insets, bottom: 0 },
};
const SMALL_PHONE_WITH_KEYBOARD = { ...SMALL_PHONE, viewport: { width: 320, height: 315 } };

test('Setup', async ({ page, account }) => {
  const selectOption = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await account.addScriptedThrow({}, { athleteLabel: 'Priya', handedness: 'left' });
  await account.addScriptedThrow({}, { implementWeightKg: 1.5, distance: 44.8 });
  await openApp(page, account);

  await pressButton(page, /^Discus, Today/);
  await pressButton(page, 'Re-analyse');
  await expect(getVisibleText(page, 'no new upload')).toBeVisible();
  await captureState(page, 'setup-re-analysis');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await chooseClip(page, getSamplePath('discus'));
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Release' }).click();
  await page.getByRole('checkbox', { name: 'Block' }).click();
  await captureState(page, 'setup-discus');

  await selectOption('Shot put');
  await pressButton(page, 'Submit');
  await expect(getVisibleText(page, 'Choose glide or rotational')).toBeVisible();
  await captureState(page, 'setup-shot-style-missing');
  await selectOption('Glide');
  await captureState(page, 'setup-shot');

  await selectOption('Hammer');
  await selectOption('Priya');
  await captureState(page, 'setup-hammer');

  await selectOption('Javelin');
  await selectOption('Add athlete');
  await page.getByLabel("Athlete's name").fill('Tom');
  await captureState(page, 'setup-javelin-new-athlete');

  await page.getByLabel('Distance').fill('140');
  await pressButton(page, 'Submit');
  await getVisibleText(page, 'distances run from').scrollIntoViewIfNeeded();
  await captureState(page, 'setup-invalid-distance');
  await emulatePhone(page, SMALL_PHONE);
  await page.getByLabel('Note').scrollIntoViewIfNeeded();
  await captureScreen(page, 'small', 'setup-invalid-distance');

  await emulatePhone(page, PHONE_WITH_KEYBOARD);
  await page.getByLabel('Distance').fill('41.2');
  await page.getByLabel('Note').fill('Headwind, felt late on the block');
  await captureScreen(page, 'dark', 'setup-keyboard');
  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreen(page, 'light', 'setup-keyboard');
  await page.emulateMedia({ colorScheme: 'dark' });
  await emulatePhone(page, SMALL_PHONE_WITH_KEYBOARD);
  await page.getByLabel('Note').scrollIntoViewIfNeeded();
  await captureScreen(page, 'small', 'setup-keyboard');
});
