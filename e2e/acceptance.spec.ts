/** The product's twelve acceptance checks. Checks 4 and 7 use the real engine. */
import { subDays } from 'date-fns';

import {
  chooseClip,
  getButton,
  getScoreRing,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  submitClip,
} from './support/app';
import { generatePlainClip, getSamplePath } from './support/clips';
import { expect, test } from './support/fixtures';
import { readLog } from './support/standIns';
import { dragTrimHandle } from './support/trim';

const RESULT_TIMEOUT_MS = 60_000;

test('1. a new account sees empty History and Progress, which lead to Analyse', async ({
  page,
  account,
}) => {
  await openApp(page, account);

  for (const [tab, title] of [
    ['History', 'No throws analysed yet'],
    ['Progress', 'No trend yet'],
  ] as const) {
    await openTab(page, tab);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(page, 'Analyse a throw');
    await expect(getButton(page, 'Record throw')).toBeVisible();
  }
});

test('2. a denied camera permission is explained, with a link to settings', async ({
  page,
  account,
}) => {
  await openApp(page, account, { 'dev.camera': 'denied' });

  await pressButton(page, 'Record throw');
  await expect(page.getByRole('heading', { name: /camera/i })).toBeVisible();
  await pressButton(page, 'Open settings');

  await expect.poll(() => readLog(page, 'deviceEvents')).toContain('openSettings');
});

test('3. a 45 s video cannot be submitted until it is trimmed to 20 s', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await chooseClip(page, generatePlainClip(45));
  await expect(getButton(page, 'Continue')).toBeDisabled();

  await dragTrimHandle(page, 'end', -220);
  await pressButton(page, 'Continue');

  await expect(getButton(page, 'Submit')).toBeEnabled();
});

test('4. a discus clip gets a full result within 60 s', async ({ page, account }) => {
  await openApp(page, account);
  await chooseClip(page, getSamplePath('discus'));
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Release' }).click();

  await pressButton(page, 'Submit');

  await expect(getScoreRing(page)).toBeVisible({ timeout: RESULT_TIMEOUT_MS });
  await expect(getButton(page, /^[\w -]+ phase:/)).toHaveCount(5);
  await expect(page.getByTestId('strength').first()).toBeVisible();
  await expect(getButton(page, /^Fix \d:/)).toHaveCount(3);
  for (const rank of [1, 2, 3]) {
    const fixName = new RegExp(`^Fix ${rank}:`);
    await pressButton(page, fixName);
    await expect(getButton(page, /^Drill:/).first()).toBeVisible();
    await pressButton(page, fixName);
    await expect(getButton(page, /^Drill:/)).toHaveCount(0);
  }
});

test('5. cancelling an upload uses no quota', async ({ page, account }) => {
  await openApp(page, account, { 'dev.upload': 'stalled' });
  await submitClip(page, generatePlainClip());
  await expect(getVisibleText(page, 'Uploading your throw')).toBeVisible();

  await pressButton(page, 'Cancel upload');

  await expect(page.getByRole('heading', { name: 'Upload cancelled' })).toBeVisible();
  expect(await account.getUsedQuotaCount()).toBe(0);
});

test('6. a malformed engine answer fails with Retry and is refunded', async ({ page, account }) => {
  await account.setEngineResponses({ kind: 'malformed' });
  await openApp(page, account);

  await submitClip(page, generatePlainClip());

  await expect(getVisibleText(page, /The analysis came back incomplete/)).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  expect((await account.callApi('GET', '/analyses')).items).toMatchObject([
    { status: 'failed', errorCode: 'bad_response' },
  ]);
  expect(await account.getUsedQuotaCount()).toBe(0);
});

test('7. an empty field gets "no throw detected" with filming tips', async ({ page, account }) => {
  await openApp(page, account);

  await submitClip(page, getSamplePath('empty-field'));

  const heading = page.getByRole('heading', { name: 'No throw detected' });
  await expect(heading).toBeVisible({ timeout: RESULT_TIMEOUT_MS });
  await expect(getVisibleText(page, /side-on/i).first()).toBeVisible();
  await expect(getVisibleText(page, /whole body in frame/).first()).toBeVisible();
});

test('8. an eleventh throw shows the reset time and is not uploaded', async ({ page, account }) => {
  const clipPath = generatePlainClip();
  for (let count = 0; count < 10; count++) {
    await account.addScriptedThrow({}, {}, clipPath);
  }
  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.headers()['content-type']?.startsWith('multipart/')) uploadUrls.push(request.url());
  });
  await openApp(page, account);

  await submitClip(page, clipPath);

  await expect(page.getByRole('heading', { name: 'Daily limit reached' })).toBeVisible();
  await expect(getVisibleText(page, /at midnight/).first()).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test('9. three javelin throws chart as three points in date order', async ({ page, account }) => {
  for (const [score, dayCount] of [
    [6.5, 5],
    [7.1, 1],
    [5.2, 9],
  ]) {
    const thrownAt = subDays(new Date(), dayCount).toISOString();
    await account.addScriptedThrow({ score }, { event: 'javelin', thrownAt });
  }
  await openApp(page, account);

  await openTab(page, 'Progress');
  await page.getByRole('radio', { name: 'Javelin' }).click();

  const points = getButton(page, /^Score .*throw \d of 3$/);
  await expect(points).toHaveCount(3);
  for (const [index, score] of ['5.2', '6.5', '7.1'].entries()) {
    await expect(points.nth(index)).toHaveAccessibleName(new RegExp(`^Score ${score},`));
  }
});

test('10. a tracked fix resolves after two analyses without it', async ({ page, account }) => {
  await account.addScriptedThrow({ fixKeys: ['discus.early_arm'] });
  await openApp(page, account);
  await pressButton(page, /^Discus,.*score/);
  await pressButton(page, /^Fix 1:/);
  await pressButton(page, 'Mark fix as working on');
  await expect(getButton(page, 'Mark as resolved')).toBeVisible();

  const fixKeys = ['discus.bent_block_leg', 'discus.upright_entry', 'discus.short_drive'];
  await account.addScriptedThrow({ fixKeys });
  await account.addScriptedThrow({ fixKeys });
  await pressButton(page, 'Back');
  await openTab(page, 'Progress');

  await expect(page.getByTestId('tracked-fix')).toContainText('Resolved');
});

test('11. a throw submitted offline is pending, then completes on reconnecting', async ({
  page,
  context,
  account,
}) => {
  await account.setEngineResponses({ kind: 'result', score: 7.3 });
  await openApp(page, account);
  await context.setOffline(true);

  await submitClip(page, generatePlainClip());
  await expect(page.getByRole('heading', { name: 'Waiting for signal' })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expect(getButton(page, /^Discus,.*Pending/)).toBeVisible();
  await context.setOffline(false);

  await expect(getButton(page, /^Discus,.*score 7\.3/)).toBeVisible();
});

test('12. deleting my data signs me out and refuses sign-in', async ({ page, account }) => {
  await account.addScriptedThrow();
  await openApp(page, account);
  await openTab(page, 'Profile');
  await pressButton(page, 'Delete my data');
  await expect(getButton(page, 'Delete everything')).toBeDisabled();

  await page.getByRole('textbox', { name: /to confirm/ }).fill('DELETE');
  await pressButton(page, 'Delete everything');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await pressButton(page, 'Send code');

  await expect(getVisibleText(page, /^This account has been deleted/)).toBeVisible();
});
