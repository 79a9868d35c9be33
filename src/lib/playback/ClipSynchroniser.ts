import type { TimeUpdateEventPayload, VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import type { AnalysisResult } from '@/lib/api/types';
import { findMeasurement } from '@/utils/measurements';

import { getDisplayedFrameIndex, getNearestFrameIndex, getSeekPositionSec } from './frames';
import type { PlaybackController } from './PlaybackController';
import { seekPlayer } from './playerCommands';

const TIME_UPDATE_INTERVAL_SEC = 1 / 60;
const MAX_DRIFT_SEC = 0.05;

/** A seek would stall a drifting player, so its rate changes by this fraction instead. */
const DRIFT_CORRECTION_FRACTION = 0.25;

/** iOS counts the interval in clip time, which would delay the skeleton in slow motion. */
function getTimeUpdateIntervalSec(rate: number): number {
  return Platform.OS === 'ios' ? TIME_UPDATE_INTERVAL_SEC * rate : TIME_UPDATE_INTERVAL_SEC;
}

/**
 * Makes one video player follow a controller, and publishes the frame that the player shows.
 * The primary clip's player advances the controller. Any other is aligned with it at the release.
 */
export class ClipSynchroniser {
  private readonly listeners = new Set<() => void>();
  private frameIndex: number;
  private appliedSeekCount: number | null = null;
  private appliedRate = 0;
  private rateFactor = 1;

  constructor(
    private readonly player: VideoPlayer,
    private readonly controller: PlaybackController,
    private readonly result: AnalysisResult,
    private readonly isPrimary: boolean,
  ) {
    this.frameIndex = getNearestFrameIndex(this.getTargetSec(), result.clip);
  }

  getFrameIndex = (): number => this.frameIndex;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  seekToFrame(): void {
    seekPlayer(this.player, getSeekPositionSec(this.frameIndex, this.result.clip));
  }

  /** Start following, once the player has loaded its source. Return a function that stops. */
  connect(): () => void {
    const unsubscribe = this.controller.subscribe(this.applyState);
    const timeSubscription = this.player.addListener('timeUpdate', this.handleTimeUpdate);
    const endSubscription = this.player.addListener('playToEnd', this.handleEnd);
    this.applyState();
    if (this.isPrimary) this.controller.setReady(true);
    return () => {
      unsubscribe();
      timeSubscription.remove();
      endSubscription.remove();
      if (this.isPrimary) this.controller.setReady(false);
    };
  }

  private getTargetSec(): number {
    const { frameIndex, evidenceKey } = this.controller.getState();
    const { clip, releaseSec } = this.controller;
    const alignedSec = frameIndex / clip.frameRate + (this.result.releaseSec - releaseSec);
    return findMeasurement(this.result, evidenceKey)?.timeSec ?? alignedSec;
  }

  private applyState = (): void => {
    const { mode, rate, seekCount } = this.controller.getState();
    const { clip } = this.result;
    const targetSec = this.getTargetSec();
    const isRunning = mode === 'playing' && targetSec >= 0 && targetSec < clip.durationSec;

    if (seekCount !== this.appliedSeekCount) {
      this.appliedSeekCount = seekCount;
      this.rateFactor = 1;
      if (!isRunning) this.applyRate(0);
      this.player.scrubbingModeOptions = { scrubbingModeEnabled: mode === 'scrubbing' };
      this.publishFrame(getNearestFrameIndex(targetSec, clip));
      this.seekToFrame();
    }
    this.applyRate(isRunning ? rate * this.rateFactor : 0);
  };

  /** On iOS, assigning playbackRate starts playback, so it is never assigned while paused. */
  private applyRate(rate: number): void {
    if (rate === this.appliedRate) return;
    this.appliedRate = rate;
    if (rate > 0) {
      this.player.playbackRate = rate;
      this.player.play();
    } else {
      this.player.pause();
    }
    this.player.timeUpdateEventInterval = rate > 0 ? getTimeUpdateIntervalSec(rate) : 0;
  }

  private handleTimeUpdate = ({ currentTime }: TimeUpdateEventPayload): void => {
    if (this.appliedRate === 0) return;
    const { clip } = this.result;
    this.publishFrame(getDisplayedFrameIndex(currentTime, clip));
    if (this.isPrimary) {
      this.controller.reportProgress(this.frameIndex);
    } else {
      const lagSec = this.getTargetSec() - this.frameIndex / clip.frameRate;
      const correctionSign = Math.abs(lagSec) > MAX_DRIFT_SEC ? Math.sign(lagSec) : 0;
      this.rateFactor = 1 + correctionSign * DRIFT_CORRECTION_FRACTION;
    }
  };

  /** A clip that has ended holds its last frame until the next seek. */
  private handleEnd = (): void => {
    if (this.appliedRate === 0) return;
    this.rateFactor = 0;
    this.applyRate(0);
    if (this.isPrimary) this.controller.restartLoop();
  };

  private publishFrame(frameIndex: number): void {
    this.frameIndex = frameIndex;
    this.listeners.forEach((listener) => listener());
  }
}
