import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import { inferContentType } from './contentType';
import type { Camera, CameraPreviewProps } from './types';

// One megabyte a second: enough detail for pose estimation, and a short upload on a weak signal.
const VIDEO_BITRATE_BPS = 8_000_000;

function CameraPreview({ ref, style, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async recordVideo(maxDurationSec) {
        // iOS ignores videoBitrate unless codec is given.
        const recording = await cameraViewRef.current?.recordAsync({
          maxDuration: maxDurationSec,
          codec: 'avc1',
        });
        if (!recording) {
          throw new Error('recordAsync returned no file');
        }
        return { uri: recording.uri, contentType: inferContentType(recording.uri) };
      },
      stopRecording: () => cameraViewRef.current?.stopRecording(),
    }),
    [],
  );

  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      mode="video"
      facing="back"
      mute
      videoQuality="1080p"
      videoBitrate={VIDEO_BITRATE_BPS}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
