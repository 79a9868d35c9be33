import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { deferSessionExpiry } from '@/lib/api/client';

import { useIsLandscape } from './useIsLandscape';

type PreviewStatus = 'releasing' | 'starting' | 'ready' | 'unavailable';

export interface CameraPreviewState {
  status: PreviewStatus;
  isMounted: boolean;
  setStatus: (status: PreviewStatus) => void;
  restartPreview: () => void;
}

/**
 * Android fixes a video's orientation when the camera opens, so the preview restarts after a
 * rotation. A restart would lose a recording, so it waits until isRecording is false.
 */
export function useCameraPreview(isRecording: boolean): CameraPreviewState {
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<PreviewStatus>('starting');
  const [mount, setMount] = useState({ isLandscape, isFocused });

  function restartPreview(): void {
    setMount({ isLandscape, isFocused });
    setStatus('releasing');
  }

  if (!isRecording && (mount.isLandscape !== isLandscape || mount.isFocused !== isFocused)) {
    restartPreview();
  }

  // On Android a preview that unmounts unbinds every camera, so the next one mounts in a later task.
  useEffect(() => {
    if (status !== 'releasing') return;
    const timeoutId = setTimeout(() => setStatus('starting'), 0);
    return () => clearTimeout(timeoutId);
  }, [status]);

  // The end of the session unmounts the preview, which would also lose the recording.
  useEffect(() => (isRecording ? deferSessionExpiry() : undefined), [isRecording]);

  const isMounted = mount.isFocused && (status === 'starting' || status === 'ready');
  return { status, isMounted, setStatus, restartPreview };
}
