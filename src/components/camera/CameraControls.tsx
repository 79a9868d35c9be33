import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { RecorderPhase } from '@/hooks/useThrowRecorder';
import { radii, spacing, type Theme } from '@/utils/theme';

import { ShutterButton } from './ShutterButton';

const TIMER_STEP_SEC = 5;
const MAX_TIMER_SEC = 15;
const TIMER_BUTTON_SIZE = 56;

interface CameraControlsProps {
  phaseName: RecorderPhase['name'];
  isCameraReady: boolean;
  onStart: (delaySec: number) => void;
  onStop: () => void;
}

/** The shutter and the self-timer. */
export function CameraControls({ phaseName, isCameraReady, onStart, onStop }: CameraControlsProps) {
  const styles = useThemedStyles(createStyles);
  const isLandscape = useIsLandscape();
  const [delaySec, setDelaySec] = useState(0);
  const isIdle = phaseName === 'idle';

  return (
    <View style={[styles.controls, !isLandscape && styles.portraitControls]}>
      <View style={styles.side} />
      <ShutterButton
        phaseName={phaseName}
        disabled={isIdle && !isCameraReady}
        onPress={isIdle ? () => onStart(delaySec) : onStop}
      />
      <View style={styles.side}>
        {isIdle && (
          <Touchable
            aria-label={`Self-timer: ${delaySec ? `${delaySec} seconds` : 'off'}`}
            onPress={() => setDelaySec(delaySec < MAX_TIMER_SEC ? delaySec + TIMER_STEP_SEC : 0)}
            style={styles.timerButton}
          >
            <Icon name="timer" size={22} color={delaySec ? 'actionFill' : 'onOverlay'} />
            <AppText variant="caption" color="onOverlay">
              {delaySec ? `${delaySec} s` : 'Off'}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    controls: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl },
    portraitControls: { flexDirection: 'row', paddingVertical: spacing.sm },
    side: { width: TIMER_BUTTON_SIZE, height: TIMER_BUTTON_SIZE },
    timerButton: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.overlayFill,
    },
  });
