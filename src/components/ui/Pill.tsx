import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing, tones, type ColorToken, type Tone } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorToken;
  tone?: Tone;
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
}

/** A short status that cannot be pressed. */
export function Pill({
  label,
  icon,
  iconColor,
  tone = 'neutral',
  size = 'small',
  style,
}: PillProps) {
  const { colors } = useTheme();
  const textColor = tone === 'neutral' && size === 'large' ? 'onSurface' : tones[tone].text;
  return (
    <View style={[styles.pill, styles[size], { backgroundColor: colors[tones[tone].fill] }, style]}>
      {icon && <Icon name={icon} size={14} color={iconColor ?? textColor} />}
      <AppText
        variant={size === 'large' ? 'control' : 'detailStrong'}
        color={textColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: radii.pill },
  small: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  large: { minHeight: 38, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
