import { StyleSheet } from 'react-native';

import { Pill, Touchable, type IconName } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/utils/theme';

interface OverlayButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A translucent button that lies on a video frame. */
export function OverlayButton({ label, icon, onPress }: OverlayButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.touchTarget}>
      <Pill tone="overlay" icon={icon} label={label} style={styles.pill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
