import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MAX_FONT_SCALE, typography, type ColorToken, type TextVariant } from '@/utils/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
