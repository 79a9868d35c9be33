import { ScoreScale } from '@/components/profile/ScoreScale';
import { TopicList, type Topic } from '@/components/profile/TopicList';
import { Screen, Section, StackHeader } from '@/components/ui';
import { FAIR_SCORE, formatScore, GOOD_SCORE } from '@/utils/score';

const METHOD_TOPICS: Topic[] = [
  {
    icon: 'body',
    title: 'We measure your positions',
    text: 'We follow your joints through the clip and check them at key moments, such as your front knee at release.',
  },
  {
    icon: 'speedometer',
    title: 'Each check gets a score',
    text: `Phase and overall scores are averages in which the important checks count for more. ${formatScore(GOOD_SCORE)} and over shows green; under ${formatScore(FAIR_SCORE)} shows red.`,
  },
  {
    icon: 'podium',
    title: 'The biggest faults come first',
    text: 'Fixes rank by how much the check matters, how far out it is and how clearly we saw it. With fewer than three faults, you get refinements.',
  },
  {
    icon: 'locate',
    title: 'Focus never changes a score',
    text: 'It moves fixes in your chosen areas up the list and adds detail on them.',
  },
];

const LIMIT_TOPICS: Topic[] = [
  {
    icon: 'eye-off',
    title: 'We never guess',
    text: "What the camera can't see is marked “not measured” and left out of the score. One camera can't judge your grip or the implement's flight.",
  },
  {
    icon: 'videocam',
    title: 'Compare like with like',
    text: 'Film from the same spot each time. A few tenths between two throws can be the camera, not you.',
  },
  {
    icon: 'people',
    title: 'A second opinion',
    text: "Our target ranges are estimates that coaches haven't validated yet. If your coach says otherwise, go with your coach, and stop any drill that hurts.",
  },
];

export function ScoringScreen() {
  return (
    <Screen header={<StackHeader title="How scoring works" />}>
      <ScoreScale />
      <Section label="From clip to score">
        <TopicList topics={METHOD_TOPICS} />
      </Section>
      <Section label="Good to know">
        <TopicList topics={LIMIT_TOPICS} tone="info" />
      </Section>
    </Screen>
  );
}
