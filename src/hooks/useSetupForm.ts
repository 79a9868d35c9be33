import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import type { ThrowEvent } from '@/lib/api/types';
import { findAthlete } from '@/lib/setup/athleteDefaults';
import { filterFocusAreas } from '@/lib/setup/focusAreas';
import {
  createSetupSchema,
  getAthleteValues,
  getDefaultWeightText,
  getNewThrowValues,
  type SetupOutput,
  type SetupValues,
} from '@/lib/setup/setupForm';

import { useKnownAthletes } from './useKnownAthletes';
import { useProfile } from './useProfile';

export interface SetupForm {
  form: UseFormReturn<SetupValues, unknown, SetupOutput>;
  /** Also applies the focus areas and implement weight that go with event. */
  selectEvent: (event: ThrowEvent) => void;
  /** Also applies the athlete's hand, shot style and implement weight. */
  selectAthlete: (label: string) => void;
  /** Calls onValid, or brings the first error into view in scrollView. */
  submitForm: (onValid: (output: SetupOutput) => unknown, scrollView: ScrollView | null) => void;
}

export function useSetupForm(initialValues?: SetupValues): SetupForm {
  const profile = useProfile();
  const athletes = useKnownAthletes();
  const form = useForm<SetupValues, unknown, SetupOutput>({
    defaultValues: initialValues ?? getNewThrowValues(findAthlete(athletes, null), profile),
    resolver: (values, context, options) =>
      zodResolver(createSetupSchema(values.event, profile.units))(values, context, options),
  });
  const { getValues, setValue, clearErrors } = form;
  const getSelectedAthlete = () => findAthlete(athletes, getValues('athleteLabel'));

  function selectEvent(event: ThrowEvent): void {
    if (event === getValues('event')) return;
    setValue('event', event);
    setValue('focusAreas', filterFocusAreas(getValues('focusAreas'), event));
    setValue('implementWeightKg', getDefaultWeightText(getSelectedAthlete(), event));
    clearErrors();
  }

  function selectAthlete(label: string): void {
    const athlete = findAthlete(athletes, label);
    // Typing a new label keeps a hand that was already chosen for it.
    if (athlete !== getSelectedAthlete()) {
      const values = getAthleteValues(athlete, profile, getValues('event'));
      setValue('handedness', values.handedness);
      // The style is above the athlete in the form, so it may have been chosen already.
      if (!form.getFieldState('shotStyle').isTouched) setValue('shotStyle', values.shotStyle);
      setValue('implementWeightKg', values.implementWeightKg);
      clearErrors(['shotStyle', 'implementWeightKg']);
    }
    setValue('athleteLabel', label);
    clearErrors('athleteLabel');
  }

  const submitForm: SetupForm['submitForm'] = (onValid, scrollView) =>
    void form.handleSubmit(onValid, ({ shotStyle }) => {
      // An invalid text field scrolls into view by taking the focus; the shot style cannot.
      if (shotStyle) scrollView?.scrollTo({ y: 0 });
    })();

  return { form, selectEvent, selectAthlete, submitForm };
}
