import { useWatch } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Divider, FormTextField } from '@/components/ui';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useProfile } from '@/hooks/useProfile';
import type { SetupForm } from '@/hooks/useSetupForm';
import type { ThrowEvent } from '@/lib/api/types';
import { getDistanceInputProps } from '@/utils/distance';
import { spacing } from '@/utils/theme';

const WEIGHT_EXAMPLES: Record<ThrowEvent, string> = {
  discus: '1.5 kg',
  shot: '4 kg',
  hammer: '4 kg',
  javelin: '600 g',
};

export function getImplementWeightInputProps(event: ThrowEvent): TextFieldProps {
  return {
    label: 'Implement',
    'aria-label': 'Implement weight',
    placeholder: `e.g. ${WEIGHT_EXAMPLES[event]}`,
    keyboardType: 'numbers-and-punctuation',
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}

interface FieldProps {
  control: SetupForm['form']['control'];
}

export function ImplementWeightField({
  control,
  style,
}: FieldProps & { style?: StyleProp<ViewStyle> }) {
  const event = useWatch({ control, name: 'event' });
  return (
    <FormTextField
      control={control}
      name="implementWeightKg"
      {...getImplementWeightInputProps(event)}
      containerStyle={style}
    />
  );
}

export function DetailFields({ control }: FieldProps) {
  const { units } = useProfile();
  return (
    <View style={styles.fields}>
      <Divider />
      <AppText variant="detail" color="onSurfaceVariant">
        Optional. You can add these later too.
      </AppText>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="distance"
          label="Distance"
          containerStyle={styles.column}
          {...getDistanceInputProps(units)}
        />
        <ImplementWeightField control={control} style={styles.column} />
      </View>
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

const styles = StyleSheet.create({
  fields: { gap: spacing.md, marginTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
