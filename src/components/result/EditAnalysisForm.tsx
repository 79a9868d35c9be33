import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AthletePicker } from '@/components/capture/AthletePicker';
import { DistanceAndWeightFields } from '@/components/setup/DistanceAndWeightFields';
import { Banner, Button, DiscardDialog, FormTextField, Screen, Section } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfile } from '@/hooks/useProfile';
import { useUpdateAnalysis } from '@/hooks/useUpdateAnalysis';
import { getErrorWording } from '@/lib/api/errorWording';
import type { AnalysisDetail } from '@/lib/api/types';
import { createEditSchema, getEditFormValues, selectChangedFields } from '@/lib/result/editForm';
import { spacing } from '@/utils/theme';

import { DateTimeField } from './DateTimeField';

interface EditAnalysisFormProps {
  analysis: AnalysisDetail;
  header: ReactNode;
}

export function EditAnalysisForm({ analysis, header }: EditAnalysisFormProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { units } = useProfile();
  const update = useUpdateAnalysis(analysis.id);
  const form = useForm({
    resolver: zodResolver(createEditSchema(analysis, units)),
    defaultValues: getEditFormValues(analysis, units),
  });
  const { control, handleSubmit, formState } = form;
  const { isDirty, dirtyFields } = formState;
  const discardGuard = useDiscardGuard(isDirty);

  function closeForm() {
    showToast('Details saved');
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  const saveChanges = handleSubmit((values) =>
    update.mutate(selectChangedFields(values, dirtyFields), { onSuccess: closeForm }),
  );

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <>
          {update.error && (
            <Banner
              tone="error"
              title="Not saved"
              message={getErrorWording(update.error).message}
            />
          )}
          <Button
            label="Save"
            disabled={!isDirty}
            isLoading={update.isPending}
            onPress={() => saveChanges()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <DistanceAndWeightFields event={analysis.event} autoFocus={analysis.distance === null} />
      </FormProvider>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. County final, round 3"
        containerStyle={styles.field}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="How did it feel?"
        multiline
        containerStyle={styles.field}
      />
      <Controller
        control={control}
        name="athleteLabel"
        render={({ field, fieldState }) => (
          <Section label="Athlete">
            <AthletePicker
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          </Section>
        )}
      />
      <Controller
        control={control}
        name="thrownAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label="Thrown"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <DiscardDialog {...discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  field: { marginTop: spacing.sm },
});
