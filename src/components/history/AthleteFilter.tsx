import { useState } from 'react';

import { Chip, OptionSheet } from '@/components/ui';
import { useAthletes } from '@/hooks/useAthletes';

interface AthleteFilterProps {
  /** An athlete label, "" for the account holder, or undefined for every athlete. */
  value: string | undefined;
  onChange: (label: string | undefined) => void;
  hasAllOption?: boolean;
}

function formatAthlete(label: string | undefined): string {
  return label === undefined ? 'All athletes' : label || 'Me';
}

/** Renders nothing for an account without athlete labels, unless a filter is still set. */
export function AthleteFilter({ value, onChange, hasAllOption = false }: AthleteFilterProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const labels = useAthletes().flatMap((athlete) => athlete.label ?? []);
  const values = hasAllOption ? [undefined, '', ...labels] : ['', ...labels];
  if (labels.length === 0 && value === values[0]) return null;

  return (
    <>
      <Chip
        label={formatAthlete(value)}
        aria-label={`Athlete, ${formatAthlete(value)}`}
        icon={value === undefined ? 'people' : 'person'}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Athlete"
        options={values.map((label) => ({ value: label, label: formatAthlete(label) }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
