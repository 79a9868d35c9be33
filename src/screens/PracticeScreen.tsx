import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { CameraLayout } from '@/components/camera/CameraLayout';
import { FramingGuide } from '@/components/camera/FramingGuide';
import { PracticePanel } from '@/components/practice/PracticePanel';
import { IconButton, Pill } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCameraPreview } from '@/hooks/useCameraPreview';
import { usePracticeSession } from '@/hooks/usePracticeSession';
import { describeOutcome, describeSetPosition } from '@/lib/practice/announcements';
import type { RootStackScreenProps } from '@/navigation/types';
import { EVENT_LABELS } from '@/utils/labels';

export function PracticeScreen({ navigation, route }: RootStackScreenProps<'Practice'>) {
  const { details, throwsPerSet } = route.params;
  const { speech } = useServices();
  const practice = usePracticeSession(route.params);
  const { session, state, lastOutcome } = practice;
  const preview = useCameraPreview(state.hasUnsavedClip);

  // Unmounting the camera would lose a recording, so leaving waits until the clip is queued.
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);
  usePreventRemove(state.hasUnsavedClip, ({ data }) => {
    setDeferredAction(data.action);
    session.stop();
  });
  useEffect(() => {
    if (deferredAction && !state.hasUnsavedClip) navigation.dispatch(deferredAction);
  }, [deferredAction, state.hasUnsavedClip, navigation]);

  function finishPractice() {
    if (state.analysisIds.length > 0 || state.hasUnsavedClip) {
      navigation.popTo('Tabs', { screen: 'History' });
    } else {
      navigation.goBack();
    }
  }

  return (
    <CameraLayout
      preview={preview}
      recorderRef={session.setRecorder}
      headerLeft={
        <IconButton icon="close" label="End practice" variant="overlay" onPress={finishPractice} />
      }
      headerCentre={
        <Pill
          tone="overlay"
          size="large"
          icon={state.phase.name === 'recording' ? 'ellipse' : undefined}
          iconColor="recording"
          label={`${EVENT_LABELS[details.event]} · ${describeSetPosition(state, throwsPerSet)}`}
        />
      }
      headerRight={
        lastOutcome?.kind === 'scored' && (
          <IconButton
            icon="volume-high"
            label="Repeat score and cue"
            variant="overlay"
            onPress={() => speech.speakText(describeOutcome(lastOutcome))}
          />
        )
      }
      controls={
        <PracticePanel
          practice={practice}
          isCameraReady={preview.status === 'ready'}
          onFinish={finishPractice}
        />
      }
    >
      {state.phase.name === 'framing' && <FramingGuide hasHints />}
    </CameraLayout>
  );
}
