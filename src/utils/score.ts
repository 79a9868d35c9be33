import type { ColorToken } from './theme';

export const GOOD_SCORE = 7.5;
export const FAIR_SCORE = 5;

export function formatScore(score: number): string {
  return score.toFixed(1);
}

export function getScoreColor(score: number): ColorToken {
  if (score >= GOOD_SCORE) return 'statusSuccess';
  return score >= FAIR_SCORE ? 'statusWarning' : 'statusError';
}
