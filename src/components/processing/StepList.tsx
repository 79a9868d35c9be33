import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon } from '@/components/ui';
import { PROCESSING_STEPS, type ProgressWording } from '@/lib/processing/progressWording';
import { spacing } from '@/utils/theme';

const STEP_ICONS = {
  finished: { name: 'checkmark-circle', color: 'statusSuccess' },
  current: { name: 'radio-button-on', color: 'actionText' },
  upcoming: { name: 'ellipse-outline', color: 'onSurfaceVariant' },
} as const;

interface StepListProps {
  currentStep: ProgressWording['step'];
  detail?: string;
}

function getStepStatus(
  index: number,
  currentStep: ProgressWording['step'],
): keyof typeof STEP_ICONS {
  const currentIndex = PROCESSING_STEPS.indexOf(currentStep);
  if (index < currentIndex || currentStep === 'Done') return 'finished';
  return index === currentIndex ? 'current' : 'upcoming';
}

export function StepList({ currentStep, detail }: StepListProps) {
  return (
    <Card style={styles.card}>
      {PROCESSING_STEPS.map((step, index) => {
        const status = getStepStatus(index, currentStep);
        return (
          <View key={step} accessible aria-label={`${step}: ${status}`} style={styles.row}>
            <Icon size={22} {...STEP_ICONS[status]} />
            <AppText
              variant={status === 'current' ? 'bodyStrong' : 'body'}
              color={status === 'upcoming' ? 'onSurfaceVariant' : 'onSurface'}
            >
              {step}
            </AppText>
            {status === 'current' && (
              <AppText
                variant="detail"
                color="onSurfaceVariant"
                align="right"
                style={styles.detail}
              >
                {detail}
              </AppText>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  detail: { flex: 1 },
});
