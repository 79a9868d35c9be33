import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Profile, Session } from '@/lib/api/types';
import type { TokenStorage } from '@/services/types';

const PROFILE_STORAGE_KEY = 'session:profile';

export async function loadSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const [token, profileJson] = await Promise.all([
    tokenStorage.readToken(),
    AsyncStorage.getItem(PROFILE_STORAGE_KEY),
  ]);
  if (token && profileJson) return { token, profile: JSON.parse(profileJson) as Profile };
  // The iOS keychain outlives an uninstall, so a token without a profile is an earlier install's.
  if (token) await tokenStorage.deleteToken();
  return null;
}

export async function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await saveSessionProfile(session.profile);
  await tokenStorage.saveToken(session.token);
}

export async function saveSessionProfile(profile: Profile): Promise<void> {
  await AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(profile));
}

export async function deleteSession(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([tokenStorage.deleteToken(), AsyncStorage.removeItem(PROFILE_STORAGE_KEY)]);
}
