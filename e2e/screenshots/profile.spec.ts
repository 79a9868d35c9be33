import { chooseClip, getButton, openApp, openTab, pressButton } from '../support/app';
import { captureOnText } from '../support/captureOnText';
import { generatePlainClip } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

test('profile', async ({ page, account }) => {
  await account.addScriptedThrow();
  await openApp(page, account);
  await chooseClip(page, generatePlainClip());
  await pressButton(page, 'Continue');
  await page.route('**/videos', (route) => route.abort());
  await pressButton(page, 'Submit');
  await expect(getButton(page, 'Submit')).toBeHidden();
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await captureOnText(page, '1 of 10 analyses used today', 'profile-view');

  await pressButton(page, 'Main event, Discus');
  await captureOnText(page, 'Javelin', 'profile-preference');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Javelin' }).click();
  await captureOnText(page, 'Not saved', 'profile-offline');
  await page.context().setOffline(false);
  await expect(page.getByText('Not saved')).toBeHidden();

  await pressButton(page, 'How scoring works');
  await captureOnText(page, 'One scale for everyone', 'profile-scoring');
  await pressButton(page, 'Back');

  await pressButton(page, 'Privacy');
  await captureOnText(page, 'Only the trimmed clip', 'profile-privacy');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit profile');
  await page.getByLabel('Display name').fill('Alexandria Featherstonehaugh-Cholmondeley');
  await captureState(page, 'profile-edit');
  await pressButton(page, 'Back');
  await captureOnText(page, 'Discard your changes?', 'profile-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await captureOnText(page, 'Profile saved', 'profile-saved');
  await expect(page.getByText('Profile saved')).toBeHidden();

  await pressButton(page, 'Sign out');
  await captureOnText(page, '1 clip not sent yet', 'profile-sign-out');
  await pressButton(page, 'Stay signed in');

  await pressButton(page, 'Delete my data');
  await captureOnText(page, 'This cannot be undone', 'profile-delete');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureState(page, 'profile-delete-confirmed');
  await pressButton(page, 'Delete everything');
  await captureOnText(page, 'Your account has been deleted', 'sign-in-after-deletion');
});
