import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { chooseClip, getButton, getVisibleText, openApp, pressButton } from '../support/app';
import { captureOnText } from '../support/captureOnText';
import { generateClip, generatePlainClip, getSamplePath } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { dragTrimHandle } from '../support/trim';

const FILMSTRIP_FRAME_COUNT = 7;

function createEmptyFile(fileName: string, sizeBytes: number): string {
  const filePath = test.info().outputPath(fileName);
  writeFileSync(filePath, '');
  truncateSync(filePath, sizeBytes);
  return filePath;
}

async function waitForFilmstrip(page) {
  const frames = page.locator('img[src^="data:image/jpeg"]').filter({ visible: true });
  await expect(frames).toHaveCount(FILMSTRIP_FRAME_COUNT);
}

test('Trim', async ({ page, account }) => {
  const samplePath = getSamplePath('discus');
  await openApp(page, account, { 'dev.recordingDurationSec': '0' });

  await chooseClip(
    page,
    generateClip('-stream_loop', '-1', '-i', samplePath, '-t', '45', '-vf', 'fps=5'),
  );
  await waitForFilmstrip(page);
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await captureState(page, 'trim-too-long');
  await pressButton(page, 'Back');

  await chooseClip(page, generateClip('-i', samplePath, '-vf', 'fps=5,transpose=cclock'));
  await waitForFilmstrip(page);
  await captureState(page, 'trim-sideways');
  await pressButton(page, 'Rotate');
  await captureState(page, 'trim-rotated');
  await dragTrimHandle(page, 'start', 220);
  await expect(getVisibleText(page, 'Too short')).toBeVisible();
  await captureState(page, 'trim-range-too-short');
  await pressButton(page, 'Back');

  await pressButton(page, 'Record throw');
  await pressButton(page, 'Start recording');
  await waitForFilmstrip(page);
  await dragTrimHandle(page, 'start', 50);
  await dragTrimHandle(page, 'end', -100);
  await captureState(page, 'trim-valid');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Keep this recording?')).toBeVisible();
  await captureState(page, 'trim-keep-recording');
});

test('Trim with an unusable file', async ({ page, account }) => {
  await openApp(page, account);
  const pathsByState = {
    'wrong-format': createEmptyFile('throw.webm', 1000),
    damaged: createEmptyFile('damaged.mp4', 1000),
    'too-large': createEmptyFile('large.mp4', 212_000_000),
    'too-short': generatePlainClip(1.4),
  };
  for (const [state, clipPath] of Object.entries(pathsByState)) {
    await chooseClip(page, clipPath);
    await expect(getButton(page, 'Try another clip')).toBeVisible();
    await captureState(page, `trim-${state}`);
    await pressButton(page, 'Try another clip');
  }
});

test('Trim with a file that ends after its header', async ({ page, account }) => {
  const clipPath = generateClip('-i', getSamplePath('discus'), '-r', '5', '-movflags', 'faststart');
  truncateSync(clipPath, readFileSync(clipPath).indexOf('mdat') + 1000);
  await openApp(page, account);

  await chooseClip(page, clipPath);

  await captureOnText(page, 'It may be damaged', 'trim-truncated');
});
