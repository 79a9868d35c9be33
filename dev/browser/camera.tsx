import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/services/types';

import { fetchBlob } from './blobs';
import { readSwitch } from './controls';

const DEFAULT_CLIP_URL = '/samples/discus.mp4';
// A portrait window shows the part of the landscape clip in which the thrower starts.
const VIDEO_STYLE = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  objectPosition: '26%',
} as const;

/** Returns a camera that shows a sample clip, and gives that clip as each recording. */
export function createCamera(): Camera {
  // The clip is fetched at start-up, so that recording works offline as it does on a phone.
  const clipUriPromise = fetchBlob(readSwitch('cameraClipUrl') ?? DEFAULT_CLIP_URL).then((blob) =>
    URL.createObjectURL(blob),
  );

  function Preview({ ref, style, onReady, onError }: CameraPreviewProps): ReactElement {
    const [clipUri, setClipUri] = useState<string>();
    const videoRef = useRef<HTMLVideoElement>(null);
    const stopRecordingRef = useRef<() => void>(null);

    useEffect(() => void clipUriPromise.then(setClipUri), []);

    useImperativeHandle(
      ref,
      () => ({
        async recordVideo(maxDurationSec) {
          const durationSec = Number(readSwitch('recordingDurationSec') ?? maxDurationSec);
          // play() rejects when load() interrupts it.
          videoRef.current?.play().catch(() => {});
          await new Promise<void>((resolve) => {
            stopRecordingRef.current = resolve;
            setTimeout(resolve, durationSec * 1000);
          });
          videoRef.current?.load();
          if (readSwitch('camera') === 'failing') {
            throw new Error('dev.camera=failing');
          }
          return { uri: await clipUriPromise, contentType: 'video/mp4' };
        },
        stopRecording: () => stopRecordingRef.current?.(),
      }),
      [],
    );

    return (
      <View style={style}>
        <video
          src={clipUri}
          style={VIDEO_STYLE}
          ref={videoRef}
          preload="auto"
          loop
          muted
          onLoadedData={readSwitch('camera') === 'unavailable' ? onError : onReady}
          onError={onError}
        />
      </View>
    );
  }

  return { requestPermission: async () => readSwitch('camera') !== 'denied', Preview };
}
