import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, MOTION_DURATION_MS, spacing } from '@/utils/theme';

interface DisclosureProps {
  /** What a screen reader says for the header. */
  label: string;
  header: ReactNode;
  /** The space above and below the header, which is part of its touch target. */
  padding?: number;
  children: ReactNode;
}

/** A header that shows and hides `children`. */
export function Disclosure({ label, header, padding = spacing.md, children }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isExpanded ? '180deg' : '0deg', { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.header, { paddingVertical: padding }]}
      >
        {header}
        <Animated.View style={chevronStyle}>
          <Icon name="chevron-down" color="onSurfaceVariant" />
        </Animated.View>
      </Touchable>
      {isExpanded && (
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={[styles.content, { paddingBottom: padding }]}
        >
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  content: { gap: spacing.md },
});
