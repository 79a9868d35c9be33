import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, EventGlyph, Icon, ProgressRing, Screen, StackHeader } from '@/components/ui';
import type { ThrowEvent } from '@/lib/api/types';
import type { ProgressWording } from '@/lib/processing/progressWording';
import { convertToPercent } from '@/utils/percent';
import { spacing } from '@/utils/theme';

import { StatusHeading } from './StatusHeading';
import { StepList } from './StepList';

const MAX_RING_SIZE = 176;
const RING_TO_WINDOW_HEIGHT_RATIO = 0.21;

interface ProgressStatusProps {
  progress: ProgressWording;
  event: ThrowEvent;
  footer: ReactNode;
}

export function ProgressStatus({ progress, event, footer }: ProgressStatusProps) {
  return (
    <Screen header={<StackHeader />} footer={footer} contentStyle={styles.content}>
      <StatusHeading title={progress.title} message={progress.message}>
        <Indicator progress={progress} event={event} />
      </StatusHeading>
      <StepList currentStep={progress.step} detail={progress.stepDetail} />
    </Screen>
  );
}

function Indicator({ progress: { indicator, title }, event }: Omit<ProgressStatusProps, 'footer'>) {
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
          <EventGlyph event={event} size={size / 2.4} color="onSurface" />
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
  // Android applies a nested line height to the whole line.
  percentSign: { lineHeight: undefined },
});
