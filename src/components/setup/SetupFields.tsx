import { Controller, useWatch } from 'react-hook-form';

import { AthletePicker } from '@/components/capture/AthletePicker';
import { HandednessControl } from '@/components/capture/HandednessControl';
import { Chip, ChipRow, EventPicker, FieldError, Section, SegmentedControl } from '@/components/ui';
import type { SetupForm } from '@/hooks/useSetupForm';
import { FOCUS_AREAS_BY_EVENT, toggleFocusArea } from '@/lib/setup/focusAreas';
import { createOptions, formatName, SHOT_STYLE_LABELS } from '@/utils/labels';

const SHOT_STYLE_OPTIONS = createOptions(SHOT_STYLE_LABELS);

/** What the engine needs to know: event, focus, athlete and hand. */
export function SetupFields({ form: { control }, selectEvent, selectAthlete }: SetupForm) {
  const event = useWatch({ control, name: 'event' });
  return (
    <>
      <Section label="Event">
        <EventPicker value={event} onChange={selectEvent} />
      </Section>

      <Section label={event === 'shot' ? 'Style and focus' : 'Focus on'}>
        {event === 'shot' && (
          <Controller
            control={control}
            name="shotStyle"
            render={({ field, fieldState: { error } }) => (
              <>
                <SegmentedControl
                  label="Shot style"
                  options={SHOT_STYLE_OPTIONS}
                  value={field.value}
                  onChange={(shotStyle) => {
                    field.onChange(shotStyle);
                    field.onBlur();
                  }}
                />
                {!!error?.message && <FieldError message={error.message} />}
              </>
            )}
          />
        )}
        <Controller
          control={control}
          name="focusAreas"
          render={({ field }) => (
            <ChipRow>
              {FOCUS_AREAS_BY_EVENT[event].map((area) => (
                <Chip
                  key={area}
                  role="checkbox"
                  label={formatName(area)}
                  isSelected={field.value.includes(area)}
                  onPress={() => field.onChange(toggleFocusArea(field.value, area))}
                />
              ))}
            </ChipRow>
          )}
        />
      </Section>

      <Section label="Athlete">
        <Controller
          control={control}
          name="athleteLabel"
          render={({ field, fieldState: { error } }) => (
            <AthletePicker value={field.value} onChange={selectAthlete} error={error?.message} />
          )}
        />
        <Controller
          control={control}
          name="handedness"
          render={({ field }) => (
            <HandednessControl value={field.value} onChange={field.onChange} />
          )}
        />
      </Section>
    </>
  );
}
