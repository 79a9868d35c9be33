import { getButton, getVisibleText, openApp, pressButton, submitClip } from '../support/app';
import { generatePlainClip, getSamplePath } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const ANALYSIS_URL = /\/analyses(\/[\w-]+)?$/;

const ERROR_CODES = [
  'timeout',
  'internal_error',
  'service_unavailable',
  'upload_missing',
  'unsupported_format',
  'video_corrupt',
  'video_too_large',
  'video_too_short',
  'video_too_long',
  'trim_out_of_range',
  'resolution_too_high',
  'frame_rate_too_high',
];

const NO_THROW_VERDICTS = [
  { reason: 'no_person' },
  { reason: 'too_small' },
  { reason: 'body_cut_off' },
  { reason: 'camera_angle' },
  { reason: 'poor_visibility' },
  { reason: 'no_throw' },
  { reason: 'wrong_event', detectedEvent: 'hammer' },
  { reason: 'wrong_handedness', detectedHandedness: 'left' },
];

async function captureHeading(page, heading: string, state: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureState(page, `processing-${state}`);
}

async function captureFailure(page, account, response, state: string) {
  await account.setEngineResponses(response);
  await submitClip(page, generatePlainClip());
  await expect(getButton(page, 'Delete throw')).toBeVisible();
  await captureState(page, `processing-${state.replaceAll('_', '-')}`);
  await pressButton(page, 'Back');
}

test('Processing before the server has the throw', async ({ page, context, account }) => {
  await openApp(page, account, { 'dev.upload': 'stalled' });
  await context.setOffline(true);
  await submitClip(page, getSamplePath('discus'));
  await captureHeading(page, 'Waiting for signal', 'offline');

  await page.route('**/videos', (route) => route.abort());
  await context.setOffline(false);
  await captureHeading(page, "Can't get through", 'unreachable');

  await page.unroute('**/videos');
  await captureHeading(page, 'Uploading your throw', 'uploading');

  await pressButton(page, 'Cancel upload');
  await captureHeading(page, 'Upload cancelled', 'cancelled');

  const { quota } = await account.callApi('GET', '/me');
  const json = { errorCode: 'quota_exceeded', resetsAt: quota.resetsAt };
  await page.route('**/videos', (route) => route.fulfill({ status: 429, json }));
  await pressButton(page, 'Send again');
  await captureHeading(page, 'Daily limit reached', 'quota');

  await pressButton(page, 'Delete throw');
  await captureHeading(page, 'Delete this throw?', 'delete');
});

test('Processing from queued to done', async ({ page, account }) => {
  let status = 'queued';
  await page.route(ANALYSIS_URL, async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, status } });
  });
  await account.setEngineResponses({ kind: 'result' });
  await page.clock.install();
  await openApp(page, account);
  await submitClip(page, generatePlainClip());
  await captureHeading(page, 'In the queue', 'queued');

  status = 'analysing';
  await captureHeading(page, 'Analysing your throw', 'analysing');

  // Done gives way to Result after a moment, so the clock advances in shorter steps.
  await page.clock.pauseAt(Date.now() + 5000);
  status = 'complete';
  await expect(async () => {
    await page.clock.runFor(250);
    await expect(getVisibleText(page, 'Analysis done')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await page.clock.runFor(50);
  await captureState(page, 'processing-done');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('Processing until the retries are used up', async ({ page, account }) => {
  await account.setEngineResponses(...Array(4).fill({ kind: 'malformed' }));
  await openApp(page, account);
  await submitClip(page, generatePlainClip());
  await captureHeading(page, "Analysis didn't finish", 'error-bad-response');

  for (const remainingText of ['3 retries left', '2 retries left', '1 retry left']) {
    await expect(getVisibleText(page, remainingText)).toBeVisible();
    await pressButton(page, 'Retry');
  }
  await captureHeading(page, 'No retries left', 'retries-used');
});

test('Processing with each errorCode', async ({ page, account }) => {
  await openApp(page, account);
  for (const errorCode of ERROR_CODES) {
    await captureFailure(page, account, { kind: 'failure', errorCode }, `error-${errorCode}`);
  }
});

test('Processing with each no-throw reason', async ({ page, account }) => {
  await openApp(page, account);
  for (const verdict of NO_THROW_VERDICTS) {
    await captureFailure(
      page,
      account,
      { kind: 'no_throw', ...verdict },
      `no-throw-${verdict.reason}`,
    );
  }
});

test('Processing while its analysis loads and fails', async ({ page, account }) => {
  const { id } = await account.addScriptedThrow({ kind: 'malformed' });
  const pendingRoutes = [];
  await page.route(`**/analyses/${id}`, (route) => void pendingRoutes.push(route));
  await openApp(page, account);
  await pressButton(page, /^Discus, Today/);
  await captureState(page, 'processing-loading');

  await page.route(`**/analyses/${id}`, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureHeading(page, 'No connection', 'load-error');
});

test('Processing with the wrong shot style', async ({ page, account }) => {
  await account.addScriptedThrow(
    { kind: 'no_throw', reason: 'wrong_shot_style', detectedShotStyle: 'rotational' },
    { event: 'shot', shotStyle: 'glide' },
  );
  await openApp(page, account);
  await pressButton(page, /^Shot put, Today/);
  await captureHeading(page, 'Wrong style?', 'no-throw-wrong-shot-style');

  await pressButton(page, 'Change event, hand or style');
  await expect(page.getByRole('radio', { name: 'Rotational' })).toBeChecked();
  await captureState(page, 'setup-correction');
});
