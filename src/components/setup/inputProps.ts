import type { TextFieldProps } from '@/components/ui/TextField';
import type { DistanceUnit, ThrowEvent } from '@/lib/api/types';

const WEIGHT_EXAMPLES: Record<ThrowEvent, string> = {
  discus: '1.5 kg',
  shot: '4 kg',
  hammer: '4 kg',
  javelin: '600 g',
};

/** Feet and inches need a hyphen or a quote, which the decimal keypad lacks. */
const DISTANCE_PROPS_BY_UNIT: Record<DistanceUnit, Partial<TextFieldProps>> = {
  m: { keyboardType: 'decimal-pad', placeholder: '0.00', suffix: 'm' },
  ft: { keyboardType: 'numbers-and-punctuation', placeholder: '0-0', suffix: 'ft-in' },
};

export function getDistanceInputProps(units: DistanceUnit): TextFieldProps {
  return { label: 'Distance', autoCorrect: false, ...DISTANCE_PROPS_BY_UNIT[units] };
}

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
