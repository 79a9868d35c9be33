import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton, getScoreRing, openApp, pressButton } from '../support/app';
import { generateClip, getSamplePath } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { STANDARD_PHONE } from '../support/phone';
import { openResult, waitForVideos } from '../support/results';

/** About half the width of the athlete's trunk on the screen. */
const MAX_OFFSET_PX = 12;

const SAMPLE_INPUT = ['-i', getSamplePath('discus')];

/** Sideways pixels with a rotation tag, as a phone stores them. */
function generateRotatedClip() {
  const clipPath = generateClip(...SAMPLE_INPUT, '-vf', 'scale=854:480,transpose=cclock');
  // FFmpeg versions differ in how they set the tag, so this writes the track header's matrix.
  const file = readFileSync(clipPath);
  const matrixOffset = file.lastIndexOf('tkhd') + 44;
  const quarterTurn = [0, 0x10000, 0, -0x10000, 0];
  quarterTurn.forEach((value, index) => file.writeInt32BE(value, matrixOffset + 4 * index));
  writeFileSync(clipPath, file);
  return clipPath;
}

const CLIP_GENERATORS = {
  landscape: () => getSamplePath('discus'),
  portrait: () =>
    generateClip(...SAMPLE_INPUT, '-vf', 'crop=810:720,pad=810:1440:0:600:0x6AA5E0,scale=540:960'),
  rotated: generateRotatedClip,
  'variable-frame-rate': () =>
    generateClip(
      ...SAMPLE_INPUT,
      '-vf',
      "select='gt(t,1.5)+not(mod(n,3))',scale=854:480",
      '-fps_mode',
      'vfr',
    ),
};

function computeMean(points) {
  const sumAxis = (axis) => points.reduce((total, point) => total + point[axis], 0);
  return [sumAxis(0) / points.length, sumAxis(1) / points.length];
}

/** The first two lines of the skeleton join the shoulders and the hips. */
async function findDrawnChestCentre(page: Page) {
  const path = await page.getByTestId('pose-bones').getAttribute('d');
  const points = [...path.matchAll(/([\d.-]+) ([\d.-]+)/g)].map(([, x, y]) => [
    Number(x),
    Number(y),
  ]);
  const shoulders = computeMean(points.slice(0, 2));
  const hips = computeMean(points.slice(2, 4));
  // The shirt has sleeves and ends at the waist, so its centre is a third of the way to the hips.
  return computeMean([shoulders, shoulders, hips]);
}

/** The shirt is the only violet object in the sample clips. */
async function findShirtCentre(page: Page) {
  const input = await page
    .getByTestId('clip-player')
    .screenshot({ style: 'svg { display: none }' });
  const pixels = execFileSync(
    'ffmpeg',
    ['-loglevel', 'error', '-i', '-', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'],
    { input },
  );
  const { width } = STANDARD_PHONE.viewport;
  const points = [];
  for (let index = 0; index < pixels.length / 3; index++) {
    const [red, green, blue] = pixels.subarray(3 * index);
    if (red > green + 10 && blue > green + 60)
      points.push([index % width, Math.floor(index / width)]);
  }
  return computeMean(points);
}

async function measureOverlayOffsetPx(page: Page, phaseName: string) {
  await pressButton(page, `Go to ${phaseName}`);
  await waitForVideos(page);
  const [drawnX, drawnY] = await findDrawnChestCentre(page);
  const [shirtX, shirtY] = await findShirtCentre(page);
  return Math.hypot(drawnX - shirtX, drawnY - shirtY);
}

for (const [clipKind, generateKindOfClip] of Object.entries(CLIP_GENERATORS)) {
  test(`the skeleton lies on the athlete in a ${clipKind} clip`, async ({ page, account }) => {
    await account.analyseClip(generateKindOfClip());
    await openApp(page, account);

    await openResult(page, /^Discus/);

    for (const phaseName of ['wind-up', 'flight', 'release']) {
      expect(await measureOverlayOffsetPx(page, phaseName), phaseName).toBeLessThan(MAX_OFFSET_PX);
    }
  });
}

test('the score, cue and first fix of a portrait clip need no scrolling', async ({
  page,
  account,
}) => {
  const { result } = await account.addScriptedThrow(
    { throwType: 'partial' },
    {},
    CLIP_GENERATORS.portrait(),
  );
  await openApp(page, account);

  await openResult(page, /^Discus/);

  for (const locator of [
    getScoreRing(page),
    page.getByText(result.cue),
    getButton(page, /^Fix 1/),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});
