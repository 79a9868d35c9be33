import { apiClient, formatBearerHeader } from './client';
import type { CodeRequest, CodeVerification, Session } from './types';

export async function requestCode(request: CodeRequest): Promise<void> {
  await apiClient.post('/auth/code', request);
}

export async function verifyCode(verification: CodeVerification): Promise<Session> {
  return (await apiClient.post<Session>('/auth/verify', verification)).data;
}

export async function revokeToken(token: string): Promise<void> {
  await apiClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: formatBearerHeader(token) },
  });
}
