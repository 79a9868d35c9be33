import { StyleSheet } from 'react-native';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button, DiscardDialog, ErrorBanner, Screen, StackHeader } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import type { RootStackScreenProps } from '@/navigation/types';
import { spacing } from '@/utils/theme';

export function EditProfileScreen({ navigation }: RootStackScreenProps<'EditProfile'>) {
  const showToast = useToast();
  const { control, handleSubmit, formState } = useProfileForm();
  const discardGuard = useDiscardGuard(formState.isDirty);
  const update = useUpdateProfile();

  function handleSaved() {
    showToast('Profile saved');
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  const saveProfile = handleSubmit((values) => update.mutate(values, { onSuccess: handleSaved }));

  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button label="Save" isLoading={update.isPending} onPress={saveProfile} />
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Edit profile" />}
      footer={footer}
      contentStyle={styles.content}
    >
      <ProfileFields control={control} />
      <DiscardDialog {...discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
