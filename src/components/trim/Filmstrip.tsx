import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClipThumbnailUri } from '@/hooks/useClipThumbnailUri';
import type { RotationDeg, StoredClip } from '@/lib/clips/types';

export const FILMSTRIP_HEIGHT = 60;
const FRAME_COUNT = 7;

interface FilmstripProps {
  clip: StoredClip;
  rotationDeg: RotationDeg;
}

export const Filmstrip = memo(function Filmstrip(props: FilmstripProps) {
  return (
    <View aria-hidden style={styles.filmstrip}>
      {Array.from({ length: FRAME_COUNT }, (_, index) => (
        <FilmstripFrame key={index} index={index} {...props} />
      ))}
    </View>
  );
});

function FilmstripFrame({ clip, rotationDeg, index }: FilmstripProps & { index: number }) {
  const segmentSec = clip.durationSec / FRAME_COUNT;
  const trimRange = { startSec: index * segmentSec, endSec: (index + 1) * segmentSec };
  const uri = useClipThumbnailUri({ clip, trimRange });
  return (
    <View style={styles.frame}>
      <Image
        source={uri}
        style={[styles.image, { transform: [{ rotate: `${rotationDeg}deg` }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filmstrip: { flexDirection: 'row', height: FILMSTRIP_HEIGHT, pointerEvents: 'none' },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A square covers the frame at every rotation.
  image: { width: '100%', minWidth: FILMSTRIP_HEIGHT, aspectRatio: 1 },
});
