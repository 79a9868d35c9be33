import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, type ScrollView } from 'react-native';

import { PermissionDialog } from '@/components/capture/PermissionDialog';
import { QuotaBanner } from '@/components/capture/QuotaBanner';
import { getImplementWeightInputProps } from '@/components/setup/inputProps';
import { SetupFields } from '@/components/setup/SetupFields';
import {
  AppText,
  Banner,
  Button,
  FormTextField,
  OfflineBanner,
  Screen,
  Section,
  SegmentedControl,
  StackHeader,
} from '@/components/ui';
import { usePermissionGate } from '@/hooks/usePermissionGate';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';
import { useSetupForm } from '@/hooks/useSetupForm';
import type { SetupOutput } from '@/lib/setup/setupForm';
import type { RootStackScreenProps } from '@/navigation/types';
import { spacing } from '@/utils/theme';

const SET_SIZE_OPTIONS = [1, 2, 3, 4, 6].map((value) => ({ value, label: `${value}` }));
const REST_OPTIONS = [15, 30, 60, 90].map((value) => ({ value, label: `${value} s` }));

export function PracticeSetupScreen({ navigation }: RootStackScreenProps<'PracticeSetup'>) {
  const setupForm = useSetupForm();
  const { control } = setupForm.form;
  const event = useWatch({ control, name: 'event' });
  const cameraGate = usePermissionGate('camera');
  const remainingCount = useRemainingAnalysisCount();
  const scrollRef = useRef<ScrollView>(null);
  const [throwsPerSet, setThrowsPerSet] = useState(3);
  const [restSec, setRestSec] = useState(30);

  async function openPractice(output: SetupOutput) {
    if (await cameraGate.requestAccess()) {
      navigation.navigate('Practice', {
        details: { ...output, title: null },
        throwsPerSet,
        restSec,
      });
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader title="Hands-free practice" />}
      footer={
        <Button
          label="Check sound and framing"
          disabled={remainingCount === 0}
          onPress={() => setupForm.submitForm(openPractice, scrollRef.current)}
        />
      }
    >
      <AppText color="onSurfaceVariant">
        Prop up the phone. It films each throw, then tells you your score and one cue for the next.
      </AppText>
      <Banner
        tone="info"
        icon="shield-checkmark"
        message="School athletes need supervision, and hammer needs a cage. The app cannot see the sector, so check it before every throw."
      />
      <OfflineBanner message="You're offline. Throws will be saved, and scored when you have signal." />
      <QuotaBanner advice="You can practise hands-free again then." />
      <SetupFields {...setupForm} />
      <Section label="Throws per set">
        <SegmentedControl
          label="Throws per set"
          options={SET_SIZE_OPTIONS}
          value={throwsPerSet}
          onChange={setThrowsPerSet}
        />
      </Section>
      <Section label="Rest between throws">
        <SegmentedControl
          label="Rest between throws"
          options={REST_OPTIONS}
          value={restSec}
          onChange={setRestSec}
        />
      </Section>
      <FormTextField
        control={control}
        name="implementWeightKg"
        containerStyle={styles.weightField}
        {...getImplementWeightInputProps(event)}
      />
      <PermissionDialog gate={cameraGate} />
    </Screen>
  );
}

const styles = StyleSheet.create({ weightField: { marginTop: spacing.sm } });
