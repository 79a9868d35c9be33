import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/utils/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon. Screen readers skip it, so its control or neighbour carries the label. */
export function Icon({ name, size = 20, color = 'onSurface', style }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
