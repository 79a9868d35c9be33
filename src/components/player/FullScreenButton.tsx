import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui';
import { spacing } from '@/utils/theme';

interface FullScreenButtonProps {
  isFullScreen: boolean;
  onPress: () => void;
}

/** Lies in a bottom corner, because the throwing hand reaches into the top ones. */
export function FullScreenButton({ isFullScreen, onPress }: FullScreenButtonProps) {
  return (
    <IconButton
      icon={isFullScreen ? 'contract' : 'expand'}
      label={isFullScreen ? 'Exit full screen' : 'Full screen'}
      variant="overlay"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
