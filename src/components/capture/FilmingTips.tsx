import { StyleSheet, View } from 'react-native';

import { IconText, type IconName } from '@/components/ui';
import { FILMING_ADVICE } from '@/constants/filming';
import type { Handedness, ThrowEvent } from '@/lib/api/types';
import { spacing } from '@/utils/theme';

import { FilmingDiagram } from './FilmingDiagram';
import { SafetyNote } from './SafetyNote';

interface FilmingTipsProps {
  event: ThrowEvent;
  handedness: Handedness;
  isDetailed?: boolean;
}

export function FilmingTips({ event, handedness, isDetailed = false }: FilmingTipsProps) {
  const { position, timing } = FILMING_ADVICE[event];
  return (
    <View style={styles.tips}>
      <FilmingDiagram event={event} handedness={handedness} />
      <TipRow icon="phone-landscape" text="Film side-on, on the throwing-arm side" />
      <TipRow icon="body" text="Keep the whole body in frame" />
      <TipRow icon="timer" text={timing} />
      {isDetailed && (
        <>
          <TipRow icon="location" text={position} />
          <TipRow icon="sunny" text="Phone still, at waist height, sun behind it" />
        </>
      )}
      <SafetyNote event={event} />
    </View>
  );
}

function TipRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <IconText icon={icon} iconColor="actionText" variant="body" color="onSurface">
      {text}
    </IconText>
  );
}

const styles = StyleSheet.create({ tips: { gap: spacing.md } });
