import { StyleSheet, View } from 'react-native';

import { AppText, IconBadge, ListGroup, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/utils/theme';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

/** A card of short explanations, each with an icon and a title. */
export function TopicList({ topics, tone }: { topics: readonly Topic[]; tone?: Tone }) {
  return (
    <ListGroup>
      {topics.map(({ icon, title, text }) => (
        <View key={title} style={styles.topic}>
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText role="heading" variant="bodyStrong">
              {title}
            </AppText>
            <AppText color="onSurfaceVariant">{text}</AppText>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  text: { flex: 1, gap: spacing.xxs },
});
