import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderScreen } from '@/testing';
import { advanceTime, pressButton, sendAppToBackground, setAppState } from '@/testing/appEvents';
import { readUploadQueue } from '@/testing/queueFixtures';

import { CameraScreen } from '../CameraScreen';

jest.useFakeTimers();

async function renderCamera() {
  const view = renderScreen(CameraScreen);
  await advanceTime();
  return { ...view, recorder: view.services.camera.recorder };
}

async function advanceSeconds(secondCount: number) {
  for (let index = 0; index < secondCount; index += 1) await advanceTime(1000);
}

async function startCountdown() {
  await pressButton('Self-timer: off');
  await pressButton('Start recording');
}

function rotatePhone() {
  const { width, height, ...scales } = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...scales, width: height, height: width } }));
}

describe('a recording', () => {
  it('shows its elapsed time', async () => {
    await renderCamera();
    await pressButton('Start recording');

    await advanceSeconds(3);

    expect(screen.getByText('0:03 / 1:00')).toBeOnTheScreen();
  });

  it('continues under a system alert', async () => {
    const { recorder } = await renderCamera();
    await pressButton('Start recording');

    await setAppState('inactive');

    expect(recorder.stopRecording).not.toHaveBeenCalled();
  });

  it.each([
    ['the shutter', () => pressButton('Stop recording')],
    ['the time limit', () => advanceTime(60_000)],
    ['leaving the app', sendAppToBackground],
    ["Android's back button", (navigation) => act(async () => navigation.goBack())],
  ])('that is ended by %s is saved and opened in Trim', async (_cause, endRecording) => {
    const { navigation, getCurrentRoute } = await renderCamera();
    await pressButton('Start recording');

    await endRecording(navigation);
    await advanceTime();

    const { drafts } = await readUploadQueue();
    expect(drafts).toHaveLength(1);
    expect(getCurrentRoute()).toMatchObject({ name: 'Trim', params: { clip: drafts[0] } });
  });

  it.each([
    [
      'Recording interrupted',
      ({ camera }) => camera.recorder.recordVideo.mockRejectedValue(new Error()),
    ],
    [
      'That was too short',
      ({ videoMetadata }) => videoMetadata.readDurationSec.mockResolvedValue(1),
    ],
    [
      "The clip couldn't be saved",
      ({ clipFiles }) => clipFiles.storeFile.mockRejectedValue(new Error()),
    ],
  ])('that fails says "%s" and allows another', async (title, injectFault) => {
    injectFault((await renderCamera()).services);

    await pressButton('Start recording');
    await advanceTime(60_000);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('the self-timer', () => {
  it('counts down before recording', async () => {
    const { recorder } = await renderCamera();
    await startCountdown();

    await advanceSeconds(2);

    expect(screen.getByLabelText('Recording starts in 3')).toBeOnTheScreen();
    expect(recorder.recordVideo).not.toHaveBeenCalled();
  });

  it('starts the recording and says so', async () => {
    const { recorder, services } = await renderCamera();
    await startCountdown();

    await advanceSeconds(5);

    expect(recorder.recordVideo).toHaveBeenCalledTimes(1);
    expect(services.speech.speakText).toHaveBeenCalledWith(expect.stringMatching(/^Recording/));
  });

  it('leaves a way out when the camera fails during the countdown', async () => {
    await renderCamera();
    await startCountdown();

    fireEvent(screen.getByTestId('camera-preview'), 'error');
    await advanceSeconds(6);

    expect(screen.getByRole('button', { name: 'Close camera' })).toBeEnabled();
  });

  it('can be cancelled', async () => {
    const { recorder } = await renderCamera();
    await startCountdown();

    await pressButton('Cancel countdown');
    await advanceSeconds(6);

    expect(recorder.recordVideo).not.toHaveBeenCalled();
  });
});

describe('the preview', () => {
  it('releases the camera before it restarts', async () => {
    await renderCamera();

    rotatePhone();

    expect(screen.queryByTestId('camera-preview')).not.toBeOnTheScreen();
  });

  it('restarts after a rotation', async () => {
    await renderCamera();
    const firstPreview = screen.getByTestId('camera-preview');

    rotatePhone();
    await advanceTime();

    expect(screen.getByTestId('camera-preview') === firstPreview).toBe(false);
  });

  it('does not restart during a recording', async () => {
    await renderCamera();
    await pressButton('Start recording');
    const firstPreview = screen.getByTestId('camera-preview');

    rotatePhone();

    expect(screen.getByTestId('camera-preview') === firstPreview).toBe(true);
  });

  it('can be started again after an error', async () => {
    await renderCamera();
    fireEvent(screen.getByTestId('camera-preview'), 'error');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  it('releases the camera under another screen', async () => {
    const { navigation } = await renderCamera();

    act(() => navigation.navigate('Trim'));

    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });
});
