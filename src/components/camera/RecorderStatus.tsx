import { StyleSheet, View } from 'react-native';

import { AppText, Banner } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { RecorderPhase, RecordingFailure } from '@/hooks/useThrowRecorder';
import { INPUT_LIMITS } from '@/lib/api/limits';
import { radii, type Theme } from '@/utils/theme';

const FAILURE_WORDING: Record<RecordingFailure, { title: string; message: string }> = {
  interrupted: {
    title: 'Recording interrupted',
    message: 'The camera stopped before the clip was saved. Record the throw again.',
  },
  tooShort: {
    title: 'That was too short',
    message: `Film for at least ${INPUT_LIMITS.clipDurationSec.minimum} seconds, from the start of the throw to the finish.`,
  },
  notSaved: {
    title: "The clip couldn't be saved",
    message: 'Free up some space on your phone, then record again.',
  },
};

/** The countdown, or why the last recording failed. */
export function RecorderStatus({ phase }: { phase: RecorderPhase }) {
  const styles = useThemedStyles(createStyles);
  if (phase.name === 'countdown') {
    return (
      <View
        accessible
        role="timer"
        aria-label={`Recording starts in ${phase.remainingSec}`}
        style={styles.countdown}
      >
        <AppText variant="display" color="onOverlay" allowFontScaling={false} style={styles.digits}>
          {phase.remainingSec}
        </AppText>
      </View>
    );
  }
  if (phase.name === 'idle' && phase.failure) {
    return <Banner tone="error" {...FAILURE_WORDING[phase.failure]} style={styles.banner} />;
  }
  return null;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    countdown: {
      width: 160,
      height: 160,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.overlayFill,
    },
    digits: { fontSize: 104, lineHeight: 120, marginTop: -6 },
    banner: { width: '100%', maxWidth: 320, backgroundColor: colors.overlayPanel },
  });
