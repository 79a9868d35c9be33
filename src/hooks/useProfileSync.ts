import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { saveSessionProfile } from '@/lib/storedSession';

import { useForegroundValue } from './useForegroundValue';
import { useIsOnline } from './useIsOnline';
import { useProfile } from './useProfile';
import { useUpdateProfile } from './useUpdateProfile';

/** Stores the latest profile for the next launch, and keeps its timeZone equal to the phone's. */
export function useProfileSync(): void {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const timeZone = useForegroundValue(() => getCalendars()[0].timeZone);
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    void saveSessionProfile(profile);
  }, [profile]);

  useEffect(() => {
    if (isOnline && timeZone && timeZone !== profile.timeZone) updateProfile({ timeZone });
  }, [isOnline, profile.timeZone, timeZone, updateProfile]);
}
