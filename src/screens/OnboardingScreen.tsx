import { StyleSheet, View } from 'react-native';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { AppText, Button, ErrorBanner, Screen } from '@/components/ui';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useSignOut } from '@/hooks/useSignOut';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { spacing } from '@/utils/theme';

/** Shown until the profile has a display name, so saving one is what leads on to Analyse. */
export function OnboardingScreen() {
  const { control, handleSubmit } = useProfileForm();
  const update = useUpdateProfile();
  const signOut = useSignOut();

  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button
        label="Start analysing"
        isLoading={update.isPending}
        onPress={handleSubmit((values) => update.mutate(values))}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          Set up your profile
        </AppText>
        <AppText color="onSurfaceVariant">You can change any of this later.</AppText>
      </View>
      <ProfileFields control={control} />
      <Button label="Use another e-mail address" variant="ghost" size="compact" onPress={signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginTop: spacing.xxl, marginBottom: spacing.sm },
});
