import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useIsLandscape } from './useIsLandscape';

type PreviewStatus = 'starting' | 'ready' | 'unavailable';

export interface CameraPreviewState {
  status: PreviewStatus;
  isMounted: boolean;
  /** The key of the preview element; it changes when the camera has to restart. */
  mountIndex: number;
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
  const [mount, setMount] = useState({ isLandscape, isFocused, index: 0 });

  function restartPreview(): void {
    setMount({ isLandscape, isFocused, index: mount.index + 1 });
    setStatus('starting');
  }

  if (!isRecording && (mount.isLandscape !== isLandscape || mount.isFocused !== isFocused)) {
    restartPreview();
  }

  return { status, isMounted: mount.isFocused, mountIndex: mount.index, setStatus, restartPreview };
}
