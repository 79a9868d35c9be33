import {
  getButton,
  getScoreRing,
  getVisibleText,
  openApp,
  pressButton,
  submitClip,
} from '../support/app';
import { generatePlainClip } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { countStoredClips, setSwitch } from '../support/standIns';

async function expectCompleteThrows(page, account, expectedCount: number) {
  const fetchStatuses = async () =>
    (await account.callApi('GET', '/analyses')).items.map(({ status }) => status);
  await expect
    .poll(fetchStatuses, { timeout: 150_000 })
    .toEqual(Array(expectedCount).fill('complete'));
  expect(await account.getUsedQuotaCount()).toBe(expectedCount);
  await expect.poll(() => countStoredClips(page)).toBe(0);
}

test('a restart during the upload ends in one analysis', async ({ page, account }) => {
  await account.setEngineResponses({ kind: 'result' });
  await openApp(page, account, { 'dev.upload': 'stalled' });
  await submitClip(page, generatePlainClip());
  await expect(getVisibleText(page, 'Uploading your throw')).toBeVisible();

  await setSwitch(page, 'upload', '');
  await page.reload();

  await expectCompleteThrows(page, account, 1);
});

test('a lost response to POST /analyses ends in one analysis', async ({ page, account }) => {
  let postCount = 0;
  await page.route('**/analyses', async (route) => {
    if (route.request().method() !== 'POST' || (postCount += 1) > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await account.setEngineResponses({ kind: 'result' });
  await openApp(page, account);

  await submitClip(page, generatePlainClip());

  await expectCompleteThrows(page, account, 1);
  expect(postCount).toBe(2);
});

test('a backlog from offline is analysed after reconnecting', async ({
  page,
  context,
  account,
}) => {
  const clipCount = 4;
  const clipPath = generatePlainClip();
  await account.setEngineResponses(...Array(clipCount).fill({ kind: 'result' }));
  await openApp(page, account);
  await context.setOffline(true);
  for (let index = 0; index < clipCount; index += 1) {
    await submitClip(page, clipPath);
    await expect(getButton(page, 'Cancel upload')).toBeVisible();
    await pressButton(page, 'Back');
  }

  await context.setOffline(false);

  await expectCompleteThrows(page, account, clipCount);
});

test('a recording survives a restart before it is submitted', async ({ page, account }) => {
  await account.setEngineResponses({ kind: 'result' });
  await openApp(page, account, { 'dev.recordingDurationSec': '0' });
  await pressButton(page, 'Record throw');
  await pressButton(page, 'Start recording');
  await expect(getButton(page, 'Continue')).toBeVisible();

  await page.reload();
  await pressButton(page, /^Finish/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Submit');

  await expectCompleteThrows(page, account, 1);
});

test('changing the event after a refusal reuses the upload', async ({ page, account }) => {
  await account.setEngineResponses(
    { kind: 'no_throw', reason: 'wrong_event', detectedEvent: 'hammer' },
    { kind: 'result' },
  );
  await openApp(page, account);
  await submitClip(page, generatePlainClip());
  await pressButton(page, 'Change event or hand');
  await page.route('**/videos', (route) => route.abort());

  await pressButton(page, 'Submit');

  await expect(getScoreRing(page)).toBeVisible();
  await expectCompleteThrows(page, account, 1);
});

test('rotating the clip after a refusal uploads it again', async ({ page, account }) => {
  await account.setEngineResponses({ kind: 'no_throw', reason: 'no_person' }, { kind: 'result' });
  await openApp(page, account);
  await submitClip(page, generatePlainClip());
  await pressButton(page, 'Change event or hand');

  await pressButton(page, /^Edit 3\.0 s clip/);
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Submit');

  await expectCompleteThrows(page, account, 1);
  const { items } = await account.callApi('GET', '/analyses');
  const { clip } = (await account.waitForAnalysis(items[0].id)).result;
  expect(clip.heightPx).toBeGreaterThan(clip.widthPx);
});
