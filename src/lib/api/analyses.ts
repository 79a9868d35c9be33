import { apiClient } from './client';
import type {
  AnalysisCreation,
  AnalysisDetail,
  AnalysisListQuery,
  AnalysisPage,
  AnalysisSummary,
  AnalysisUpdate,
  Athlete,
  AthleteList,
  Comparison,
  ComparisonSuggestion,
  ComparisonSuggestionList,
  PoseTrack,
} from './types';

export function isAnalysisPending({ status }: Pick<AnalysisSummary, 'status'>): boolean {
  return status === 'queued' || status === 'analysing';
}

export async function createAnalysis(
  analysis: AnalysisCreation,
  signal?: AbortSignal,
): Promise<AnalysisDetail> {
  return (await apiClient.post<AnalysisDetail>('/analyses', analysis, { signal })).data;
}

export async function listAnalyses(query: Partial<AnalysisListQuery>): Promise<AnalysisPage> {
  return (await apiClient.get<AnalysisPage>('/analyses', { params: query })).data;
}

export async function getAnalysis(analysisId: string): Promise<AnalysisDetail> {
  return (await apiClient.get<AnalysisDetail>(`/analyses/${analysisId}`)).data;
}

export async function updateAnalysis(
  analysisId: string,
  update: AnalysisUpdate,
): Promise<AnalysisDetail> {
  return (await apiClient.patch<AnalysisDetail>(`/analyses/${analysisId}`, update)).data;
}

export async function deleteAnalysis(analysisId: string): Promise<void> {
  await apiClient.delete(`/analyses/${analysisId}`);
}

export async function retryAnalysis(analysisId: string): Promise<AnalysisDetail> {
  return (await apiClient.post<AnalysisDetail>(`/analyses/${analysisId}/retry`)).data;
}

export async function getPoseTrack(analysisId: string): Promise<PoseTrack> {
  return (await apiClient.get<PoseTrack>(`/analyses/${analysisId}/poses`)).data;
}

export async function listComparisonSuggestions(
  analysisId: string,
): Promise<ComparisonSuggestion[]> {
  const path = `/analyses/${analysisId}/comparison-suggestions`;
  return (await apiClient.get<ComparisonSuggestionList>(path)).data.suggestions;
}

export async function getComparison(
  analysisId: string,
  otherAnalysisId: string,
): Promise<Comparison> {
  const path = `/analyses/${analysisId}/comparisons/${otherAnalysisId}`;
  return (await apiClient.get<Comparison>(path)).data;
}

export async function listAthletes(): Promise<Athlete[]> {
  return (await apiClient.get<AthleteList>('/athlete-labels')).data.athletes;
}
