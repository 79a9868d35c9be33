import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { Account } from '../support/account';
import { getButton, openApp, openTab, pressButton } from '../support/app';
import { getSamplePath } from '../support/clips';
import { expect, test as base } from '../support/fixtures';
import { getVideoPositionsSec, openResult, waitForVideos } from '../support/results';

/** Two analyses by the real engine, which the tests of a worker share and leave unchanged. */
const test = base.extend({
  throws: [
    async ({ playwright }, provide) => {
      const account = await Account.create(await playwright.request.newContext());
      const earlier = await account.analyseClip(getSamplePath('discus-week-1'), {
        title: 'Earlier',
      });
      const later = await account.analyseClip(getSamplePath('discus'), { title: 'Later' });
      await provide({ account, earlier: earlier.result, later: later.result });
    },
    { scope: 'worker' },
  ],
});

test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ page, throws }) => {
  await openApp(page, throws.account);
  await openResult(page, /^Later/);
});

/** Matches a position within a third of a frame at 30 frames a second. */
function matchFrameAt(timeSec: number) {
  return expect.closeTo(Math.round(timeSec * 30) / 30, 2);
}

async function shareAndRead(page: Page, actionName: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  await pressButton(page, actionName);
  return readFileSync(await (await download).path());
}

test('the player steps a frame from the first fix', async ({ page, throws }) => {
  await pressButton(page, 'Next frame');

  expect(await getVideoPositionsSec(page)).toEqual([
    matchFrameAt(throws.later.fixes[0].evidence.timeSec + 1 / 30),
  ]);
});

test('the scrubber keeps up with the playing video', async ({ page }) => {
  await pressButton(page, 'Go to entry');
  const [startSec] = await getVideoPositionsSec(page);

  await pressButton(page, 'Play');

  const thumb = page.getByRole('slider', { name: 'Frame' });
  await expect
    .poll(async () => (await getVideoPositionsSec(page))[0])
    .toBeGreaterThan(startSec + 0.2);
  const measureLagFrames = () =>
    thumb.evaluate((element) =>
      Math.abs(document.querySelector('video').currentTime * 30 - Number(element.ariaValueNow)),
    );
  await expect.poll(measureLagFrames, { timeout: 2000 }).toBeLessThan(1.5);
});

test('dragging the scrubber to its start shows the first frame', async ({ page }) => {
  const { y } = await page.getByTestId('scrubber').boundingBox();
  await getButton(page, 'Go to flight').hover();

  await page.mouse.down();
  await page.mouse.move(0, y + 20, { steps: 30 });
  await page.mouse.up();

  await expect.poll(() => getVideoPositionsSec(page)).toEqual([matchFrameAt(0)]);
});

test('"Show me" brings the measured frame and value into view', async ({ page, throws }) => {
  const { evidence } = throws.later.fixes[2];
  await pressButton(page, /^Fix 3/);

  await pressButton(page, 'Show me');

  await expect(
    page.getByTestId('clip-player').getByRole('img', { name: evidence.label }),
  ).toBeInViewport();
  expect(await getVideoPositionsSec(page)).toEqual([matchFrameAt(evidence.timeSec)]);
});

test('Compare steps both throws from their releases', async ({ page, throws }) => {
  await pressButton(page, 'Compare');
  await pressButton(page, /^Previous.*Earlier/);
  await expect(page.getByText('What changed')).toBeVisible();
  await waitForVideos(page);

  await pressButton(page, 'Previous frame');

  expect(await getVideoPositionsSec(page)).toEqual(
    [throws.earlier, throws.later].map(({ releaseSec }) => matchFrameAt(releaseSec - 1 / 30)),
  );
});

test('the shared text holds the score and the three fixes', async ({ page, throws }) => {
  const { score, fixes } = throws.later;

  const text = String(await shareAndRead(page, 'Share score and fixes'));

  for (const expectedText of [`${score.toFixed(1)}/10`, ...fixes.map(({ title }) => title)]) {
    expect(text).toContain(expectedText);
  }
});

test('the shared clip is the stored one', async ({ page, request, throws }) => {
  const storedClip = await (await request.get(throws.later.clip.url)).body();

  const sharedClip = await shareAndRead(page, 'Share clip');

  expect(sharedClip.equals(storedClip)).toBe(true);
});

test('a point of the Progress chart opens its throw', async ({ page }) => {
  await pressButton(page, 'Back');
  await openTab(page, 'Progress');

  await pressButton(page, /^Score .* throw 1 of 2$/);
  await pressButton(page, /^Open throw/);

  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
});
