import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CIRCLE_SECTOR_ANGLE_DEG } from '@/constants/filming';
import { useTheme } from '@/contexts/ThemeContext';

const DIRECTION_DEG = 45;
const LEFT_LINE_DEG = DIRECTION_DEG + CIRCLE_SECTOR_ANGLE_DEG / 2;
const RIGHT_LINE_DEG = DIRECTION_DEG - CIRCLE_SECTOR_ANGLE_DEG / 2;

const VIEW_BOX_SIZE = 100;
const CIRCLE = { x: 10, y: 90, radius: 8 };
const ARC_RADII = [40, 66, 92];
const LINE_LENGTH = 130;

function formatPoint(radius: number, angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  return `${CIRCLE.x + radius * Math.cos(angleRad)} ${CIRCLE.y - radius * Math.sin(angleRad)}`;
}

const SECTOR_PATH = [
  ...[LEFT_LINE_DEG, RIGHT_LINE_DEG].map(
    (angleDeg) => `M${formatPoint(CIRCLE.radius, angleDeg)} L${formatPoint(LINE_LENGTH, angleDeg)}`,
  ),
  ...ARC_RADII.map(
    (radius) =>
      `M${formatPoint(radius, LEFT_LINE_DEG)} A${radius} ${radius} 0 0 1 ${formatPoint(radius, RIGHT_LINE_DEG)}`,
  ),
].join(' ');

interface SectorMotifProps {
  size: number;
  strokeWidth?: number;
}

/** The throwing circle and sector from above, drawn in its parent's top right corner. */
export function SectorMotif({ size, strokeWidth = 1 }: SectorMotifProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.motif} aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        fill="none"
        stroke={colors.heroLine}
        strokeWidth={(strokeWidth * VIEW_BOX_SIZE) / size}
      >
        <Circle cx={CIRCLE.x} cy={CIRCLE.y} r={CIRCLE.radius} />
        <Path d={SECTOR_PATH} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  motif: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
