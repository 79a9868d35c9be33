import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/ui';
import { findNearestIndex } from '@/lib/progress/chartLayout';
import { isDenseSeries, type ChartPoint } from '@/lib/progress/chartPoint';
import { formatDayAndTime } from '@/utils/dates';
import type { Point } from '@/utils/geometry';

interface PointTargetsProps {
  /** The name of the values, such as "Score". */
  valueName: string;
  points: ChartPoint[];
  positions: Point[];
  width: number;
  selectedIndex: number;
  onSelect: (pointIndex: number) => void;
}

/**
 * The touch and screen reader layer of a chart. Each point of a sparse series has a button. A dense
 * series has one slider, so that the number of views does not grow with the number of throws.
 */
export function PointTargets({
  valueName,
  points,
  positions,
  width,
  selectedIndex,
  onSelect,
}: PointTargetsProps) {
  function describePoint(index: number): string | undefined {
    const point = points[index];
    return (
      point &&
      `${valueName} ${point.valueText}, ${formatDayAndTime(point.thrownAt)}, throw ${index + 1} of ${points.length}`
    );
  }

  if (isDenseSeries(points)) {
    const tapGesture = Gesture.Tap()
      .withTestId(`tap-${valueName}`)
      .runOnJS(true)
      .onEnd((touch) => onSelect(findNearestIndex(positions, touch)));
    return (
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          // role="slider" gives no adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={`${valueName} chart`}
          aria-valuetext={describePoint(selectedIndex)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onSelect(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    );
  }

  return positions.map(({ x }, index) => {
    const previous = positions[index - 1];
    const next = positions[index + 1];
    const left = previous ? (previous.x + x) / 2 : 0;
    const right = next ? (x + next.x) / 2 : width;
    return (
      <Touchable
        key={points[index]?.analysisId}
        aria-label={describePoint(index)}
        onPress={() => onSelect(index)}
        style={[styles.column, { left, width: right - left }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
});
