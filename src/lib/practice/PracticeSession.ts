import { INPUT_LIMITS } from '@/lib/api/limits';
import type { CameraRecorder, Speech, VideoFile } from '@/services/types';

import {
  ANNOUNCEMENTS,
  describeLeadIn,
  describeOutcome,
  PAUSE_ANNOUNCEMENTS,
} from './announcements';
import type {
  PauseReason,
  PracticePhase,
  PracticeSettings,
  PracticeState,
  ThrowOutcome,
} from './types';

/** Time to walk from the phone to the circle. */
export const LEAD_IN_SEC = 15;
export const RECORDING_DURATION_SEC = INPUT_LIMITS.clipDurationSec.maximum;
export const RESULT_TIMEOUT_SEC = 90;

export interface PracticeDependencies {
  speech: Speech;
  /** Resolves to the id of the analysis, or to null if video is too short or unreadable. */
  submitVideo(video: VideoFile): Promise<string | null>;
}

/**
 * The state machine of hands-free practice:
 *
 *     framing -> resting -> recording -> analysing -> announcing -> resting | setComplete
 *
 * An active phase can go to paused. startSet leaves framing, paused and setComplete.
 */
export class PracticeSession {
  private state: PracticeState = {
    phase: { name: 'framing' },
    analysisIds: [],
    hasUnsavedClip: false,
  };
  private recorder: CameraRecorder | null = null;
  private hasQuota = true;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly settings: Pick<PracticeSettings, 'throwsPerSet' | 'restSec'>,
    private readonly dependencies: PracticeDependencies,
  ) {}

  readonly getState = (): PracticeState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The camera preview supplies a new recorder each time that it restarts. */
  readonly setRecorder = (recorder: CameraRecorder | null): void => {
    this.recorder = recorder;
  };

  /** Starts the next set, or resumes the current one. */
  startSet(): void {
    if (isPhaseActive(this.state.phase)) return;
    if (!this.hasQuota) return this.stopAtQuota();
    this.countDownRest(LEAD_IN_SEC);
    void this.dependencies.speech.speakText(describeLeadIn(LEAD_IN_SEC));
  }

  pause(reason: PauseReason): void {
    if (!isPhaseActive(this.state.phase)) return;
    this.stop(reason);
    void this.dependencies.speech.speakText(PAUSE_ANNOUNCEMENTS[reason]);
  }

  /** Pauses silently. What has been filmed so far is still submitted: it may hold the throw. */
  stop(reason: PauseReason = 'user'): void {
    if (!isPhaseActive(this.state.phase)) return;
    const wasRecording = this.state.phase.name === 'recording';
    this.enterPhase({ name: 'paused', reason });
    this.dependencies.speech.stopSpeaking();
    if (wasRecording) this.recorder?.stopRecording();
  }

  reportQuota(remainingCount: number): void {
    this.hasQuota = remainingCount > 0;
    // A failed analysis is refunded, which can happen after the practice has stopped.
    if (this.hasQuota && this.state.phase.name === 'quotaReached') {
      this.enterPhase({ name: 'paused', reason: 'user' });
    }
  }

  /** A late outcome is not spoken, because the athlete may be throwing again. */
  reportOutcome(analysisId: string, outcome: ThrowOutcome): void {
    const { phase, analysisIds } = this.state;
    if (phase.name !== 'analysing' || analysisId !== analysisIds.at(-1)) return;
    if (outcome.kind === 'pending') return;
    if (outcome.kind === 'overQuota') this.hasQuota = false;
    void this.finishThrow(describeOutcome(outcome));
  }

  private updateState(changes: Partial<PracticeState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private enterPhase(phase: PracticePhase): void {
    clearTimeout(this.timeoutId);
    this.updateState({ phase });
  }

  private countDownRest(remainingSec: number): void {
    if (remainingSec === 0) return void this.captureThrow();
    this.enterPhase({ name: 'resting', remainingSec });
    this.timeoutId = setTimeout(() => this.countDownRest(remainingSec - 1), 1000);
  }

  /** Only updates the display; the recorder itself ends the recording. */
  private countDownRecording(remainingSec: number): void {
    this.enterPhase({ name: 'recording', remainingSec });
    if (remainingSec > 0) {
      this.timeoutId = setTimeout(() => this.countDownRecording(remainingSec - 1), 1000);
    }
  }

  private async captureThrow(): Promise<void> {
    if (!this.recorder) return this.pause('cameraError');
    this.updateState({ hasUnsavedClip: true });
    this.countDownRecording(RECORDING_DURATION_SEC);
    const recording = this.recorder.recordVideo(RECORDING_DURATION_SEC);
    void this.dependencies.speech.speakText(ANNOUNCEMENTS.recording);
    await recording.then(
      (video) => this.submitThrow(video).catch(() => this.pause('storageError')),
      () => this.pause('cameraError'),
    );
    this.updateState({ hasUnsavedClip: false });
  }

  private async submitThrow(video: VideoFile): Promise<void> {
    const analysisId = await this.dependencies.submitVideo(video);
    if (!analysisId) return this.pause('cameraError');
    if (this.state.phase.name === 'recording') {
      this.enterPhase({ name: 'analysing' });
      this.timeoutId = setTimeout(
        () => void this.finishThrow(ANNOUNCEMENTS.slowResult),
        RESULT_TIMEOUT_SEC * 1000,
      );
    }
    this.updateState({ analysisIds: [...this.state.analysisIds, analysisId] });
  }

  private async finishThrow(announcement: string): Promise<void> {
    this.enterPhase({ name: 'announcing' });
    await this.dependencies.speech.speakText(announcement);
    if (this.state.phase.name !== 'announcing') return;

    if (!this.hasQuota) {
      this.stopAtQuota();
    } else if (this.state.analysisIds.length % this.settings.throwsPerSet === 0) {
      this.enterPhase({ name: 'setComplete' });
      void this.dependencies.speech.speakText(ANNOUNCEMENTS.setComplete);
    } else {
      this.countDownRest(this.settings.restSec);
    }
  }

  private stopAtQuota(): void {
    this.enterPhase({ name: 'quotaReached' });
    void this.dependencies.speech.speakText(ANNOUNCEMENTS.quotaReached);
  }
}

/** Whether phase leads to the next one without a tap. */
export function isPhaseActive({ name }: PracticePhase): boolean {
  return ['resting', 'recording', 'analysing', 'announcing'].includes(name);
}
