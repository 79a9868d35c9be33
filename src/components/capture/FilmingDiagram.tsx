import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import {
  CIRCLE_SECTOR_ANGLE_DEG,
  FILMING_ADVICE,
  JAVELIN_SECTOR_ANGLE_DEG,
} from '@/constants/filming';
import { useTheme } from '@/contexts/ThemeContext';
import type { Handedness, ThrowEvent } from '@/lib/api/types';
import { fontFamilies } from '@/utils/theme';

// The view is from above. The origin is the sector's vertex, and the throw goes along +x.
const WIDTH = 310;
const HEIGHT = 140;
const CIRCLE_RADIUS = 15;
const RUNWAY_ARC_RADIUS = 48;
const PHONE_OFFSET = 70;
/** The space on the side of the origin that is away from the phone. */
const FAR_SIDE_MARGIN = 58;

const CIRCLE_LAYOUT = {
  originX: 84,
  sectorAngleDeg: CIRCLE_SECTOR_ANGLE_DEG,
  innerRadius: CIRCLE_RADIUS,
  outerRadius: 178,
  phoneX: 0,
  viewHalfWidth: 26,
};
const RUNWAY_LAYOUT = {
  originX: 98,
  sectorAngleDeg: JAVELIN_SECTOR_ANGLE_DEG,
  innerRadius: RUNWAY_ARC_RADIUS,
  outerRadius: 200,
  phoneX: 10,
  viewHalfWidth: 42,
};

const CAGE_PATH = 'M36 -24L18 -29H0A29 29 0 0 0 0 29H18L36 24';

function getArcEnd(radius: number, angleDeg: number): { x: number; y: number } {
  const halfAngleRad = (angleDeg * Math.PI) / 360;
  return { x: radius * Math.cos(halfAngleRad), y: radius * Math.sin(halfAngleRad) };
}

function createArcPath(radius: number, angleDeg: number): string {
  const { x, y } = getArcEnd(radius, angleDeg);
  return `${x} ${-y}A${radius} ${radius} 0 0 1 ${x} ${y}`;
}

interface FilmingDiagramProps {
  event: ThrowEvent;
  handedness: Handedness;
}

/** Shows where the phone goes: side-on, on the side of the throwing arm. */
export function FilmingDiagram({ event, handedness }: FilmingDiagramProps) {
  const { colors } = useTheme();
  const { originX, sectorAngleDeg, innerRadius, outerRadius, phoneX, viewHalfWidth } =
    event === 'javelin' ? RUNWAY_LAYOUT : CIRCLE_LAYOUT;
  const phoneY = handedness === 'right' ? PHONE_OFFSET : -PHONE_OFFSET;
  const topY = handedness === 'right' ? -FAR_SIDE_MARGIN : FAR_SIDE_MARGIN - HEIGHT;
  const inner = getArcEnd(innerRadius, sectorAngleDeg);
  const outer = getArcEnd(outerRadius, sectorAngleDeg);
  const { caption, position } = FILMING_ADVICE[event];

  return (
    <View
      accessible
      role="img"
      aria-label={`Put the phone on the thrower's ${handedness}. ${position}.`}
      style={styles.diagram}
    >
      <Svg width="100%" height="100%" viewBox={`${-originX} ${topY} ${WIDTH} ${HEIGHT}`}>
        <Path
          d={`M${createArcPath(outerRadius, sectorAngleDeg)}L${inner.x} ${inner.y}V${-inner.y}Z`}
          fill={colors.controlFill}
        />
        <Path
          d={`M${phoneX} ${phoneY}L${phoneX - viewHalfWidth} 0H${phoneX + viewHalfWidth}Z`}
          fill={colors.actionFill}
          opacity={0.2}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={`M${inner.x} ${inner.y}L${outer.x} ${outer.y}M${inner.x} ${-inner.y}L${outer.x} ${-outer.y}`}
            stroke={colors.onSurfaceVariant}
          />
          <Path d="M78 0H146m-8 -5l8 5l-8 5" stroke={colors.statusInfo} strokeWidth={2} />
          <G stroke={colors.onSurface} strokeWidth={2}>
            {event === 'javelin' ? (
              <Path d={`M-88 ${-inner.y}L${createArcPath(innerRadius, sectorAngleDeg)}H-88`} />
            ) : (
              <Circle r={CIRCLE_RADIUS} />
            )}
            {event === 'shot' && (
              <Path d={`M${createArcPath(CIRCLE_RADIUS + 3, 64)}`} strokeWidth={4} />
            )}
          </G>
          {(event === 'discus' || event === 'hammer') && (
            <Path
              d={CAGE_PATH}
              stroke={colors.onSurfaceVariant}
              strokeWidth={2}
              strokeDasharray={[0.5, 5]}
            />
          )}
        </G>
        <Rect
          testID="diagram-phone"
          x={phoneX - 12}
          y={phoneY - 7}
          width={24}
          height={14}
          rx={4}
          fill={colors.actionFill}
        />
        <Circle cx={phoneX} cy={phoneY} r={3} fill={colors.onAction} />
        <Text
          x={phoneX + 20}
          y={phoneY + 4}
          fill={colors.onSurfaceVariant}
          fontFamily={fontFamilies.medium}
          fontSize={13}
        >
          {caption}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: 'center', width: '100%', maxWidth: WIDTH, aspectRatio: WIDTH / HEIGHT },
});
