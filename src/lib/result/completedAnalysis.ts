import type { AnalysisDetail, AnalysisResult } from '@/lib/api/types';

export interface CompletedAnalysis extends AnalysisDetail {
  result: AnalysisResult;
}

export function isCompleted(analysis: AnalysisDetail | undefined): analysis is CompletedAnalysis {
  return Boolean(analysis?.result);
}
