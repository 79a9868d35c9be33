import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, radii, spacing, type ColorToken } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'actionFill', border: 'transparent', text: 'onAction' },
  secondary: { fill: 'controlFill', border: 'transparent', text: 'onSurface' },
  outline: { fill: 'actionTint', border: 'actionText', text: 'actionText' },
  ghost: { fill: 'transparent', border: 'transparent', text: 'actionText' },
  danger: { fill: 'statusError', border: 'transparent', text: 'surface' },
  onHero: { fill: 'heroControlFill', border: 'transparent', text: 'onHero' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'text', ColorToken>>;

/** A dimmed orange or red fill turns brown, so a disabled button is grey. */
const DISABLED_COLORS = {
  fill: 'controlBorder',
  border: 'transparent',
  text: 'onSurface',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, text } =
    disabled && variant !== 'ghost' ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[text]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={text} />}
      <AppText
        variant={size === 'regular' ? 'button' : 'bodyStrong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.lg },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
