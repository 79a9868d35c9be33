import { createFakeServices, RECORDED_VIDEO } from '@/testing/fakeServices';

import { ANNOUNCEMENTS, PAUSE_ANNOUNCEMENTS } from '../announcements';
import { LEAD_IN_SEC, PracticeSession, RESULT_TIMEOUT_SEC } from '../PracticeSession';

const REST_SEC = 30;
const SCORED_OUTCOME = { kind: 'scored', score: 7.4, cue: 'Firm left side' };

jest.useFakeTimers();

let session: PracticeSession;
let recorder;
let speech;
let submitVideo;

beforeEach(() => {
  const services = createFakeServices();
  recorder = services.camera.recorder;
  speech = services.speech;
  submitVideo = jest.fn(async () => `analysis-${submitVideo.mock.calls.length}`);
  session = new PracticeSession({ throwsPerSet: 2, restSec: REST_SEC }, { speech, submitVideo });
  session.setRecorder(recorder);
});
afterEach(() => jest.clearAllTimers());

const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getPhase = () => session.getState().phase;

async function startRecording() {
  session.startSet();
  await advanceSeconds(LEAD_IN_SEC);
}

async function recordFirstThrow() {
  await startRecording();
  await advanceSeconds(20);
}

async function reportOutcome(outcome) {
  session.reportOutcome(session.getState().analysisIds.at(-1), outcome);
  await advanceSeconds(0);
}

async function completeSet() {
  await recordFirstThrow();
  await reportOutcome(SCORED_OUTCOME);
  await advanceSeconds(REST_SEC + 20);
  await reportOutcome(SCORED_OUTCOME);
}

describe('a throw', () => {
  it('is not recorded before the athlete starts the set', async () => {
    await advanceSeconds(600);

    expect(recorder.recordVideo).not.toHaveBeenCalled();
  });

  it('is recorded for up to 20 seconds after the lead-in', async () => {
    await startRecording();

    expect(recorder.recordVideo).toHaveBeenCalledWith(20);
  });

  it('is announced without an instruction to throw now', async () => {
    await startRecording();

    expect(speech.speakText).toHaveBeenLastCalledWith('Recording. Throw when the sector is clear.');
  });

  it('is submitted when its recording ends', async () => {
    await recordFirstThrow();

    expect(submitVideo).toHaveBeenCalledWith(RECORDED_VIDEO);
    expect(getPhase()).toEqual({ name: 'analysing' });
  });

  it.each([
    [SCORED_OUTCOME, 'You scored 7.4. Next throw, think: Firm left side'],
    [{ kind: 'noThrow', message: 'Zoom in.' }, 'Zoom in.'],
    [{ kind: 'failed' }, 'That analysis failed. You can retry it from History.'],
    [{ kind: 'offline' }, 'No signal. That throw is saved, and will be analysed later.'],
  ])('with outcome %j is spoken and followed by the rest', async (outcome, expectedText) => {
    await recordFirstThrow();

    await reportOutcome(outcome);

    expect(speech.speakText).toHaveBeenLastCalledWith(expectedText);
    expect(getPhase()).toEqual({ name: 'resting', remainingSec: REST_SEC });
  });

  it('does not hold up the practice when its result is slow', async () => {
    await recordFirstThrow();

    await advanceSeconds(RESULT_TIMEOUT_SEC);

    expect(speech.speakText).toHaveBeenLastCalledWith(ANNOUNCEMENTS.slowResult);
    expect(getPhase().name).toBe('resting');
  });

  it('is not spoken when its result arrives during the next recording', async () => {
    await recordFirstThrow();
    await advanceSeconds(RESULT_TIMEOUT_SEC + REST_SEC);

    await reportOutcome(SCORED_OUTCOME);

    expect(speech.speakText).toHaveBeenLastCalledWith(ANNOUNCEMENTS.recording);
  });
});

describe('a set', () => {
  it('waits for a tap after its last throw', async () => {
    await completeSet();

    await advanceSeconds(600);

    expect(speech.speakText).toHaveBeenLastCalledWith(ANNOUNCEMENTS.setComplete);
    expect(recorder.recordVideo).toHaveBeenCalledTimes(2);
  });

  it('is followed by another after the tap', async () => {
    await completeSet();

    await startRecording();

    expect(recorder.recordVideo).toHaveBeenCalledTimes(3);
  });
});

describe('the quota', () => {
  it('stops the practice after the last score has been spoken', async () => {
    await recordFirstThrow();
    session.reportQuota(0);

    await reportOutcome(SCORED_OUTCOME);

    expect(speech.speakText.mock.calls.slice(-2).flat()).toEqual([
      expect.stringContaining('7.4'),
      ANNOUNCEMENTS.quotaReached,
    ]);
    expect(getPhase().name).toBe('quotaReached');
  });

  it('stops the practice when the server holds a throw', async () => {
    await recordFirstThrow();

    await reportOutcome({ kind: 'overQuota' });

    expect(getPhase().name).toBe('quotaReached');
  });

  it('lets the athlete resume after a refund', () => {
    session.reportQuota(0);
    session.startSet();

    session.reportQuota(1);

    expect(getPhase().name).toBe('paused');
  });
});

describe('a pause', () => {
  it('stops the countdown and says why', async () => {
    session.startSet();

    session.pause('background');
    await advanceSeconds(600);

    expect(speech.speakText).toHaveBeenLastCalledWith(PAUSE_ANNOUNCEMENTS.background);
    expect(recorder.recordVideo).not.toHaveBeenCalled();
  });

  it('submits the recording that it interrupts, and stays paused', async () => {
    await startRecording();

    session.pause('user');
    await advanceSeconds(0);

    expect(session.getState()).toEqual({
      phase: { name: 'paused', reason: 'user' },
      analysisIds: ['analysis-1'],
      hasUnsavedClip: false,
    });
  });

  it('holds when it interrupts an announcement', async () => {
    await recordFirstThrow();
    session.reportOutcome('analysis-1', SCORED_OUTCOME);

    session.pause('user');
    await advanceSeconds(600);

    expect(getPhase().name).toBe('paused');
  });

  it.each([
    [
      'cameraError',
      'the recorder fails',
      () => recorder.recordVideo.mockRejectedValue(new Error()),
    ],
    ['cameraError', 'the camera is not mounted', () => session.setRecorder(null)],
    ['cameraError', 'the clip is unusable', () => submitVideo.mockResolvedValue(null)],
    ['storageError', 'the clip cannot be saved', () => submitVideo.mockRejectedValue(new Error())],
  ])('with %s follows when %s', async (reason, _cause, injectFault) => {
    injectFault();

    await recordFirstThrow();

    expect(getPhase()).toEqual({ name: 'paused', reason });
  });
});
