import { TopicList, type Topic } from '@/components/profile/TopicList';
import { Screen, Section, StackHeader } from '@/components/ui';

const STORAGE_TOPICS: Topic[] = [
  {
    icon: 'cut',
    title: 'Only the trimmed clip',
    text: 'We remove its sound and location. The full video is deleted once the clip is cut, and an unfinished upload within a day.',
  },
  {
    icon: 'person',
    title: 'Your profile and results',
    text: 'Your e-mail address, name, preferences and time zone, and each analysis with the details you add.',
  },
  {
    icon: 'eye-off',
    title: 'No adverts, no tracking',
    text: "Throws are analysed on Sectorline's own server. The app contacts no other service.",
  },
];

const CONTROL_TOPICS: Topic[] = [
  {
    icon: 'lock-closed',
    title: 'Private until you share',
    text: 'No other user can see your throws. Links to your videos expire.',
  },
  {
    icon: 'people',
    title: 'Filming someone else',
    text: "Ask first. If they're under 18, ask a parent or guardian too. Initials are enough for an athlete's name.",
  },
  {
    icon: 'trash',
    title: 'Take it or delete it',
    text: 'Export your results or delete everything from Profile. After deletion we keep one record, to block sign-in, for under 30 days.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <Section label="What we keep">
        <TopicList topics={STORAGE_TOPICS} tone="info" />
      </Section>
      <Section label="What you control">
        <TopicList topics={CONTROL_TOPICS} />
      </Section>
    </Screen>
  );
}
