import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { createImageSource } from '@/utils/imageSource';

/** Fills the bars beside a portrait clip, or above and below a landscape one. */
export function FrameBackdrop({ imageUrl }: { imageUrl: string }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.videoBackground }]}
    >
      <Image source={createImageSource(imageUrl)} blurRadius={24} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, opacity: 0.45, transform: [{ scale: 1.3 }] },
});
