import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconBadge, Screen, type IconName } from '@/components/ui';
import type { ThrowDetails } from '@/lib/uploadQueue/types';
import type { Tone } from '@/utils/theme';

import { DeleteThrowButton } from './DeleteThrowButton';
import { StatusHeading } from './StatusHeading';
import { ThrowHeader } from './ThrowHeader';

interface StoppedStatusProps {
  analysisId: string;
  details: ThrowDetails;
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
  details,
  icon,
  tone,
  footer,
  children,
  ...wording
}: StoppedStatusProps) {
  return (
    <Screen
      header={
        <ThrowHeader details={details}>
          <DeleteThrowButton analysisId={analysisId} />
        </ThrowHeader>
      }
      footer={footer}
      contentStyle={styles.content}
    >
      <StatusHeading {...wording}>
        <IconBadge icon={icon} tone={tone} size={64} />
      </StatusHeading>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', paddingBottom: 0 } });
