import { openApp, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { emulatePhone, SMALL_PHONE } from '../support/phone';

test('the event that Progress opens on is wholly in view', async ({ page, account }) => {
  await account.callApi('PATCH', '/me', { defaultEvent: 'javelin' });
  await emulatePhone(page, SMALL_PHONE);
  await openApp(page, account);

  await openTab(page, 'Progress');

  await expect(page.getByRole('radio', { name: 'Javelin' })).toBeInViewport({ ratio: 1 });
});
