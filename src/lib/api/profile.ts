import { apiClient } from './client';
import type { Profile, ProfileUpdate } from './types';

const EXPORT_TIMEOUT_MS = 120_000;

export async function getProfile(): Promise<Profile> {
  return (await apiClient.get<Profile>('/me')).data;
}

export async function updateProfile(update: ProfileUpdate): Promise<Profile> {
  return (await apiClient.patch<Profile>('/me', update)).data;
}

export async function getExportCsv(): Promise<string> {
  return (await apiClient.get<string>('/me/export', { timeout: EXPORT_TIMEOUT_MS })).data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.post('/me/delete');
}
