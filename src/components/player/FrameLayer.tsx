import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/utils/geometry';

/** Positions a whole video frame in its viewport. A transform pans it without a new layout. */
export function FrameLayer({ frameRect, children }: PropsWithChildren<{ frameRect: Rect }>) {
  const { x, y, width, height } = frameRect;
  const transform = [{ translateX: x }, { translateY: y }];
  return (
    <View aria-hidden style={[styles.layer, { width, height, transform }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
