import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_TARGET, radii, type ColorToken } from '@/utils/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  plain: { fill: 'transparent', icon: 'onSurface' },
  filled: { fill: 'controlFill', icon: 'onSurface' },
  tinted: { fill: 'actionTint', icon: 'actionText' },
  overlay: { fill: 'overlayFill', icon: 'onOverlay' },
} as const satisfies Record<string, Record<'fill' | 'icon', ColorToken>>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** Makes the button a switch that is on or off. */
  isSelected?: boolean;
  /** The diameter of the button. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isSelected,
  size = MIN_TOUCH_TARGET,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const variantColors = VARIANT_COLORS[isSelected ? 'tinted' : variant];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[variantColors.fill] },
        isSelected && { borderWidth: 1, borderColor: colors.actionText },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={size / 2} color={variantColors.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
