import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Button, HeroCard } from '@/components/ui';
import { useGalleryImport } from '@/hooks/useGalleryImport';
import { useOpenCamera } from '@/hooks/useOpenCamera';
import { INPUT_LIMITS } from '@/lib/api/limits';
import { spacing } from '@/utils/theme';

import { PermissionDialog } from './PermissionDialog';

export function CaptureHero({ isFirstUse }: { isFirstUse: boolean }) {
  const { cameraGate, openCamera } = useOpenCamera();
  const { galleryGate, chooseVideo, isImporting, hasFailed } = useGalleryImport();
  const { minimum, maximum } = INPUT_LIMITS.clipDurationSec;
  return (
    <>
      <HeroCard style={styles.card}>
        <View style={styles.text}>
          <AppText role="heading" variant="heading" color="onHero">
            Ready for your{'\n'}
            {isFirstUse ? 'first' : 'next'} throw?
          </AppText>
          <AppText variant="detail" color="onHeroVariant">
            One throw, {minimum} to {maximum} seconds.
          </AppText>
        </View>
        <Button label="Record throw" icon="videocam" onPress={openCamera} />
        <Button
          label={isImporting ? 'Importing your clip…' : 'Choose from gallery'}
          icon="images"
          variant="onHero"
          isLoading={isImporting}
          onPress={chooseVideo}
        />
      </HeroCard>
      {hasFailed && (
        <Banner
          tone="error"
          title="That clip couldn't be imported"
          message="Check that your phone has free space. A clip in the cloud also needs signal."
        />
      )}
      <PermissionDialog gate={cameraGate} />
      <PermissionDialog gate={galleryGate} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl },
  text: { gap: spacing.sm, marginBottom: spacing.xs },
});
