import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { heroGradient } from '@/utils/theme';

/** The mark, for a dark ground: a circle, two sector lines and an implement in flight. */
export function Logo({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();
  const line = { stroke: colors.onHero, strokeWidth: 4, strokeLinecap: 'round' } as const;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill="none" aria-hidden>
      <Circle cx={17} cy={47} r={9} {...line} />
      <Path d="M21.2 39 36.9 8.9M25 42.8 55.1 27.1" {...line} />
      <Circle cx={49} cy={15} r={5.5} fill={colors.actionFill} />
    </Svg>
  );
}

/** The mark on the hero gradient, as in the app icon. */
export function LogoTile({ size = 112 }: { size?: number }) {
  return (
    <LinearGradient
      {...heroGradient}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Logo size={size * 0.62} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
