import { apiClient } from './client';
import type { FixTrackingUpdate, Progress, ProgressQuery, TrackedFix } from './types';

export async function getProgress(query: ProgressQuery): Promise<Progress> {
  return (await apiClient.get<Progress>('/progress', { params: query })).data;
}

export async function updateFixTracking(update: FixTrackingUpdate): Promise<TrackedFix> {
  return (await apiClient.put<TrackedFix>('/fix-tracking', update)).data;
}
