import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { KeyFrame, Measurement } from '@/lib/api/types';
import { computeFrameRect, type ClipSize } from '@/lib/playback/framing';
import { getKeyFramePose } from '@/lib/playback/pose';
import type { Size } from '@/utils/geometry';
import { createImageSource } from '@/utils/imageSource';

import { FrameBackdrop } from './FrameBackdrop';
import { FrameLayer } from './FrameLayer';
import { PoseDrawing } from './PoseDrawing';

export interface KeyFrameViewProps {
  keyFrame: KeyFrame;
  clip: ClipSize;
  evidence?: Measurement;
  viewport: Size;
}

/** A still that fills its parent, zoomed to the athlete, with the skeleton on it. */
export function KeyFrameView({ keyFrame, clip, evidence, viewport }: KeyFrameViewProps) {
  const frameRect = computeFrameRect(keyFrame.athleteBox, clip, viewport);
  return (
    <View testID="key-frame" style={StyleSheet.absoluteFill}>
      <FrameBackdrop imageUrl={keyFrame.imageUrl} />
      <FrameLayer frameRect={frameRect}>
        <Image
          source={createImageSource(keyFrame.imageUrl)}
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
      </FrameLayer>
      <PoseDrawing
        pose={getKeyFramePose(keyFrame)}
        evidence={evidence}
        frameRect={frameRect}
        viewport={viewport}
      />
    </View>
  );
}
