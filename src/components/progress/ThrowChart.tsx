import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Touchable } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { computeChartLayout } from '@/lib/progress/chartLayout';
import { isDenseSeries, type ChartPoint } from '@/lib/progress/chartPoint';
import { formatDayAndTime } from '@/utils/dates';
import { radii, spacing, type Theme } from '@/utils/theme';

import { CHART_HEIGHT, ChartDrawing, getPlotRect } from './ChartDrawing';
import { PointTargets } from './PointTargets';

interface ThrowChartProps {
  valueName: string;
  /** In date order. */
  points: ChartPoint[];
  /** Explains the diamonds. */
  markLegend: string;
}

/** One point for each throw. The selected throw, at first the latest, opens from the row below. */
export function ThrowChart({ valueName, points, markLegend }: ThrowChartProps) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const [{ width }, onLayout] = useLayoutSize();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = points.find((point) => point.analysisId === selectedId) ?? points.at(-1);
  if (!selected) return null;

  const { analysisId } = selected;
  const selectedIndex = points.indexOf(selected);
  const selectPoint = (index: number) => setSelectedId(points[index]?.analysisId ?? analysisId);
  const layout = computeChartLayout(
    points.map((point) => point.value),
    getPlotRect(width),
  );
  const summary = `${selected.valueText} · ${formatDayAndTime(selected.thrownAt)}`;

  return (
    <View style={styles.container}>
      <View onLayout={onLayout} style={styles.chart}>
        <ChartDrawing points={points} layout={layout} selectedIndex={selectedIndex} width={width} />
        <PointTargets
          valueName={valueName}
          points={points}
          positions={layout.positions}
          width={width}
          selectedIndex={selectedIndex}
          onSelect={selectPoint}
        />
      </View>
      <View style={styles.selection}>
        <IconButton
          icon="chevron-back"
          label="Earlier throw"
          disabled={selectedIndex === 0}
          onPress={() => selectPoint(selectedIndex - 1)}
        />
        <Touchable
          aria-label={['Open throw', summary, selected.mark].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('Result', { analysisId })}
          style={styles.summary}
        >
          <AppText variant="detailStrong" align="center">
            {summary}
          </AppText>
          {!!selected.mark && (
            <AppText variant="detail" color="onSurfaceVariant" align="center">
              {selected.mark}
            </AppText>
          )}
          <AppText variant="detailStrong" color="actionText" align="center">
            Open throw
          </AppText>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Later throw"
          disabled={selectedIndex === points.length - 1}
          onPress={() => selectPoint(selectedIndex + 1)}
        />
      </View>
      {isDenseSeries(points) && (
        <View style={styles.legend}>
          <View style={styles.lineSymbol} />
          <AppText variant="detail" color="onSurfaceVariant" style={styles.legendText}>
            Moving average. Each dot is a throw.
          </AppText>
        </View>
      )}
      {points.some((point) => point.mark) && (
        <View style={styles.legend}>
          <View style={styles.diamondSymbol} />
          <AppText variant="detail" color="onSurfaceVariant" style={styles.legendText}>
            {markLegend}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    chart: { height: CHART_HEIGHT, overflow: 'hidden' },
    selection: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.divider,
    },
    summary: { flex: 1, paddingVertical: 6 },
    legend: { flexDirection: 'row', gap: spacing.sm },
    legendText: { flex: 1 },
    lineSymbol: { width: 13, height: 3, marginTop: spacing.sm, backgroundColor: colors.actionFill },
    diamondSymbol: {
      width: 9,
      height: 9,
      marginTop: 5,
      marginHorizontal: spacing.xxs,
      transform: [{ rotate: '45deg' }],
      backgroundColor: colors.statusInfo,
    },
  });
