import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { useTheme } from '@/contexts/ThemeContext';
import { formatTimecode } from '@/utils/clipFormat';
import { MIN_TOUCH_TARGET, radii } from '@/utils/theme';

export const HANDLE_WIDTH = 16;
/** How far the touch target extends beyond the handle on each side. */
export const HANDLE_TOUCH_MARGIN = (MIN_TOUCH_TARGET - HANDLE_WIDTH) / 2;

const ACCESSIBILITY_STEP_SEC = 0.5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrimHandleProps {
  bound: 'start' | 'end';
  timeSec: number;
  maxSec: number;
  color: string;
  gesture: PanGesture;
  /** Called when a screen reader adjusts the handle. */
  onAdjust: (offsetSec: number) => void;
}

export function TrimHandle({ bound, timeSec, maxSec, color, gesture, onAdjust }: TrimHandleProps) {
  const { colors } = useTheme();
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // role="slider" gives no adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={`Trim ${bound}`}
        // The native accessibility value holds integers only.
        aria-valuemin={0}
        aria-valuemax={Math.round(maxSec)}
        aria-valuenow={Math.round(timeSec)}
        aria-valuetext={formatTimecode(timeSec, 1)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onAdjust(actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC)
        }
        style={styles.touchTarget}
      >
        <View style={[styles.handle, styles[bound], { backgroundColor: color }]}>
          <View style={[styles.grip, { backgroundColor: colors.screenBackground }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: MIN_TOUCH_TARGET, alignItems: 'center' },
  handle: { flex: 1, width: HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  start: { borderTopLeftRadius: radii.sm, borderBottomLeftRadius: radii.sm },
  end: { borderTopRightRadius: radii.sm, borderBottomRightRadius: radii.sm },
  grip: { width: 3, height: 20, borderRadius: radii.pill },
});
