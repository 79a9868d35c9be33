import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconBadge, Screen, StackHeader, type IconName } from '@/components/ui';
import type { Tone } from '@/utils/theme';

import { DeleteThrowButton } from './DeleteThrowButton';
import { StatusHeading } from './StatusHeading';

interface StoppedStatusProps {
  analysisId: string;
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** The layout for a throw that is failed, cancelled or held. */
export function StoppedStatus({
  analysisId,
  icon,
  tone,
  footer,
  children,
  ...wording
}: StoppedStatusProps) {
  return (
    <Screen
      header={
        <StackHeader>
          <DeleteThrowButton analysisId={analysisId} />
        </StackHeader>
      }
      footer={footer}
      contentStyle={styles.content}
    >
      <StatusHeading {...wording}>
        <IconBadge icon={icon} tone={tone} size={72} />
      </StatusHeading>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
