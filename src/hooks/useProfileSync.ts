import { focusManager } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useSyncExternalStore } from 'react';

import { saveSessionProfile } from '@/lib/storedSession';

import { useIsOnline } from './useIsOnline';
import { useProfile } from './useProfile';
import { useUpdateProfile } from './useUpdateProfile';

// A phone changes time zone while the app is away, so each return to the foreground reads it again.
const subscribeToFocus = (onChange: () => void) => focusManager.subscribe(onChange);
const getTimeZone = () => getCalendars()[0].timeZone;

/** Stores the latest profile for the next launch, and keeps its timeZone equal to the phone's. */
export function useProfileSync(): void {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const timeZone = useSyncExternalStore(subscribeToFocus, getTimeZone);
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    void saveSessionProfile(profile);
  }, [profile]);

  useEffect(() => {
    if (isOnline && timeZone && timeZone !== profile.timeZone) updateProfile({ timeZone });
  }, [isOnline, profile.timeZone, timeZone, updateProfile]);
}
