import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import { MIN_TOUCH_TARGET, radii, type Theme } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'actionText' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.touchTarget, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    touchTarget: {
      minHeight: MIN_TOUCH_TARGET,
      minWidth: MIN_TOUCH_TARGET,
      maxWidth: '100%',
      justifyContent: 'center',
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 38,
      paddingHorizontal: 14,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.transparent,
      backgroundColor: colors.controlFill,
    },
    selectedChip: { borderColor: colors.actionText, backgroundColor: colors.actionTint },
    label: { flexShrink: 1 },
  });
