import { ListGroup } from '@/components/ui';
import { useAppearance, type Appearance } from '@/contexts/ThemeContext';
import { useProfile } from '@/hooks/useProfile';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { EVENT_LABELS, HANDEDNESS_LABELS, UNIT_LABELS } from '@/utils/labels';

import { PreferenceRow } from './PreferenceRow';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function PreferenceList() {
  const profile = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const { appearance, saveAppearance } = useAppearance();
  return (
    <ListGroup>
      <PreferenceRow
        icon="disc"
        label="Main event"
        valueLabels={EVENT_LABELS}
        value={profile.defaultEvent}
        onSave={(defaultEvent) => updateProfile({ defaultEvent })}
      />
      <PreferenceRow
        icon={profile.handedness === 'left' ? 'hand-left' : 'hand-right'}
        label="Throwing hand"
        valueLabels={HANDEDNESS_LABELS}
        value={profile.handedness}
        onSave={(handedness) => updateProfile({ handedness })}
      />
      <PreferenceRow
        icon="resize"
        label="Units"
        valueLabels={UNIT_LABELS}
        value={profile.units}
        onSave={(units) => updateProfile({ units })}
      />
      <PreferenceRow
        icon="contrast"
        label="Appearance"
        valueLabels={APPEARANCE_LABELS}
        value={appearance}
        onSave={saveAppearance}
      />
    </ListGroup>
  );
}
