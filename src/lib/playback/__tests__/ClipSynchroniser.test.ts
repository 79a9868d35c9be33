import { Platform } from 'react-native';

import { FakeVideoPlayer } from '@/testing/expoVideoMock';
import { createAnalysisResult, createMeasurement } from '@/testing/resultFixtures';

import { ClipSynchroniser } from '../ClipSynchroniser';
import { PlaybackController } from '../PlaybackController';

/** The primary clip lasts 6 s. Its throw runs from 2 s to 5 s, with the release at 4.5 s. */
const PRIMARY_RESULT = createAnalysisResult({ phases: createAnalysisResult().phases.slice(2) });

/** The other clip lasts 2 s at another frame rate, with the release at 1 s. */
const OTHER_RESULT = createAnalysisResult({
  releaseSec: 1,
  clip: { durationSec: 2, frameRate: 60 },
  measurements: [createMeasurement({ fixKey: 'discus.early_arm', timeSec: 0.8 })],
});

function connectPlayers() {
  const controller = new PlaybackController(PRIMARY_RESULT, null);
  const primaryPlayer = new FakeVideoPlayer();
  const otherPlayer = new FakeVideoPlayer();
  new ClipSynchroniser(primaryPlayer, controller, PRIMARY_RESULT, true).connect();
  new ClipSynchroniser(otherPlayer, controller, OTHER_RESULT, false).connect();
  return { controller, primaryPlayer, otherPlayer };
}

describe('the primary clip', () => {
  it('stays paused when the rate changes', () => {
    const { controller, primaryPlayer } = connectPlayers();

    controller.cycleRate();

    expect(primaryPlayer.playing).toBe(false);
  });

  it('returns to the start of the drawn frame on pause', () => {
    const { controller, primaryPlayer } = connectPlayers();
    controller.togglePlayback();
    primaryPlayer.emitTimeUpdate(4.72);

    controller.togglePlayback();

    expect(primaryPlayer.currentTime).toBeCloseTo(4.7, 3);
  });

  it('ignores a time update that arrives after a pause', () => {
    const { controller, primaryPlayer } = connectPlayers();

    primaryPlayer.emitTimeUpdate(1);

    expect(controller.getState().frameIndex).toBe(135);
  });

  it('requests 60 time updates per real second in slow motion', () => {
    const { controller, primaryPlayer } = connectPlayers();

    controller.togglePlayback();

    const expectedIntervalSec = Platform.select({ ios: 0.25 / 60, android: 1 / 60 });
    expect(primaryPlayer.timeUpdateEventInterval).toBeCloseTo(expectedIntervalSec, 5);
  });

  it('requests no time updates while paused', () => {
    const { controller, primaryPlayer } = connectPlayers();
    controller.togglePlayback();

    controller.togglePlayback();

    expect(primaryPlayer.timeUpdateEventInterval).toBe(0);
  });

  it('repeats the throw once playback passes its end', () => {
    const { controller, primaryPlayer } = connectPlayers();
    controller.togglePlayback();

    primaryPlayer.emitTimeUpdate(5.5);

    expect(primaryPlayer).toMatchObject({ playing: true, currentTime: expect.closeTo(1.6) });
  });

  it('plays the footage after the throw when started there', () => {
    const { controller, primaryPlayer } = connectPlayers();
    controller.scrubToFrame(168);
    controller.togglePlayback();

    primaryPlayer.emitTimeUpdate(5.8);

    expect(controller.getState().frameIndex).toBe(174);
  });

  it('repeats the throw when the clip ends', () => {
    const { controller, primaryPlayer } = connectPlayers();
    controller.togglePlayback();

    primaryPlayer.emit('playToEnd');

    expect(primaryPlayer).toMatchObject({ playing: true, currentTime: expect.closeTo(1.6) });
  });

  it('leaves scrubbing mode, in which Android cannot play, when a drag ends', () => {
    const { controller, primaryPlayer } = connectPlayers();
    controller.scrubToFrame(10);

    controller.pause();

    expect(primaryPlayer.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: false });
  });
});

describe('another clip', () => {
  it('is as far from its release as the primary clip', () => {
    const { controller, otherPlayer } = connectPlayers();

    controller.stepFrames(-15);

    expect(otherPlayer.currentTime).toBeCloseTo(0.5);
  });

  it('shows its own frame of a check', () => {
    const { controller, otherPlayer } = connectPlayers();

    controller.showEvidence('discus.early_arm');

    expect(otherPlayer.currentTime).toBeCloseTo(0.8);
  });

  it('holds its first frame until the primary clip reaches it', () => {
    const { controller, otherPlayer } = connectPlayers();
    controller.showPhase('flight');

    controller.togglePlayback();

    expect(otherPlayer).toMatchObject({ playing: false, currentTime: expect.closeTo(0) });
  });

  it('starts when the primary clip reaches its first frame', () => {
    const { controller, primaryPlayer, otherPlayer } = connectPlayers();
    controller.showPhase('flight');
    controller.togglePlayback();

    primaryPlayer.emitTimeUpdate(3.5);

    expect(otherPlayer.playing).toBe(true);
  });

  it.each([
    ['speeds up when it lags', 1.1, 0.3125],
    ['slows down when it leads', 1.3, 0.1875],
    ['keeps its rate when aligned', 1.2, 0.25],
  ])('%s', (_description, positionSec, expectedRate) => {
    const { controller, primaryPlayer, otherPlayer } = connectPlayers();
    controller.togglePlayback();
    primaryPlayer.emitTimeUpdate(4.7);

    otherPlayer.emitTimeUpdate(positionSec);
    primaryPlayer.emitTimeUpdate(4.74);

    expect(otherPlayer.playbackRate).toBe(expectedRate);
  });

  it('holds its last frame if it ends first', () => {
    const { controller, primaryPlayer, otherPlayer } = connectPlayers();
    controller.togglePlayback();

    otherPlayer.emit('playToEnd');
    primaryPlayer.emitTimeUpdate(5.3);

    expect(otherPlayer.playing).toBe(false);
  });
});
