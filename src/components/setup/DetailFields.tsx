import { FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Divider, FormTextField } from '@/components/ui';
import type { SetupForm } from '@/hooks/useSetupForm';
import { spacing } from '@/utils/theme';

import { DistanceAndWeightFields } from './DistanceAndWeightFields';

export function DetailFields({ form }: Pick<SetupForm, 'form'>) {
  const { control } = form;
  const event = useWatch({ control, name: 'event' });
  return (
    <View style={styles.fields}>
      <Divider />
      <AppText variant="detail" color="onSurfaceVariant">
        Optional. You can add these later too.
      </AppText>
      <FormProvider {...form}>
        <DistanceAndWeightFields event={event} />
      </FormProvider>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="How did it feel?"
        multiline
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, marginTop: spacing.sm } });
