import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Button, EventGlyph, Icon, ProgressRing, Screen } from '@/components/ui';
import type { ProgressWording } from '@/lib/processing/progressWording';
import type { ThrowDetails } from '@/lib/uploadQueue/types';
import { convertToPercent } from '@/utils/percent';
import { spacing } from '@/utils/theme';

import { NextThrowButton } from './NextThrowButton';
import { StatusHeading } from './StatusHeading';
import { StepList } from './StepList';
import { ThrowHeader } from './ThrowHeader';

const MAX_RING_SIZE = 176;
const RING_TO_WINDOW_HEIGHT_RATIO = 0.21;

interface ProgressStatusProps {
  progress: ProgressWording;
  details: ThrowDetails;
  /** Present while the upload can be cancelled. */
  onCancel?: () => void;
}

export function ProgressStatus({ progress, details, onCancel }: ProgressStatusProps) {
  return (
    <Screen
      header={<ThrowHeader details={details} />}
      footer={
        <View style={styles.actions}>
          {onCancel && (
            <Button
              label="Cancel upload"
              variant="secondary"
              style={styles.action}
              onPress={onCancel}
            />
          )}
          <NextThrowButton variant="outline" style={styles.action} />
        </View>
      }
      contentStyle={styles.content}
    >
      <StatusHeading title={progress.title} message={progress.message}>
        <View style={styles.indicator}>
          <Indicator progress={progress} details={details} />
        </View>
      </StatusHeading>
      <StepList currentStep={progress.step} detail={progress.stepDetail} />
    </Screen>
  );
}

function Indicator({ progress: { indicator, title }, details }: ProgressStatusProps) {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_RING_SIZE, Math.round(height * RING_TO_WINDOW_HEIGHT_RATIO));
  const ringProps = { size, strokeWidth: size / 15, label: title };
  const iconSize = size / 3;

  switch (indicator) {
    case 'offline':
      return (
        <ProgressRing {...ringProps} fraction={0}>
          <Icon name="cloud-offline" size={iconSize} color="onSurfaceVariant" />
        </ProgressRing>
      );
    case 'waiting':
      return (
        <ProgressRing {...ringProps}>
          <Icon name="hourglass" size={iconSize} color="onSurfaceVariant" />
        </ProgressRing>
      );
    case 'analysing':
      return (
        <ProgressRing {...ringProps}>
          <EventGlyph event={details.event} size={size / 2.4} color="onSurface" />
        </ProgressRing>
      );
    case 'done':
      return (
        <ProgressRing {...ringProps} fraction={1} color="statusSuccess">
          <Icon name="checkmark" size={size / 2} color="statusSuccess" />
        </ProgressRing>
      );
    default:
      return (
        <ProgressRing {...ringProps} fraction={indicator}>
          <AppText variant={size < MAX_RING_SIZE ? 'title' : 'display'} allowFontScaling={false}>
            {convertToPercent(indicator)}
            <AppText variant="section" color="onSurfaceVariant" style={styles.percentSign}>
              %
            </AppText>
          </AppText>
        </ProgressRing>
      );
  }
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.xs },
  indicator: { marginBottom: spacing.sm },
  // Android applies a nested line height to the whole line.
  percentSign: { lineHeight: undefined },
});
