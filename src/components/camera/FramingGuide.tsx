import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { radii, spacing, type Theme } from '@/utils/theme';

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

interface FramingGuideProps {
  hasHints: boolean;
  /** Drawn in the centre. */
  children?: ReactNode;
}

/** Corner marks around the area that the thrower should stay inside. */
export function FramingGuide({ hasHints, children }: FramingGuideProps) {
  const styles = useThemedStyles(createStyles);
  const isLandscape = useIsLandscape();
  const hintStyle = isLandscape && styles.landscapeHint;
  return (
    <View style={styles.guide}>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[styles.corner, position, { transform: [{ rotate: `${90 * index}deg` }] }]}
        />
      ))}
      {hasHints && (
        <Pill tone="overlay" icon="arrow-down" label="Raised hand below here" style={hintStyle} />
      )}
      <View style={styles.centre}>{children}</View>
      {hasHints && (
        <Pill tone="overlay" icon="arrow-up" label="Feet above here" style={hintStyle} />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    guide: { flex: 1, alignItems: 'center', marginHorizontal: spacing.xs, overflow: 'hidden' },
    centre: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    // The controls take the right of a landscape screen.
    landscapeHint: { alignSelf: 'flex-start', marginLeft: 40 },
    corner: {
      position: 'absolute',
      width: 32,
      height: 32,
      borderTopWidth: 3,
      borderLeftWidth: 3,
      borderTopLeftRadius: radii.card,
      borderColor: colors.onOverlay,
    },
  });
