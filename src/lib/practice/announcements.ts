import { RECORDING_ANNOUNCEMENT } from '@/constants/filming';
import { formatScore } from '@/utils/score';

import type { PauseReason, PracticeState, ThrowOutcome } from './types';

export const ANNOUNCEMENTS = {
  soundCheck: 'Sound check. You will hear your score and one cue after each throw.',
  recording: RECORDING_ANNOUNCEMENT,
  slowResult: 'This one is taking a while. The result will be in History.',
  setComplete: 'Set complete. Tap Next set when you are ready.',
  quotaReached: "You have used today's analyses, so practice has stopped.",
} as const;

export const PAUSE_ANNOUNCEMENTS: Record<PauseReason, string> = {
  user: 'Practice paused.',
  background: 'Practice paused. Open Sectorline to carry on.',
  cameraError: 'Practice paused. The camera stopped recording.',
  storageError: 'Practice paused. That clip could not be saved.',
};

export function describeLeadIn(leadInSec: number): string {
  return `Recording starts in ${leadInSec} seconds.`;
}

export function describeOutcome(outcome: Exclude<ThrowOutcome, { kind: 'pending' }>): string {
  switch (outcome.kind) {
    case 'scored':
      return `You scored ${formatScore(outcome.score)}. Next throw, think: ${outcome.cue}`;
    case 'noThrow':
      return outcome.message;
    case 'failed':
      return 'That analysis failed. You can retry it from History.';
    case 'offline':
      return 'No signal. That throw is saved, and will be analysed later.';
    case 'overQuota':
      return 'That throw is saved, and will be sent when your analyses reset.';
  }
}

/** "2 of 3": the throw that is being filmed or reported, or else the next one. */
export function describeSetPosition(
  { phase, analysisIds }: PracticeState,
  throwsPerSet: number,
): string {
  const isAfterThrow = ['analysing', 'announcing', 'setComplete', 'quotaReached'].includes(
    phase.name,
  );
  const throwIndex = Math.max(0, analysisIds.length - (isAfterThrow ? 1 : 0));
  return `${(throwIndex % throwsPerSet) + 1} of ${throwsPerSet}`;
}
