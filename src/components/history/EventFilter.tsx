import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui';
import type { ThrowEvent } from '@/lib/api/types';
import { getCentre } from '@/utils/geometry';
import { createOptions, EVENT_LABELS } from '@/utils/labels';
import { spacing } from '@/utils/theme';

interface EventFilterProps {
  /** Undefined selects "All". */
  value: ThrowEvent | undefined;
  onChange: (event: ThrowEvent) => void;
  /** Adds the "All" chip. */
  onSelectAll?: () => void;
}

/** One line of chips that scrolls through the screen's margins, to keep the selected one in view. */
export function EventFilter({ value, onChange, onSelectAll }: EventFilterProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [centreXByEvent, setCentreXByEvent] = useState<Partial<Record<ThrowEvent, number>>>({});
  const selectedCentreX = (value && centreXByEvent[value]) ?? 0;
  const scrollX = Math.max(0, selectedCentreX - width / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label="Event"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {onSelectAll && (
        <Chip role="radio" label="All" isSelected={!value} onPress={() => onSelectAll()} />
      )}
      {createOptions(EVENT_LABELS).map(({ value: event, label }) => (
        <Chip
          key={event}
          role="radio"
          label={label}
          isSelected={event === value}
          onPress={() => onChange(event)}
          onLayout={({ nativeEvent: { layout } }) =>
            setCentreXByEvent((current) => ({ ...current, [event]: getCentre(layout).x }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
