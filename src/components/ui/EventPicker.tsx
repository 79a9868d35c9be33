import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { ThrowEvent } from '@/lib/api/types';
import { createOptions, EVENT_LABELS } from '@/utils/labels';
import { radii, spacing, type Theme } from '@/utils/theme';

import { AppText } from './AppText';
import { EventGlyph } from './EventGlyph';
import { Touchable } from './Touchable';

interface EventPickerProps {
  value: ThrowEvent;
  onChange: (event: ThrowEvent) => void;
}

export function EventPicker({ value, onChange }: EventPickerProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label="Event" style={styles.row}>
      {createOptions(EVENT_LABELS).map(({ value: event, label }) => {
        const isSelected = event === value;
        const color = isSelected ? 'actionText' : 'onSurface';
        return (
          <Touchable
            key={event}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(event)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <EventGlyph event={event} color={color} />
            <AppText variant="detailStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selectedTile: { borderColor: colors.actionText, backgroundColor: colors.actionTint },
  });
