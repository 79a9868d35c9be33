import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCentre, type Rect } from '@/utils/geometry';

/** A zoomed frame laid out at its full size could exceed the largest texture of a phone's GPU. */
const LAYOUT_SIZE = 400;

/** Zooms and pans a whole video frame to `frameRect`. Its child must stretch to fill it. */
export function FrameLayer({ frameRect, children }: PropsWithChildren<{ frameRect: Rect }>) {
  const centre = getCentre(frameRect);
  const transform = [
    { translateX: centre.x - LAYOUT_SIZE / 2 },
    { translateY: centre.y - LAYOUT_SIZE / 2 },
    { scaleX: frameRect.width / LAYOUT_SIZE },
    { scaleY: frameRect.height / LAYOUT_SIZE },
  ];
  return (
    <View aria-hidden style={[styles.layer, { transform }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: LAYOUT_SIZE,
    height: LAYOUT_SIZE,
    pointerEvents: 'none',
  },
});
