import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  apiMock,
  createAnalysisDetail,
  createAnalysisResult,
  pressButton,
  setOnline,
} from '@/testing';
import { getVideoPlayers } from '@/testing/expoVideoMock';
import { loadVideos, mockAnalysis, renderResultScreen } from '@/testing/resultScreen';

const RESIGNED_URL = 'http://media.test/clip.mp4?signature=2';

async function renderLoadedPlayer() {
  const view = await renderResultScreen();
  const [player] = await loadVideos();
  return { ...view, player };
}

async function resignClipUrl(queryClient) {
  const clip = { ...createAnalysisResult().clip, url: RESIGNED_URL };
  mockAnalysis(
    createAnalysisDetail({ title: 'Refetched', result: createAnalysisResult({ clip }) }),
  );
  void queryClient.invalidateQueries({ queryKey: ['analysis'] });
  await screen.findByText('Refetched');
}

function getBonesPath() {
  return screen.queryByTestId('pose-bones', { includeHiddenElements: true })?.props.d;
}

describe('controls', () => {
  it("opens paused at the first fix's moment", async () => {
    const { fixes } = createAnalysisResult();
    await renderResultScreen({ fixes: fixes.toReversed() });

    const [player] = await loadVideos();

    expect(player).toMatchObject({ playing: false, currentTime: expect.closeTo(1.5) });
  });

  it("opens with the first fix's value on the athlete", async () => {
    await renderLoadedPlayer();

    expect(screen.getByLabelText('Block knee 141°')).toBeOnTheScreen();
  });

  it('removes the value on a frame in which it was not measured', async () => {
    await renderLoadedPlayer();

    await pressButton('Next frame');

    expect(screen.queryByLabelText('Block knee 141°')).toBeNull();
  });

  it.each([
    ['Next frame', 136 / 30],
    ['Previous frame', 134 / 30],
    ['Go to entry', 1.5],
  ])('seeks on "%s"', async (buttonName, expectedSec) => {
    const { player } = await renderLoadedPlayer();

    await pressButton(buttonName);

    expect(player.currentTime).toBeCloseTo(expectedSec, 3);
  });

  it('seeks as the scrubber is dragged', async () => {
    const { player } = await renderLoadedPlayer();

    act(() => fireGestureHandler(getByGestureTestId('scrub'), [{ x: 200 }, { x: 100 }, { x: 0 }]));

    expect(player.currentTime).toBeCloseTo(0);
  });

  it('steps a frame when a screen reader adjusts the scrubber', async () => {
    await renderLoadedPlayer();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 134 });
  });

  it('cycles through the three speeds', async () => {
    const { player } = await renderLoadedPlayer();
    await pressButton('Play');

    const rates = [];
    for (let pressCount = 0; pressCount < 3; pressCount++) {
      await pressButton(/^Speed/);
      rates.push(player.playbackRate);
    }

    expect(rates).toEqual([0.5, 1, 0.25]);
  });

  it('keeps the position in full screen', async () => {
    await renderLoadedPlayer();
    await pressButton('Go to flight');

    await pressButton('Full screen');

    expect(await loadVideos()).toMatchObject([{ currentTime: expect.closeTo(2.5) }]);
  });

  it('pauses when another screen opens', async () => {
    const { player } = await renderLoadedPlayer();
    await pressButton('Play');

    await pressButton('Compare');

    expect(player.playing).toBe(false);
  });

  it('pauses when the app leaves the foreground', async () => {
    const { player } = await renderLoadedPlayer();
    await pressButton('Play');

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    expect(player.playing).toBe(false);
  });
});

describe('skeleton', () => {
  it('moves with playback', async () => {
    const { player } = await renderLoadedPlayer();
    await pressButton('Play');
    const initialPath = getBonesPath();

    player.emitTimeUpdate(4.9);

    expect(getBonesPath()).toEqual(expect.not.stringContaining(initialPath));
    expect(getBonesPath()).toMatch(/^M/);
  });

  it('can be turned off', async () => {
    await renderLoadedPlayer();

    fireEvent.press(screen.getByRole('switch', { name: 'Skeleton' }));

    expect(getBonesPath()).toBeUndefined();
  });

  it('offers Retry when the poses fail to load', async () => {
    const { queryClient } = await renderLoadedPlayer();
    apiMock.onGet('/analyses/analysis-1/poses').reply(500);

    void queryClient.resetQueries({ queryKey: ['poses'] });

    expect(await screen.findByLabelText("Skeleton didn't load. Retry")).toBeOnTheScreen();
  });
});

describe('source', () => {
  it('keeps playing when the URL is signed anew', async () => {
    const { player, queryClient } = await renderLoadedPlayer();
    await pressButton('Play');
    player.emitTimeUpdate(4.8);

    await resignClipUrl(queryClient);

    expect(getVideoPlayers()[0]).toBe(player);
    expect(player).toMatchObject({ playing: true, currentTime: 4.8 });
  });

  it('takes the newer URL once the first has failed', async () => {
    const { queryClient } = await renderResultScreen();
    getVideoPlayers()[0].emitStatus('error');

    await resignClipUrl(queryClient);

    expect(getVideoPlayers()).toMatchObject([{ source: RESIGNED_URL }]);
  });

  it('loads again on Retry', async () => {
    await renderResultScreen();
    getVideoPlayers()[0].emitStatus('error');

    await pressButton("Video didn't load. Retry");
    await loadVideos();

    expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
  });

  describe('offline', () => {
    beforeEach(async () => {
      await renderResultScreen();
      setOnline(false);
      getVideoPlayers()[0].emitStatus('error');
    });

    it('shows the key frame and says why', () => {
      expect(screen.getByTestId('key-frame')).toBeOnTheScreen();
      expect(screen.getByText('Video needs signal')).toBeOnTheScreen();
    });

    it('disables playback', () => {
      expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
    });

    it('loads the video when the signal returns', async () => {
      setOnline(true);

      expect(await loadVideos()).toHaveLength(1);
    });
  });
});
