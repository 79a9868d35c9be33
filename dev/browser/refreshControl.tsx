import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

import { spacing } from '@/utils/theme';

const MIN_DRAG_DISTANCE_PX = 100;

/** Refreshes after a downward drag. react-native-web passes the scroll view in as `children`. */
export function BrowserRefreshControl({
  refreshing,
  tintColor,
  onRefresh,
  children,
}: RefreshControlProps) {
  const dragStartY = useRef(Infinity);
  return (
    <View
      style={styles.container}
      onPointerDown={({ nativeEvent }) => (dragStartY.current = nativeEvent.pageY)}
      onPointerUp={({ nativeEvent }) => {
        if (nativeEvent.pageY - dragStartY.current > MIN_DRAG_DISTANCE_PX) onRefresh?.();
      }}
    >
      {refreshing && (
        <ActivityIndicator aria-label="Refreshing" color={tintColor} style={styles.indicator} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, userSelect: 'none' },
  indicator: { padding: spacing.lg },
});
