import { fireEvent, screen } from '@testing-library/react-native';

import { ERROR_WORDING } from '@/lib/api/errorWording';
import { apiMock, createErrorResponse, createProfile, renderScreen, setOnline } from '@/testing';
import { advanceTime, pressButton } from '@/testing/appEvents';
import { FakeSubmissionServer } from '@/testing/FakeSubmissionServer';
import {
  createItemWithClip,
  readUploadQueue,
  seedUploadQueue,
  stallUploads,
} from '@/testing/queueFixtures';

import { ProcessingScreen } from '../ProcessingScreen';

jest.useFakeTimers();

let server: FakeSubmissionServer;
beforeEach(() => {
  server = new FakeSubmissionServer();
});

async function renderProcessing(itemState?: object) {
  const services = await seedUploadQueue({
    items: itemState ? [createItemWithClip({ state: itemState })] : [],
  });
  stallUploads(services, 0.68);
  const view = renderScreen(ProcessingScreen, { params: { analysisId: 'analysis-1' }, services });
  await advanceTime();
  return view;
}

function renderFailure(errorCode: string, overrides = {}) {
  server.addAnalysis({ status: 'failed', errorCode, ...overrides });
  return renderProcessing({ status: 'submitted' });
}

const getHeading = (name: string) => screen.getByRole('heading', { name });

describe('an unsent throw', () => {
  it('shows the percentage of its upload', async () => {
    await renderProcessing({ status: 'waiting' });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 68 });
  });

  it('waits for signal when offline', async () => {
    setOnline(false);

    await renderProcessing({ status: 'waiting' });

    expect(getHeading('Waiting for signal')).toBeOnTheScreen();
  });

  it('says that it keeps trying when the server is down', async () => {
    server.rejectRequests('POST /videos', 503, 'service_unavailable');

    await renderProcessing({ status: 'waiting' });

    expect(screen.getByText(/We'll keep trying/)).toBeOnTheScreen();
  });

  it('gives the reset time past the quota', async () => {
    server.usedCount = 10;

    await renderProcessing({ status: 'waiting' });

    expect(screen.getByText(/They reset at midnight/)).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await renderProcessing({ status: 'waiting' });

    await pressButton('Cancel upload');

    expect(getHeading('Upload cancelled')).toBeOnTheScreen();
  });

  it('can be sent again after it was cancelled', async () => {
    const { services } = await renderProcessing({ status: 'cancelled' });

    await pressButton('Send again');

    expect(services.uploader.uploadFile).toHaveBeenCalledTimes(1);
  });

  it('is queued once when Send again is pressed twice', async () => {
    const { getCurrentRoute } = await renderProcessing({ status: 'cancelled' });

    fireEvent.press(screen.getByRole('button', { name: 'Send again' }));
    await pressButton('Send again');

    const { analysisId } = getCurrentRoute().params;
    expect((await readUploadQueue()).items.map(({ id }) => id)).toEqual([analysisId]);
  });

  it('can be edited after the server refused its details', async () => {
    const { getCurrentRoute } = await renderProcessing({
      status: 'failed',
      errorCode: 'invalid_request',
    });

    await pressButton('Edit and resend');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Setup',
      params: { analysisId: 'analysis-1' },
    });
  });

  it('is deleted only after a confirmation', async () => {
    const { services } = await renderProcessing({ status: 'cancelled' });

    await pressButton('Delete throw');
    expect(services.clipFiles.fileNames.size).toBe(1);

    await pressButton('Delete');
    expect(services.clipFiles.fileNames.size).toBe(0);
  });
});

describe('a pending analysis', () => {
  async function completeAnalysis() {
    server.addAnalysis({ status: 'analysing' });
    const view = await renderProcessing({ status: 'submitted' });
    server.completeAnalysis('analysis-1');
    await advanceTime(3000);
    return view;
  }

  it.each([
    ['queued', 'In the queue'],
    ['analysing', 'Analysing your throw'],
  ])('shows the status %s', async (status, heading) => {
    server.addAnalysis({ status });

    await renderProcessing();

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  it('shows Done and then gives way to Result', async () => {
    const { navigation } = await completeAnalysis();
    expect(getHeading('Analysis done')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(navigation.getRootState().routes).toMatchObject([{ name: 'Tabs' }, { name: 'Result' }]);
  });

  it('frees its file when the poll sees it complete', async () => {
    const { services } = await completeAnalysis();

    expect(services.clipFiles.fileNames.size).toBe(0);
  });

  it('stops waiting when it was deleted on another phone', async () => {
    server.addAnalysis({ status: 'analysing' });
    await renderProcessing();

    server.analyses.clear();
    await advanceTime(3000);

    expect(getHeading('Throw not found')).toBeOnTheScreen();
  });
});

describe('a failed analysis', () => {
  it.each([
    ['bad_response', 'Retry'],
    ['timeout', 'Retry'],
    ['internal_error', 'Retry'],
    ['service_unavailable', 'Retry'],
    ['upload_missing', 'Send again'],
    ['trim_out_of_range', 'Edit and resend'],
    ['video_too_short', 'Edit and resend'],
    ['video_too_long', 'Edit and resend'],
    ['unsupported_format', 'Try another clip'],
    ['video_corrupt', 'Try another clip'],
    ['video_too_large', 'Try another clip'],
    ['resolution_too_high', 'Try another clip'],
    ['frame_rate_too_high', 'Try another clip'],
  ])('explains %s and offers %s', async (errorCode, action) => {
    await renderFailure(errorCode);

    expect(screen.getByText(ERROR_WORDING[errorCode].message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeEnabled();
  });

  it('is queued again by Retry', async () => {
    await renderFailure('timeout');
    apiMock
      .onPost('/analyses/analysis-1/retry')
      .reply(() => [200, server.addAnalysis({ status: 'queued' })]);

    await pressButton('Retry');

    expect(getHeading('In the queue')).toBeOnTheScreen();
  });

  it('gives the reset time when Retry meets the quota', async () => {
    await renderFailure('timeout');
    const { resetsAt } = createProfile().quota;
    apiMock
      .onPost('/analyses/analysis-1/retry')
      .reply(429, createErrorResponse('quota_exceeded', { resetsAt }));

    await pressButton('Retry');

    expect(screen.getByText(/They reset at midnight/)).toBeOnTheScreen();
  });

  it('can be sent again when Retry finds that the upload has expired', async () => {
    const { services } = await renderFailure('timeout');
    apiMock.onPost('/analyses/analysis-1/retry').reply(409, createErrorResponse('upload_missing'));
    await pressButton('Retry');

    await pressButton('Send again');

    expect(services.uploader.uploadFile).toHaveBeenCalledTimes(1);
  });

  it('offers no Retry once the retries are used up', async () => {
    await renderFailure('timeout', { remainingRetryCount: 0 });

    expect(getHeading('No retries left')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('does not offer to send a file that this phone lacks', async () => {
    server.addAnalysis({ status: 'failed', errorCode: 'upload_missing' });

    await renderProcessing();

    expect(screen.getByRole('button', { name: 'Try another clip' })).toBeOnTheScreen();
  });
});

describe('a clip without a throw', () => {
  it.each([
    [{ reason: 'no_person' }, /Nobody was in frame/],
    [{ reason: 'too_small' }, /too small to measure/],
    [{ reason: 'body_cut_off' }, /out of frame/],
    [{ reason: 'camera_angle' }, /from this angle/],
    [{ reason: 'poor_visibility' }, /hard to see/],
    [{ reason: 'no_throw' }, /there was no release/],
    [{ reason: 'wrong_event' }, /a different event/],
    [{ reason: 'wrong_event', detectedEvent: 'shot' }, /looks like shot put/],
    [{ reason: 'wrong_handedness', detectedHandedness: 'left' }, /a left-handed throw/],
    [{ reason: 'wrong_shot_style', detectedShotStyle: 'glide' }, /a glide put/],
  ])('gives the tip for %j beside the side-on advice', async (noThrow, expectedTip) => {
    await renderFailure('no_throw_detected', { noThrow });

    expect(screen.getByText(expectedTip)).toBeOnTheScreen();
    expect(screen.getByText(/Film side-on/)).toBeOnTheScreen();
  });

  it.each([
    ['Film again', { name: 'Camera' }],
    ['Edit clip', { name: 'Trim' }],
    ['Change event or hand', { name: 'Setup', params: { analysisId: 'analysis-1' } }],
  ])('opens the screen for "%s"', async (action, expectedRoute) => {
    const { getCurrentRoute } = await renderFailure('no_throw_detected', {
      noThrow: { reason: 'no_throw' },
    });

    await pressButton(action);

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

describe('a throw with the wrong set-up', () => {
  it.each([
    ['hammer', { reason: 'wrong_event', detectedEvent: 'hammer' }, { event: 'hammer' }],
    [
      'left-handed',
      { reason: 'wrong_handedness', detectedHandedness: 'left' },
      { handedness: 'left' },
    ],
    ['glide', { reason: 'wrong_shot_style', detectedShotStyle: 'glide' }, { shotStyle: 'glide' }],
  ])('is analysed as %s with one tap, on the same upload', async (name, noThrow, expectedSetup) => {
    await renderFailure('no_throw_detected', { event: 'shot', shotStyle: 'rotational', noThrow });

    await pressButton(`Analyse as ${name}`);

    expect([...server.analyses.values()]).toMatchObject([
      { ...expectedSetup, videoId: 'video-1', status: 'queued' },
    ]);
  });

  it('is not analysed as an event whose range excludes its distance', async () => {
    const noThrow = { reason: 'wrong_event', detectedEvent: 'discus' };

    await renderFailure('no_throw_detected', { event: 'javelin', distance: 85, noThrow });

    expect(screen.queryByRole('button', { name: /^Analyse as/ })).toBeNull();
  });

  it('is not analysed as shot put before its style is chosen', async () => {
    const noThrow = { reason: 'wrong_event', detectedEvent: 'shot' };

    await renderFailure('no_throw_detected', { noThrow });

    expect(screen.queryByRole('button', { name: /^Analyse as/ })).toBeNull();
  });
});
