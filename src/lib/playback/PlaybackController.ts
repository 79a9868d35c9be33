import type { AnalysisResult } from '@/lib/api/types';
import { clamp } from '@/utils/geometry';
import { findMeasurement } from '@/utils/measurements';

import { getFrameCount, getNearestFrameIndex, type ClipTiming, type FrameRange } from './frames';
import { createTimeline, findSegment, getThrowRange, type TimelineSegment } from './timeline';

export type PlaybackRate = 0.25 | 0.5 | 1;

export interface PlaybackState {
  /** Whether a player has loaded the primary clip. */
  isReady: boolean;
  /** The position in the primary clip. */
  frameIndex: number;
  /** Incremented by each seek, which distinguishes a seek from the progress of playback. */
  seekCount: number;
  mode: 'paused' | 'playing' | 'scrubbing';
  rate: PlaybackRate;
  isSkeletonVisible: boolean;
  /** The check whose measured frame each clip shows, until the position changes. */
  evidenceKey: string | null;
}

const NEXT_RATES: Record<PlaybackRate, PlaybackRate> = { 0.25: 0.5, 0.5: 1, 1: 0.25 };
const LOOP_MARGIN_SEC = 0.4;
const RELEASE_PHASE_NAME = 'release';

/**
 * The state that a scrubber, its buttons and one or more video players share. It lives outside
 * React, so that a new frame re-renders only the components that subscribe to it.
 */
export class PlaybackController {
  readonly clip: ClipTiming;
  readonly releaseSec: number;
  readonly timeline: TimelineSegment[];
  private readonly loopRange: FrameRange;
  private readonly listeners = new Set<() => void>();
  private state: PlaybackState;

  /** Start paused on the frame of the check `evidenceKey`, or else at the release. */
  constructor(
    private readonly primaryResult: AnalysisResult,
    evidenceKey: string | null,
  ) {
    const { clip, releaseSec } = primaryResult;
    const { startSec, endSec } = getThrowRange(primaryResult);
    this.clip = clip;
    this.releaseSec = releaseSec;
    this.timeline = createTimeline(primaryResult);
    this.loopRange = {
      startIndex: getNearestFrameIndex(startSec - LOOP_MARGIN_SEC, clip),
      endIndex: getNearestFrameIndex(endSec + LOOP_MARGIN_SEC, clip) + 1,
    };
    this.state = {
      isReady: false,
      frameIndex: this.getEvidenceFrameIndex(evidenceKey),
      seekCount: 0,
      mode: 'paused',
      rate: 0.25,
      isSkeletonVisible: true,
      evidenceKey,
    };
  }

  getState = (): PlaybackState => this.state;

  /** A check or the release can lie on the first frame of the next phase, and keeps its own. */
  getCurrentPhaseName = (): string | null | undefined => {
    const { evidenceKey, frameIndex } = this.state;
    const evidence = findMeasurement(this.primaryResult, evidenceKey);
    if (evidence) return evidence.phaseName;
    if (frameIndex === getNearestFrameIndex(this.releaseSec, this.clip)) return RELEASE_PHASE_NAME;
    return findSegment(this.timeline, frameIndex)?.phaseName;
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setReady = (isReady: boolean): void => this.update({ isReady });

  togglePlayback = (): void => {
    if (this.state.mode === 'playing') this.pause();
    else this.seek(this.state.frameIndex, { mode: 'playing' });
  };

  /** Seeking aligns each player exactly with the frame that the overlay draws. */
  pause = (): void => {
    if (this.state.mode !== 'paused') this.showFrame(this.state.frameIndex);
  };

  scrubToFrame = (frameIndex: number): void => {
    if (frameIndex !== this.state.frameIndex) this.seek(frameIndex, { mode: 'scrubbing' });
  };

  stepFrames = (frameCount: number): void => this.showFrame(this.state.frameIndex + frameCount);

  showPhase = (phaseName: string): void => {
    const segment = this.timeline.find((candidate) => candidate.phaseName === phaseName);
    this.showFrame(segment?.keyFrameIndex ?? 0);
  };

  showEvidence = (evidenceKey: string): void =>
    this.seek(this.getEvidenceFrameIndex(evidenceKey), {
      mode: 'paused',
      isSkeletonVisible: true,
      evidenceKey,
    });

  cycleRate = (): void => this.update({ rate: NEXT_RATES[this.state.rate] });

  toggleSkeleton = (): void => this.update({ isSkeletonVisible: !this.state.isSkeletonVisible });

  /** Record the primary player's progress, and repeat the throw when it passes the end. */
  reportProgress = (frameIndex: number): void => {
    const { endIndex } = this.loopRange;
    if (this.state.frameIndex < endIndex && frameIndex >= endIndex) this.restartLoop();
    else if (frameIndex !== this.state.frameIndex) this.update({ frameIndex });
  };

  restartLoop = (): void => this.seek(this.loopRange.startIndex, {});

  private getEvidenceFrameIndex(evidenceKey: string | null): number {
    const measurement = findMeasurement(this.primaryResult, evidenceKey);
    return getNearestFrameIndex(measurement?.timeSec ?? this.releaseSec, this.clip);
  }

  private showFrame(frameIndex: number): void {
    this.seek(frameIndex, { mode: 'paused' });
  }

  private seek(frameIndex: number, changes: Partial<PlaybackState>): void {
    this.update({
      frameIndex: clamp(frameIndex, 0, getFrameCount(this.clip) - 1),
      seekCount: this.state.seekCount + 1,
      evidenceKey: null,
      ...changes,
    });
  }

  private update(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
