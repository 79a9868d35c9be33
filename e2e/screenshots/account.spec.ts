import { getButton, getTab, openApp, openTab, pressButton } from '../support/app';
import { captureOnText } from '../support/captureOnText';
import { expect, test } from '../support/fixtures';
import { createEmailAddress, readSignInCode } from '../support/mail';
import { failNextRequest, holdRequests } from '../support/routes';
import { captureState } from '../support/screenshots';

test('splash', async ({ page }) => {
  await page.addInitScript(() => (document.fonts.load = () => new Promise(() => {})));
  await page.goto('/');

  await captureState(page, 'app-splash');

  await expect(page.getByLabel('Sectorline is starting')).toBeVisible();
});

test('sign-in and onboarding', async ({ page }) => {
  const email = createEmailAddress();
  const emailInput = page.getByRole('textbox', { name: 'E-mail' });
  const codeInput = page.getByLabel('Six-digit code');

  await page.clock.install();
  await page.goto('/');
  await captureOnText(page, 'No password.', 'sign-in-empty');

  await emailInput.fill('alex@example');
  await pressButton(page, 'Send code');
  await captureOnText(page, 'look like an e-mail address', 'sign-in-invalid');

  await emailInput.fill(email);
  await failNextRequest(page, '**/auth/code', 403, 'account_deleted');
  await pressButton(page, 'Send code');
  await captureOnText(page, 'has been deleted', 'sign-in-deleted-account');

  const releaseCode = await holdRequests(page, '**/auth/code');
  await pressButton(page, 'Send code');
  await expect(getButton(page, 'Send code')).toBeDisabled();
  await captureState(page, 'sign-in-sending');
  releaseCode();

  await codeInput.fill('4817');
  await captureOnText(page, 'Resend in', 'code-entry');

  for (const [errorCode, text, name] of [
    ['wrong_code', "isn't right", 'code-wrong'],
    ['code_expired', 'has expired', 'code-expired'],
    ['too_many_attempts', 'Too many wrong', 'code-too-many-attempts'],
  ]) {
    await failNextRequest(page, '**/auth/verify', 401, errorCode);
    await codeInput.fill('481702');
    await captureOnText(page, text, name);
    await page.clock.fastForward(30_000);
  }

  const releaseSession = await holdRequests(page, '**/auth/verify');
  await codeInput.fill(await readSignInCode(email));
  await captureOnText(page, 'Checking code', 'code-checking');
  releaseSession();
  await captureOnText(page, 'Set up your profile', 'onboarding-empty');

  await page.reload();
  await captureOnText(page, 'Set up your profile', 'onboarding-resumed');

  await pressButton(page, 'Start analysing');
  await captureOnText(page, 'Enter your name.', 'onboarding-invalid');

  const releaseProfile = await holdRequests(page, '**/me');
  await page.getByLabel('Display name').fill('Alex Morgan');
  await pressButton(page, 'Start analysing');
  await expect(getButton(page, 'Start analysing')).toBeDisabled();
  await captureState(page, 'onboarding-saving');
  releaseProfile();
  await expect(getTab(page, 'Analyse')).toBeVisible();
});

test('unexpected error and expired sign-in', async ({ page, account }) => {
  const profileThatCannotRender = { ...(await account.callApi('GET', '/me')), email: {} };
  await page.route('**/me', (route) => route.fulfill({ json: profileThatCannotRender }));
  await openApp(page, account);
  await openTab(page, 'Profile');
  await captureOnText(page, 'Restart to carry on', 'app-unexpected-error');

  await page.unroute('**/me');
  await pressButton(page, 'Restart');
  await expect
    .poll(() => page.evaluate(() => localStorage['session:profile']))
    .toContain(account.email);
  await account.callApi('POST', '/auth/sign-out');
  await page.reload();
  await captureOnText(page, 'Your sign-in has expired', 'sign-in-expired');
});
