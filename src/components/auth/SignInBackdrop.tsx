import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SectorMotif } from '@/components/ui';
import { clamp } from '@/utils/geometry';
import { backdropGradient } from '@/utils/theme';

/** The motif takes the space above the title, a notice and the form, which need this height. */
const CONTENT_HEIGHT = 560;
const MOTIF_SIZE = { minimum: 100, maximum: 330 };

export function SignInBackdrop() {
  const { height } = useWindowDimensions();
  const motifSize = clamp(height - CONTENT_HEIGHT, MOTIF_SIZE.minimum, MOTIF_SIZE.maximum);
  return (
    <LinearGradient {...backdropGradient} style={StyleSheet.absoluteFill}>
      <SectorMotif size={motifSize} strokeWidth={2} />
    </LinearGradient>
  );
}
