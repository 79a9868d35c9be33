import type { AnalysisStatus, ThrowEvent } from '@/lib/api/types';

export interface AnalysisFilter {
  event?: ThrowEvent;
  /** Undefined for every athlete, and "" for the account holder. */
  label?: string;
  status?: AnalysisStatus;
}

export const queryKeys = {
  profile: ['profile'],
  athletes: ['athletes'],
  analysisLists: ['analysisList'],
  analysisList: (filter: AnalysisFilter) => ['analysisList', filter] as const,
  analyses: ['analysis'],
  analysis: (analysisId: string) => ['analysis', analysisId] as const,
  resultImages: (analysisId: string) => ['resultImages', analysisId] as const,
  allPoses: ['poses'],
  poses: (analysisId: string) => ['poses', analysisId] as const,
  allProgress: ['progress'],
  progress: (event: ThrowEvent, label?: string | null) => ['progress', event, label ?? ''] as const,
  comparisons: ['comparison'],
  comparisonSuggestions: (analysisId: string) => ['comparison', analysisId, 'suggestions'] as const,
  comparison: (analysisId: string, otherAnalysisId: string) =>
    ['comparison', analysisId, otherAnalysisId] as const,
} as const;
