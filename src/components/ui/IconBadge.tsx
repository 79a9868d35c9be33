import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, tones, type Tone } from '@/utils/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon?: IconName;
  tone?: Tone;
  size?: number;
  children?: ReactNode;
}

/** A tinted circle around an icon or a short text. */
export function IconBadge({ icon, tone = 'action', size = 36, children }: IconBadgeProps) {
  const { colors } = useTheme();
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[fill] }]}>
      {icon ? <Icon name={icon} size={size / 2} color={text} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
