import { useState } from 'react';

import { Chip, ChipRow, TextField } from '@/components/ui';
import { useKnownAthletes } from '@/hooks/useKnownAthletes';
import { isSameAthlete } from '@/utils/labels';

interface AthletePickerProps {
  /** The athlete's label, or "" for the account holder. */
  value: string;
  onChange: (label: string) => void;
  error?: string;
}

/** Offers the account holder and earlier labels, and a field for a new label. */
export function AthletePicker({ value, onChange, error }: AthletePickerProps) {
  const labels = ['', ...useKnownAthletes().flatMap(({ label }) => label ?? [])];
  const [isAddSelected, setIsAddSelected] = useState(false);
  const isTyping = isAddSelected || !labels.some((label) => isSameAthlete(label, value));

  function selectChip(label: string | null) {
    setIsAddSelected(label === null);
    onChange(label ?? (isTyping ? value : ''));
  }

  return (
    <>
      <ChipRow role="radiogroup" aria-label="Athlete">
        {labels.map((label) => (
          <Chip
            key={label}
            role="radio"
            label={label || 'Me'}
            isSelected={!isTyping && isSameAthlete(label, value)}
            onPress={() => selectChip(label)}
          />
        ))}
        <Chip
          role="radio"
          label="Add"
          aria-label="Add athlete"
          icon="add"
          isSelected={isTyping}
          onPress={() => selectChip(null)}
        />
      </ChipRow>
      {isTyping && (
        <TextField
          label="Athlete's name"
          placeholder="Athlete's name"
          isLabelHidden
          autoFocus={isAddSelected}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          value={value}
          onChangeText={(text) => {
            setIsAddSelected(true);
            onChange(text);
          }}
          error={error}
        />
      )}
    </>
  );
}
