import { startOfTomorrow } from 'date-fns';

import type {
  AnalysisDetail,
  AnalysisPage,
  AnalysisSummary,
  Athlete,
  ErrorCode,
  ErrorResponse,
  Profile,
} from '@/lib/api/types';

import { createAnalysisResult } from './resultFixtures';

export function createErrorResponse(
  errorCode: ErrorCode,
  overrides: Partial<ErrorResponse> = {},
): ErrorResponse {
  return { errorCode, message: errorCode, resetsAt: null, retryAfterSec: null, ...overrides };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    email: 'alex@example.com',
    displayName: 'Alex Morgan',
    defaultEvent: 'discus',
    handedness: 'right',
    units: 'm',
    timeZone: 'Europe/London',
    createdAt: '2026-04-01T09:00:00Z',
    quota: { dailyLimit: 10, usedCount: 3, resetsAt: startOfTomorrow().toISOString() },
    pendingAnalysisCount: 0,
    ...overrides,
  };
}

export function createAthlete(overrides: Partial<Athlete> = {}): Athlete {
  return { label: null, handedness: 'right', shotStyle: null, implementWeights: [], ...overrides };
}

export function createAnalysisSummary(overrides: Partial<AnalysisSummary> = {}): AnalysisSummary {
  const isComplete = (overrides.status ?? 'complete') === 'complete';
  return {
    id: 'analysis-1',
    videoId: 'video-1',
    event: 'discus',
    focusAreas: ['overall'],
    status: 'complete',
    errorCode: null,
    noThrow: null,
    score: isComplete ? 7.4 : null,
    throwType: isComplete ? 'full' : null,
    title: null,
    athleteLabel: null,
    distance: null,
    implementWeightKg: null,
    thrownAt: '2026-05-10T15:42:00Z',
    thumbnailUrl: isComplete ? 'http://media.test/thumbnail.jpg?signature=1' : null,
    ...overrides,
  };
}

export function createAnalysisPage(
  items: AnalysisSummary[] = [],
  nextCursor: string | null = null,
): AnalysisPage {
  return { items, nextCursor };
}

export function createAnalysisDetail(overrides: Partial<AnalysisDetail> = {}): AnalysisDetail {
  const summary = createAnalysisSummary(overrides);
  const isComplete = summary.status === 'complete';
  return {
    handedness: 'right',
    shotStyle: null,
    note: null,
    createdAt: summary.thrownAt,
    completedAt: isComplete ? summary.thrownAt : null,
    remainingRetryCount: 3,
    result: isComplete ? createAnalysisResult({ score: summary.score }) : null,
    ...summary,
  };
}
