import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SectorMotif } from '@/components/ui';
import { backdropGradient } from '@/utils/theme';

const MOTIF_HEIGHT_FRACTION = 0.38;

export function SignInBackdrop() {
  const { height } = useWindowDimensions();
  return (
    <LinearGradient {...backdropGradient} style={StyleSheet.absoluteFill}>
      <SectorMotif size={height * MOTIF_HEIGHT_FRACTION} strokeWidth={2} />
    </LinearGradient>
  );
}
