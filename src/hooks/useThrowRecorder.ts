import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { RECORDING_ANNOUNCEMENT } from '@/constants/filming';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import type { StoredClip } from '@/lib/clips/types';
import type { CameraRecorder, VideoFile } from '@/services/types';

import { useLeaveForegroundEffect } from './useLeaveForegroundEffect';

/** Longer than a clip may be, so that a slow start does not cost the throw. Trim shortens it. */
export const MAX_RECORDING_DURATION_SEC = 60;

export type RecordingFailure = 'interrupted' | 'tooShort' | 'notSaved';

export type RecorderPhase =
  | { name: 'idle'; failure?: RecordingFailure }
  | { name: 'countdown'; remainingSec: number }
  | { name: 'recording'; elapsedSec: number }
  | { name: 'saving' };

interface ThrowRecorder {
  recorderRef: RefObject<CameraRecorder | null>;
  phase: RecorderPhase;
  startRecording: (delaySec: number) => void;
  /** Cancels the countdown, or ends the recording and keeps it. */
  stopRecording: () => void;
}

export function useThrowRecorder(onClipSaved: (clip: StoredClip) => void): ThrowRecorder {
  const { haptics, speech } = useServices();
  const queue = useUploadQueue();
  const showToast = useToast();
  const recorderRef = useRef<CameraRecorder>(null);
  const [phase, setPhase] = useState<RecorderPhase>({ name: 'idle' });

  function reportFailure(failure: RecordingFailure): void {
    haptics.playFeedback('error');
    setPhase({ name: 'idle', failure });
  }

  async function saveVideo(video: VideoFile): Promise<void> {
    setPhase({ name: 'saving' });
    haptics.playFeedback('impact');
    const inspection = await queue.importVideo(video, 'camera');
    if ('rejection' in inspection) {
      reportFailure(inspection.rejection.reason === 'video_too_short' ? 'tooShort' : 'interrupted');
    } else {
      setPhase({ name: 'idle' });
      onClipSaved(inspection.clip);
    }
  }

  function startRecording(delaySec: number): void {
    if (delaySec > 0) return setPhase({ name: 'countdown', remainingSec: delaySec });
    if (!recorderRef.current) return reportFailure('interrupted');
    haptics.playFeedback('impact');
    setPhase({ name: 'recording', elapsedSec: 0 });
    recorderRef.current.recordVideo(MAX_RECORDING_DURATION_SEC).then(
      (video) => saveVideo(video).catch(() => reportFailure('notSaved')),
      () => reportFailure('interrupted'),
    );
  }

  function stopRecording(): void {
    if (phase.name === 'countdown') setPhase({ name: 'idle' });
    if (phase.name === 'recording') recorderRef.current?.stopRecording();
  }

  const advanceClock = useEffectEvent(() => {
    if (phase.name === 'recording') {
      // The recording may have ended since the last render.
      setPhase((latest) =>
        latest.name === 'recording' ? { ...latest, elapsedSec: latest.elapsedSec + 1 } : latest,
      );
    } else if (phase.name === 'countdown') {
      startRecording(phase.remainingSec - 1);
      // An athlete who set the timer is in the circle and cannot see the screen.
      if (phase.remainingSec === 1) void speech.speakText(RECORDING_ANNOUNCEMENT);
    }
  });

  useEffect(() => {
    if (phase.name !== 'countdown' && phase.name !== 'recording') return;
    const intervalId = setInterval(advanceClock, 1000);
    return () => clearInterval(intervalId);
  }, [phase.name]);

  useLeaveForegroundEffect(() => {
    if (phase.name === 'recording') showToast('Recording stopped when you left the app');
    stopRecording();
  });

  return { recorderRef, phase, startRecording, stopRecording };
}
