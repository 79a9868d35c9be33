import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { Measurement } from '@/lib/api/types';
import { computeBadgePosition } from '@/lib/playback/badgePosition';
import { projectPoint } from '@/lib/playback/framing';
import type { Pose } from '@/lib/playback/pose';
import { getHighlight, getSkeletonLines } from '@/lib/playback/skeleton';
import type { Rect, Size } from '@/utils/geometry';
import { createAnglePath, createCirclesPath, createLinePath } from '@/utils/svgPath';

import { ValueBadge } from './ValueBadge';

const ANGLE_RADIUS = 16;

interface PoseDrawingProps {
  pose: Pose;
  /** The measurement whose joints and value are highlighted. */
  evidence?: Measurement;
  frameRect: Rect;
  viewport: Size;
}

export function PoseDrawing({ pose, evidence, frameRect, viewport }: PoseDrawingProps) {
  const { colors } = useTheme();
  const projectedPose: Pose = new Map(
    [...pose].map(([joint, point]) => [joint, projectPoint(point, frameRect)]),
  );
  const jointPoints = [...projectedPose.values()];
  const skeletonLines = getSkeletonLines(projectedPose);
  const bonesPath = skeletonLines.map(createLinePath).join('');
  const highlight = evidence && getHighlight(projectedPose, evidence);

  return (
    <View style={styles.container}>
      <Svg width={viewport.width} height={viewport.height} aria-hidden>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={bonesPath} stroke={colors.poseOutline} strokeWidth={3.5} />
          <Path testID="pose-bones" d={bonesPath} stroke={colors.poseLine} strokeWidth={1.75} />
          {highlight && (
            <G stroke={colors.actionFill}>
              {highlight.angle && (
                <Path
                  d={createAnglePath(...highlight.angle, ANGLE_RADIUS)}
                  fill={colors.actionFill}
                  fillOpacity={0.3}
                  strokeWidth={1.5}
                />
              )}
              <Path d={highlight.lines.map(createLinePath).join('')} strokeWidth={3.5} />
              <Path d={createCirclesPath(highlight.points, 4)} strokeWidth={3.5} />
            </G>
          )}
          <Path d={createCirclesPath(jointPoints, 2.75)} fill={colors.poseLine} />
        </G>
      </Svg>
      {evidence && highlight && highlight.points.length > 0 && (
        <ValueBadge
          measurement={evidence}
          position={computeBadgePosition(highlight, skeletonLines, viewport)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
