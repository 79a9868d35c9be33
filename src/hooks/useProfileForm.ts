import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { profileFormSchema, type ProfileFormValues } from '@/lib/forms/accountForms';

import { useProfile } from './useProfile';

export function useProfileForm() {
  const { displayName, defaultEvent, handedness, units } = useProfile();
  return useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: displayName ?? '', defaultEvent, handedness, units },
  });
}
