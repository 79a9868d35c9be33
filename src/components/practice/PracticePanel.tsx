import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { Practice } from '@/hooks/usePracticeSession';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { ANNOUNCEMENTS } from '@/lib/practice/announcements';
import { radii, spacing, type Theme } from '@/utils/theme';

import { LastThrowSummary } from './LastThrowSummary';
import { PhaseStatus } from './PhaseStatus';

const LANDSCAPE_WIDTH = 288;

interface PracticePanelProps {
  practice: Practice;
  isCameraReady: boolean;
  onFinish: () => void;
}

export function PracticePanel({ practice, isCameraReady, onFinish }: PracticePanelProps) {
  const { session, state, lastOutcome } = practice;
  const styles = useThemedStyles(createStyles);
  const isLandscape = useIsLandscape();
  const { speech } = useServices();

  function getButtons(): ButtonProps[] {
    const start = {
      disabled: !isCameraReady || state.hasUnsavedClip,
      onPress: () => session.startSet(),
    };
    const finish = { label: 'Finish', variant: 'onHero', onPress: onFinish } as const;
    switch (state.phase.name) {
      case 'framing':
        return [
          {
            label: 'Test sound',
            variant: 'onHero',
            onPress: () => speech.speakText(ANNOUNCEMENTS.soundCheck),
          },
          { ...start, label: 'Start' },
        ];
      case 'setComplete':
        return [finish, { ...start, label: 'Next set' }];
      case 'paused':
        return [finish, { ...start, label: 'Resume' }];
      case 'quotaReached':
        return [{ ...finish, variant: 'primary' }];
      default:
        return [
          {
            label: 'Pause',
            icon: 'pause',
            variant: 'onHero',
            onPress: () => session.pause('user'),
          },
        ];
    }
  }

  return (
    <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {lastOutcome && (
          <LastThrowSummary throwNumber={state.analysisIds.length} outcome={lastOutcome} />
        )}
        <PhaseStatus phase={state.phase} />
      </ScrollView>
      <View style={styles.buttons}>
        {getButtons().map((buttonProps) => (
          <Button key={buttonProps.label} style={styles.button} {...buttonProps} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.overlayPanel,
    },
    // The panel lies over the picture, so that the framing guide keeps its full width.
    landscapePanel: {
      alignSelf: 'flex-end',
      width: LANDSCAPE_WIDTH,
      maxHeight: '85%',
      marginLeft: -(LANDSCAPE_WIDTH + spacing.lg),
    },
    content: { alignItems: 'center', gap: spacing.md },
    buttons: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1, paddingHorizontal: spacing.xs },
  });
