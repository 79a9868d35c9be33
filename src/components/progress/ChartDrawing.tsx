import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { computeMovingAverage, type ChartLayout } from '@/lib/progress/chartLayout';
import { isDenseSeries, type ChartPoint } from '@/lib/progress/chartPoint';
import { createDateLabels } from '@/lib/progress/dateAxis';
import type { Rect } from '@/utils/geometry';
import { createCirclesPath, createDiamondsPath, createLinePath } from '@/utils/svgPath';
import { typography } from '@/utils/theme';

export const CHART_HEIGHT = 164;

const INSETS = { left: 36, right: 10, top: 10, bottom: 26 };
const GRID_OVERHANG = 8;

export function getPlotRect(chartWidth: number): Rect {
  return {
    x: INSETS.left,
    y: INSETS.top,
    width: chartWidth - INSETS.left - INSETS.right,
    height: CHART_HEIGHT - INSETS.top - INSETS.bottom,
  };
}

interface ChartDrawingProps {
  points: ChartPoint[];
  layout: ChartLayout;
  selectedIndex: number;
  width: number;
}

export function ChartDrawing({ points, layout, selectedIndex, width }: ChartDrawingProps) {
  const { colors } = useTheme();
  const { positions } = layout;
  const isDense = isDenseSeries(points);
  const plainPositions = positions.filter((_, index) => !points[index]?.mark);
  const markedPositions = positions.filter((_, index) => points[index]?.mark);
  const line = isDense ? computeMovingAverage(plainPositions) : positions;
  const baseline = line.map(({ x }) => ({ x, y: CHART_HEIGHT - INSETS.bottom })).reverse();
  const selected = positions[selectedIndex];

  return (
    <Svg width={width} height={CHART_HEIGHT} aria-hidden>
      <ChartAxes points={points} layout={layout} width={width} />
      <Path d={createLinePath([...line, ...baseline])} fill={colors.actionTint} />
      {isDense && (
        <Path
          d={createCirclesPath(plainPositions, 1.5)}
          fill={colors.onSurfaceVariant}
          opacity={0.45}
        />
      )}
      <Path
        d={createLinePath(line)}
        fill="none"
        stroke={colors.actionFill}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {!isDense && (
        <Path
          d={createCirclesPath(plainPositions, 3.5)}
          fill={colors.surface}
          stroke={colors.actionFill}
          strokeWidth={2}
        />
      )}
      <Path d={createDiamondsPath(markedPositions, isDense ? 3.5 : 7)} fill={colors.statusInfo} />
      {selected && (
        <Circle
          cx={selected.x}
          cy={selected.y}
          r={8.5}
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

function ChartAxes({ points, layout, width }: Omit<ChartDrawingProps, 'selectedIndex'>) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.caption;
  const textProps = { fontFamily, fontSize, fill: colors.onSurfaceVariant };
  const lastIndex = points.length - 1;

  function getTextAnchor(pointIndex: number) {
    if (lastIndex > 0 && pointIndex === 0) return 'start';
    return lastIndex > 0 && pointIndex === lastIndex ? 'end' : 'middle';
  }

  return (
    <G>
      {layout.ticks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={INSETS.left - GRID_OVERHANG} x2={width} y1={y} y2={y} stroke={colors.divider} />
          <Text {...textProps} x={0} y={y + fontSize / 3}>
            {value}
          </Text>
        </G>
      ))}
      {createDateLabels(points.map((point) => point.thrownAt)).map(({ pointIndex, text }) => (
        <Text
          key={pointIndex}
          {...textProps}
          x={layout.positions[pointIndex]?.x}
          y={CHART_HEIGHT - fontSize / 3}
          textAnchor={getTextAnchor(pointIndex)}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}
