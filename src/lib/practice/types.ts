import type { ThrowDetails } from '@/lib/uploadQueue/types';

export interface PracticeSettings {
  details: Omit<ThrowDetails, 'thrownAt'>;
  throwsPerSet: number;
  restSec: number;
}

export type PauseReason = 'user' | 'background' | 'cameraError' | 'storageError';

export type PracticePhase =
  /** The athlete checks the sound and the picture. */
  | { name: 'framing' }
  | { name: 'resting'; remainingSec: number }
  | { name: 'recording'; remainingSec: number }
  | { name: 'analysing' }
  | { name: 'announcing' }
  | { name: 'setComplete' }
  | { name: 'paused'; reason: PauseReason }
  | { name: 'quotaReached' };

export interface PracticeState {
  phase: PracticePhase;
  /** The throws submitted in this practice, oldest first. */
  analysisIds: string[];
  /** True from the start of a recording until its clip is in the upload queue. */
  hasUnsavedClip: boolean;
}

export type ThrowOutcome =
  | { kind: 'pending' }
  | { kind: 'scored'; score: number; cue: string }
  | { kind: 'noThrow'; message: string }
  | { kind: 'failed' }
  | { kind: 'offline' }
  | { kind: 'overQuota' };
