import { Controller, type Control } from 'react-hook-form';

import { EventPicker, FormTextField, Section, SegmentedControl } from '@/components/ui';
import type { ProfileFormValues } from '@/lib/forms/accountForms';
import { createOptions, HANDEDNESS_LABELS, UNIT_LABELS } from '@/utils/labels';

export function ProfileFields({ control }: { control: Control<ProfileFormValues> }) {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        placeholder="Your name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section label="Main event">
        <Controller
          control={control}
          name="defaultEvent"
          render={({ field }) => <EventPicker value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <ChoiceField
        control={control}
        name="handedness"
        label="Throwing hand"
        labels={HANDEDNESS_LABELS}
      />
      <ChoiceField control={control} name="units" label="Units" labels={UNIT_LABELS} />
    </>
  );
}

interface ChoiceFieldProps {
  control: Control<ProfileFormValues>;
  name: 'handedness' | 'units';
  label: string;
  labels: Record<string, string>;
}

function ChoiceField({ control, name, label, labels }: ChoiceFieldProps) {
  return (
    <Section label={label}>
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <SegmentedControl
            label={label}
            options={createOptions(labels)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Section>
  );
}
