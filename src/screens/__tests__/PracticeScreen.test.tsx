import { screen } from '@testing-library/react-native';

import { ANNOUNCEMENTS } from '@/lib/practice/announcements';
import { LEAD_IN_SEC } from '@/lib/practice/PracticeSession';
import { getRequestBodies, renderScreen, setOnline } from '@/testing';
import { advanceTime, pressButton, sendAppToBackground } from '@/testing/appEvents';
import { FakeSubmissionServer } from '@/testing/FakeSubmissionServer';
import { createThrowDetails, readUploadQueue } from '@/testing/queueFixtures';

import { PracticeScreen } from '../PracticeScreen';

jest.useFakeTimers();

let server: FakeSubmissionServer;
beforeEach(() => {
  server = new FakeSubmissionServer();
});

async function renderPractice() {
  const details = createThrowDetails({ focusAreas: ['release'] });
  const view = renderScreen(PracticeScreen, { params: { details, throwsPerSet: 3, restSec: 30 } });
  await advanceTime();
  return { ...view, speakText: view.services.speech.speakText };
}

async function startRecording() {
  await pressButton('Start');
  await advanceTime(LEAD_IN_SEC * 1000);
}

async function recordThrow() {
  await startRecording();
  await advanceTime(20_000);
}

async function completeAnalysis() {
  const analysis = server.completeAnalysis([...server.analyses.keys()][0]);
  await advanceTime(3000);
  await advanceTime();
  return analysis;
}

it('speaks a sound check', async () => {
  const { speakText } = await renderPractice();

  await pressButton('Test sound');

  expect(speakText).toHaveBeenCalledWith(ANNOUNCEMENTS.soundCheck);
});

it('keeps the screen awake until the practice ends', async () => {
  const { keepAwake } = (await renderPractice()).services;
  expect(keepAwake.acquireLock).toHaveBeenCalledTimes(1);

  await pressButton('End practice');

  expect(keepAwake.releaseLock).toHaveBeenCalledTimes(1);
});

it('submits each recording with the settings', async () => {
  await renderPractice();

  await recordThrow();

  expect(getRequestBodies('post', '/analyses')).toMatchObject([{ focusAreas: ['release'] }]);
});

it('trims a recording that overran 20 seconds', async () => {
  const { services } = await renderPractice();
  services.videoMetadata.readDurationSec.mockResolvedValue(20.27);

  await recordThrow();

  expect(getRequestBodies('post', '/videos')).toMatchObject([
    { trimStartSec: 0.2, trimEndSec: 20.2 },
  ]);
});

it('speaks and shows the score and the cue', async () => {
  const { speakText } = await renderPractice();
  await recordThrow();

  const { cue } = (await completeAnalysis()).result;

  expect(speakText).toHaveBeenLastCalledWith(`You scored 7.4. Next throw, think: ${cue}`);
  expect(screen.getByText('Throw 1 scored 7.4')).toBeOnTheScreen();
  expect(screen.getByText(`“${cue}”`)).toBeOnTheScreen();
});

it('names the next throw of the set during the rest', async () => {
  await renderPractice();
  await recordThrow();

  await completeAnalysis();

  expect(screen.getByText('Discus · 2 of 3')).toBeOnTheScreen();
});

it('queues the throw offline, and says so', async () => {
  const { speakText } = await renderPractice();
  setOnline(false);

  await recordThrow();

  expect(speakText).toHaveBeenLastCalledWith(expect.stringMatching(/^No signal/));
  expect((await readUploadQueue()).items).toHaveLength(1);
});

it('treats a connection whose requests fail as no signal', async () => {
  const { speakText } = await renderPractice();
  server.loseResponses('POST /videos');
  await recordThrow();

  await advanceTime(3000);

  expect(speakText).toHaveBeenLastCalledWith(expect.stringMatching(/^No signal/));
});

it("stops after the day's last analysis, and says so", async () => {
  server.usedCount = 9;
  const { speakText } = await renderPractice();
  await recordThrow();

  await completeAnalysis();

  expect(speakText).toHaveBeenLastCalledWith(ANNOUNCEMENTS.quotaReached);
  expect(screen.getByText(/They reset at midnight/)).toBeOnTheScreen();
});

it('shows why it stopped when another phone used the quota', async () => {
  await renderPractice();
  server.usedCount = 10;

  await recordThrow();

  expect(screen.getByText(/Practice has stopped/)).toBeOnTheScreen();
});

it('pauses when the app leaves the foreground', async () => {
  await renderPractice();
  await pressButton('Start');

  await sendAppToBackground();

  expect(screen.getByText('Paused when you left the app.')).toBeOnTheScreen();
});

it('submits the recording before it closes in the middle of one', async () => {
  const { getCurrentRoute } = await renderPractice();
  await startRecording();

  await pressButton('End practice');

  expect(server.analyses.size).toBe(1);
  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'History' } });
});

it('records nothing after it has closed', async () => {
  const { services } = await renderPractice();
  await pressButton('Start');

  await pressButton('End practice');
  await advanceTime(60_000);

  expect(services.camera.recorder.recordVideo).not.toHaveBeenCalled();
});
