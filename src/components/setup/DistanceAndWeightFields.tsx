import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError, FormTextField } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import type { ThrowEvent } from '@/lib/api/types';
import { spacing } from '@/utils/theme';

import { getDistanceInputProps, getImplementWeightInputProps } from './inputProps';

interface DistanceAndWeightFieldsProps {
  event: ThrowEvent;
  autoFocus?: boolean;
}

/** Two fields of the nearest FormProvider in one row, with their errors across its width. */
export function DistanceAndWeightFields({ event, autoFocus }: DistanceAndWeightFieldsProps) {
  const { units } = useProfile();
  const { control } = useFormContext<{ distance: string; implementWeightKg: string }>();
  const { errors } = useFormState({ control });
  const fieldProps = { control, isErrorMessageHidden: true, containerStyle: styles.column };
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <FormTextField
          name="distance"
          autoFocus={autoFocus}
          {...fieldProps}
          {...getDistanceInputProps(units)}
        />
        <FormTextField
          name="implementWeightKg"
          {...fieldProps}
          {...getImplementWeightInputProps(event)}
        />
      </View>
      {!!errors.distance?.message && <FieldError message={errors.distance.message} />}
      {!!errors.implementWeightKg?.message && (
        <FieldError message={errors.implementWeightKg.message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
