import { ExportRow } from '@/components/profile/ExportRow';
import { PreferenceList } from '@/components/profile/PreferenceList';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { ListGroup, ListRow, OfflineBanner, Screen, Section, TabHeader } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { queryKeys } from '@/lib/query/queryKeys';
import type { TabScreenProps } from '@/navigation/types';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const profile = useProfile();
  useRefetchOnFocus(queryKeys.profile);
  return (
    <Screen isTab header={<TabHeader title="Profile" />}>
      <OfflineBanner message="You're offline. Account changes need signal." />
      <ProfileCard profile={profile} onEdit={() => navigation.navigate('EditProfile')} />
      <Section label="Preferences">
        <PreferenceList />
      </Section>
      <Section label="About">
        <ListGroup>
          <ListRow
            icon="speedometer"
            label="How scoring works"
            onPress={() => navigation.navigate('Scoring')}
          />
          <ListRow
            icon="shield-checkmark"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListGroup>
      </Section>
      <Section label="Account">
        <ListGroup>
          <ExportRow />
          <SignOutRow />
          <ListRow
            icon="trash"
            label="Delete my data"
            isDestructive
            onPress={() => navigation.navigate('DeleteData')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
