import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Option } from '@/utils/labels';
import { fontFamilies, MIN_TOUCH_TARGET, radii, spacing, type Theme } from '@/utils/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="control"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.control,
      backgroundColor: colors.controlFill,
    },
    segment: {
      flex: 1,
      justifyContent: 'center',
      minHeight: MIN_TOUCH_TARGET,
      minWidth: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    selectedSegment: { borderColor: colors.onSurfaceVariant, backgroundColor: colors.surface },
    label: { fontFamily: fontFamilies.semiBold },
  });
