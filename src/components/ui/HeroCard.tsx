import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { DarkTheme } from '@/contexts/ThemeContext';
import { heroGradient, radii, spacing } from '@/utils/theme';

import { SectorMotif } from './SectorMotif';

interface HeroCardProps extends ViewProps {
  hasMotif?: boolean;
  motifSize?: number;
}

/** The violet card, at most one a screen. Its content takes the dark theme's colours. */
export function HeroCard({
  hasMotif = true,
  motifSize = 180,
  style,
  children,
  ...viewProps
}: HeroCardProps) {
  return (
    <LinearGradient {...heroGradient} style={[styles.card, style]} {...viewProps}>
      {hasMotif && <SectorMotif size={motifSize} />}
      <DarkTheme>{children}</DarkTheme>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
