/**
 * A session is a token in the secure store and a profile in AsyncStorage. A token without a
 * profile is orphaned: its user signed out, or an earlier install left it in the iOS keychain.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/lib/api/ApiError';
import { revokeToken } from '@/lib/api/auth';
import type { Profile, Session } from '@/lib/api/types';
import type { TokenStorage } from '@/services/types';

const PROFILE_STORAGE_KEY = 'session:profile';

export async function loadSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const [token, profileJson] = await Promise.all([
    tokenStorage.readToken(),
    AsyncStorage.getItem(PROFILE_STORAGE_KEY),
  ]);
  return token && profileJson ? { token, profile: JSON.parse(profileJson) as Profile } : null;
}

/** In this order, an interrupted save never pairs the profile with another account's token. */
export async function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await tokenStorage.deleteToken();
  await saveSessionProfile(session.profile);
  await tokenStorage.saveToken(session.token);
}

export async function saveSessionProfile(profile: Profile): Promise<void> {
  await AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(profile));
}

export async function deleteSessionProfile(): Promise<void> {
  await AsyncStorage.removeItem(PROFILE_STORAGE_KEY);
}

/** Revokes and deletes an orphaned token. After a transient error it stays for the next call. */
export async function revokeOrphanedToken(tokenStorage: TokenStorage): Promise<void> {
  // A token that the secure store cannot decrypt must not block the sign-in that replaces it.
  const token = await tokenStorage.readToken().catch(() => null);
  if (!token || (await AsyncStorage.getItem(PROFILE_STORAGE_KEY))) return;
  try {
    await revokeToken(token);
  } catch (error) {
    if (error instanceof ApiError && error.isTransient) return;
  }
  // A sign-in can replace the token during the request.
  if ((await tokenStorage.readToken()) === token) await tokenStorage.deleteToken();
}
