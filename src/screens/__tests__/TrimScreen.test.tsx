import { act, fireEvent, screen } from '@testing-library/react-native';
import { VideoView } from 'expo-video';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getUneditedClip } from '@/lib/clips/trimRange';
import { renderScreen } from '@/testing';
import { advanceTime, pressButton } from '@/testing/appEvents';
import { getVideoPlayers } from '@/testing/expoVideoMock';
import { createStoredClip, readUploadQueue, seedUploadQueue } from '@/testing/queueFixtures';

import { TrimScreen } from '../TrimScreen';

const PIXELS_PER_SEC = 10;

jest.useFakeTimers();

async function renderTrim(clipOverrides = {}) {
  const clip = createStoredClip(clipOverrides);
  const services = await seedUploadQueue({ drafts: [clip] });
  const view = renderScreen(TrimScreen, { params: { clip }, services });
  await advanceTime();
  fireEvent(screen.getByTestId('trim-track'), 'layout', {
    nativeEvent: { layout: { width: clip.durationSec * PIXELS_PER_SEC } },
  });
  await advanceTime();
  return view;
}

async function dragPart(part: string, offsetSec: number) {
  const events = [0, 0, offsetSec * PIXELS_PER_SEC].map((translationX) => ({ translationX }));
  await act(async () => fireGestureHandler(getByGestureTestId(`trim-${part}`), events));
  await advanceTime();
}

const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });

describe('the range', () => {
  it('goes to Setup as it was dragged', async () => {
    const { getCurrentRoute } = await renderTrim({ durationSec: 45 });
    await dragPart('start', 12.4);
    await dragPart('end', -26.4);
    await dragPart('range', 1);

    await pressButton('Continue');

    expect(getCurrentRoute().params.editedClip.trimRange).toEqual({ startSec: 13.4, endSec: 19.6 });
  });

  it('blocks Continue above 20 seconds', async () => {
    await renderTrim({ durationSec: 45 });

    expect(getContinueButton()).toBeDisabled();
    expect(screen.getByText(/Trim it to 20 seconds or less/)).toBeOnTheScreen();
  });

  it('blocks Continue below 2 seconds', async () => {
    await renderTrim({ durationSec: 6 });

    await dragPart('start', 4.1);

    expect(getContinueButton()).toBeDisabled();
    expect(screen.getByText(/Keep at least 2 seconds/)).toBeOnTheScreen();
  });

  it('can be shortened to the limit without dragging', async () => {
    await renderTrim({ durationSec: 45 });

    await pressButton('Shorten');

    expect(getContinueButton()).toBeEnabled();
  });

  it('gives haptic feedback when it crosses a limit', async () => {
    const { services } = await renderTrim({ durationSec: 45 });

    await dragPart('end', -10);
    await dragPart('end', -15);

    expect(services.haptics.playFeedback).toHaveBeenCalledTimes(1);
  });

  it('can be adjusted by a screen reader', async () => {
    await renderTrim({ durationSec: 6 });
    const handle = screen.getByRole('adjustable', { name: 'Trim end' });

    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(handle).toHaveAccessibilityValue({ text: '0:05.5' });
  });
});

describe('the preview', () => {
  it('is never given a player that is then released', async () => {
    await renderTrim();

    const players = jest.mocked(VideoView).mock.calls.map(([{ player }]) => player);
    expect(new Set(players).size).toBe(1);
  });

  it('shows the frame under the dragged handle', async () => {
    await renderTrim({ durationSec: 6 });

    await dragPart('end', -1);

    expect(getVideoPlayers()[0].currentTime).toBe(5);
  });

  it('loops inside the range', async () => {
    await renderTrim({ durationSec: 6 });
    await dragPart('start', 1);
    await dragPart('end', -1);
    await pressButton('Play');

    getVideoPlayers()[0].emitTimeUpdate(5.02);

    expect(getVideoPlayers()[0].currentTime).toBe(1);
  });

  it('says that a clip cannot be played', async () => {
    await renderTrim();

    getVideoPlayers()[0].emitStatus('error');

    expect(screen.getByText("Can't play. It may be damaged")).toBeOnTheScreen();
  });

  it('passes its rotation to Setup', async () => {
    const { getCurrentRoute } = await renderTrim();
    await pressButton('Rotate');

    await pressButton('Continue');

    expect(getCurrentRoute().params.editedClip.rotationDeg).toBe(90);
  });
});

describe('when opened from Setup', () => {
  async function renderTrimAboveSetup() {
    const params = getUneditedClip(createStoredClip());
    const services = await seedUploadQueue({ drafts: [params.clip] });
    const view = renderScreen(TrimScreen, { params, services });
    const routes = [
      { name: 'Setup', params: { analysisId: 'analysis-1' } },
      { name: 'Subject', params },
    ];
    act(() => view.navigation.reset({ index: 1, routes }));
    await advanceTime();
    return view;
  }

  it('returns no clip to upload if nothing changed', async () => {
    const { getCurrentRoute } = await renderTrimAboveSetup();

    await pressButton('Continue');

    expect(getCurrentRoute().params).toEqual({ analysisId: 'analysis-1' });
  });

  it('returns a changed clip', async () => {
    const { getCurrentRoute } = await renderTrimAboveSetup();
    await pressButton('Rotate');

    await pressButton('Continue');

    expect(getCurrentRoute().params).toMatchObject({
      analysisId: 'analysis-1',
      editedClip: { rotationDeg: 90 },
    });
  });
});

describe('going back', () => {
  it('asks before a recording is left', async () => {
    const { getCurrentRoute } = await renderTrim({ source: 'camera' });

    await pressButton('Back');

    expect(screen.getByText('Keep this recording?')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Subject');
  });

  it.each([
    [/^Keep for later/, 1],
    [/^Discard recording/, 0],
  ])('with %s leaves %d drafts', async (action, expectedCount) => {
    const { getCurrentRoute } = await renderTrim({ source: 'camera' });
    await pressButton('Back');

    await pressButton(action);

    expect(getCurrentRoute().name).toBe('Tabs');
    expect((await readUploadQueue()).drafts).toHaveLength(expectedCount);
  });

  it("deletes the app's copy of a gallery clip without asking", async () => {
    const { services, getCurrentRoute } = await renderTrim({ source: 'gallery' });

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Tabs');
    expect(services.clipFiles.fileNames.size).toBe(0);
  });
});

it.each([
  [{ reason: 'unsupported_format' }, /isn't an MP4 or MOV/],
  [{ reason: 'video_corrupt' }, /damaged or incomplete/],
  [
    { reason: 'video_too_large', sizeBytes: 150_000_001 },
    /is 151 MB\. The limit is 150 MB.*gallery/,
  ],
  [{ reason: 'video_too_short', durationSec: 1.99 }, /lasts 1.9 s/],
])('explains the rejection %j', async (rejection, expectedText) => {
  renderScreen(TrimScreen, { params: { rejection } });
  await advanceTime();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
