import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BottomSheet, Card, EventPicker, Icon } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { EVENT_LABELS } from '@/utils/labels';
import { spacing } from '@/utils/theme';

import { FilmingDiagram } from './FilmingDiagram';
import { FilmingTips } from './FilmingTips';
import { HandednessControl } from './HandednessControl';
import { SafetyNote } from './SafetyNote';

/** The filming position for the profile's event and hand. Opens the guide for every event. */
export function FilmingGuideCard() {
  const { defaultEvent, handedness } = useProfile();
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  return (
    <>
      <Card onPress={() => setIsGuideVisible(true)} style={styles.card}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.title}>
            Where to film {EVENT_LABELS[defaultEvent].toLowerCase()}
          </AppText>
          <Icon name="chevron-forward" color="onSurfaceVariant" />
        </View>
        <FilmingDiagram event={defaultEvent} handedness={handedness} />
        <SafetyNote event={defaultEvent} />
      </Card>
      <BottomSheet
        isVisible={isGuideVisible}
        title="Where to film"
        onClose={() => setIsGuideVisible(false)}
      >
        <FilmingGuide />
      </BottomSheet>
    </>
  );
}

function FilmingGuide() {
  const profile = useProfile();
  const [event, setEvent] = useState(profile.defaultEvent);
  const [handedness, setHandedness] = useState(profile.handedness);
  return (
    <>
      <EventPicker value={event} onChange={setEvent} />
      <HandednessControl value={handedness} onChange={setHandedness} />
      <FilmingTips event={event} handedness={handedness} isDetailed />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
