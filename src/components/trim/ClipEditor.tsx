import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Screen, StackHeader } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useClipUri } from '@/hooks/useClipUri';
import { useTrimPlayer } from '@/hooks/useTrimPlayer';
import {
  getTrimDurationSec,
  shortenTrimRange,
  validateTrimRange,
  type TrimPart,
} from '@/lib/clips/trimRange';
import type { EditedClip, TrimRange } from '@/lib/clips/types';
import { getQueueErrorWording } from '@/lib/uploadQueue/itemWording';
import { formatSeconds, formatTimecode } from '@/utils/clipFormat';
import { spacing } from '@/utils/theme';

import { ClipPreview } from './ClipPreview';
import { TrimMessage } from './TrimMessage';
import { TrimSlider } from './TrimSlider';
import { UnusableClip } from './UnusableClip';

const NEXT_ROTATION_DEG = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

interface ClipEditorProps {
  initialValue: EditedClip;
  onContinue: (editedClip: EditedClip) => void;
}

/**
 * Waits for the clip's URI. A change of source releases the player, and Android's VideoView fails
 * if that happens before it has mounted.
 */
export function ClipEditor(props: ClipEditorProps) {
  const clipUri = useClipUri(props.initialValue.clip);
  if (clipUri === undefined) return <Screen header={<StackHeader />} />;
  if (clipUri === null) return <UnusableClip {...getQueueErrorWording('file_missing')} />;
  return <LoadedClipEditor {...props} clipUri={clipUri} />;
}

function LoadedClipEditor({
  initialValue,
  onContinue,
  clipUri,
}: ClipEditorProps & { clipUri: string }) {
  const { clip } = initialValue;
  const { haptics } = useServices();
  const [trimRange, setTrimRange] = useState(initialValue.trimRange);
  const [rotationDeg, setRotationDeg] = useState(initialValue.rotationDeg);
  const { player, playheadSec, showFrame } = useTrimPlayer(clipUri, trimRange);
  const validity = validateTrimRange(trimRange);
  const isValid = validity === 'valid';
  const editedClip = { clip, trimRange, rotationDeg };

  function changeTrimRange(nextRange: TrimRange, part: TrimPart) {
    if (nextRange.startSec === trimRange.startSec && nextRange.endSec === trimRange.endSec) return;
    if (validateTrimRange(nextRange) !== validity) haptics.playFeedback('impact');
    setTrimRange(nextRange);
    showFrame(part === 'end' ? nextRange.endSec : nextRange.startSec);
  }

  return (
    <Screen
      header={
        <StackHeader title="Trim to one throw">
          <Button
            label="Rotate"
            icon="reload"
            variant="ghost"
            size="compact"
            onPress={() => setRotationDeg(NEXT_ROTATION_DEG[rotationDeg])}
          />
        </StackHeader>
      }
      footer={
        <Button label="Continue" disabled={!isValid} onPress={() => onContinue(editedClip)} />
      }
      contentStyle={styles.content}
    >
      <ClipPreview player={player} rotationDeg={rotationDeg} />
      <View style={styles.times}>
        <AppText variant="detail" color="onSurfaceVariant" style={styles.timecode}>
          {formatTimecode(trimRange.startSec, 1)}
        </AppText>
        <AppText variant="heading" color={isValid ? 'onSurface' : 'statusError'}>
          {formatSeconds(getTrimDurationSec(trimRange))}
        </AppText>
        <AppText variant="detail" color="onSurfaceVariant" align="right" style={styles.timecode}>
          {formatTimecode(trimRange.endSec, 1)}
        </AppText>
      </View>
      <TrimSlider
        editedClip={editedClip}
        isValid={isValid}
        playheadSec={playheadSec}
        onChange={changeTrimRange}
      />
      <View style={styles.message}>
        <TrimMessage
          validity={validity}
          onShorten={() => changeTrimRange(shortenTrimRange(trimRange), 'start')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  times: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
  timecode: { flex: 1 },
  // Room for the tallest message, so that the slider does not move during a drag.
  message: { minHeight: 56 },
});
