import { usePreventRemove } from '@react-navigation/native';

import { CameraControls } from '@/components/camera/CameraControls';
import { CameraLayout } from '@/components/camera/CameraLayout';
import { FramingGuide } from '@/components/camera/FramingGuide';
import { RecorderStatus } from '@/components/camera/RecorderStatus';
import { IconButton, Pill } from '@/components/ui';
import { useCameraPreview } from '@/hooks/useCameraPreview';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { MAX_RECORDING_DURATION_SEC, useThrowRecorder } from '@/hooks/useThrowRecorder';
import type { RootStackScreenProps } from '@/navigation/types';
import { formatTimecode } from '@/utils/clipFormat';

export function CameraScreen({ navigation }: RootStackScreenProps<'Camera'>) {
  const { recorderRef, phase, startRecording, stopRecording } = useThrowRecorder((clip) =>
    navigation.navigate('Trim', { clip }),
  );
  const hasUnsavedClip = phase.name === 'recording' || phase.name === 'saving';
  const preview = useCameraPreview(hasUnsavedClip);
  const isLandscape = useIsLandscape();

  // Android's back button ends the recording and keeps it.
  usePreventRemove(hasUnsavedClip, stopRecording);

  return (
    <CameraLayout
      preview={preview}
      recorderRef={recorderRef}
      headerLeft={
        !hasUnsavedClip && (
          <IconButton
            icon="close"
            label="Close camera"
            variant="overlay"
            onPress={navigation.goBack}
          />
        )
      }
      headerCentre={
        phase.name === 'recording' ? (
          <Pill
            tone="overlay"
            size="large"
            icon="ellipse"
            iconColor="recording"
            label={`${formatTimecode(phase.elapsedSec)} / ${formatTimecode(MAX_RECORDING_DURATION_SEC)}`}
          />
        ) : (
          <Pill
            tone="overlay"
            size="large"
            icon={isLandscape ? 'body' : 'phone-landscape'}
            label={isLandscape ? 'Film side-on' : 'Landscape is best'}
          />
        )
      }
      controls={
        <CameraControls
          phaseName={phase.name}
          isCameraReady={preview.status === 'ready'}
          onStart={startRecording}
          onStop={stopRecording}
        />
      }
    >
      <FramingGuide hasHints={phase.name === 'idle'}>
        <RecorderStatus phase={phase} />
      </FramingGuide>
    </CameraLayout>
  );
}
