import { useEffect, useImperativeHandle } from 'react';
import { RefreshControl, View } from 'react-native';

import type { CameraPreviewProps, DateTimePickerProps, VideoFile } from '@/services/types';

export const RECORDED_VIDEO = { uri: 'file:///cache/recorded.mov', contentType: 'video/quicktime' };
export const PICKED_VIDEO = { uri: 'file:///cache/picked.mp4', contentType: 'video/mp4' };

function createFakeCamera() {
  let finishRecording = (_video: VideoFile) => {};
  const recorder = {
    recordVideo: jest.fn(
      (maxDurationSec) =>
        new Promise<VideoFile>((resolve) => {
          finishRecording = resolve;
          setTimeout(resolve, maxDurationSec * 1000, RECORDED_VIDEO);
        }),
    ),
    stopRecording: jest.fn(() => finishRecording(RECORDED_VIDEO)),
  };

  function Preview({ ref, onReady, ...viewProps }: CameraPreviewProps) {
    useImperativeHandle(ref, () => recorder, []);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera reports once for each mount
    useEffect(() => onReady(), []);
    return <View testID="camera-preview" {...viewProps} />;
  }

  return { requestPermission: jest.fn(async () => true), Preview, recorder };
}

function createFakeClipFiles() {
  const fileNames = new Set<string>();
  return {
    fileNames,
    storeFile: jest.fn(async (_sourceUri, fileName) => void fileNames.add(fileName)),
    getFileUri: jest.fn(async (fileName) =>
      fileNames.has(fileName) ? `file:///documents/${fileName}` : null,
    ),
    deleteFile: jest.fn(async (fileName) => void fileNames.delete(fileName)),
    deleteTemporaryFile: jest.fn(async () => {}),
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}

function createFakeTokenStorage() {
  let savedToken: string | null = null;
  return {
    readToken: jest.fn(async () => savedToken),
    saveToken: jest.fn(async (token) => void (savedToken = token)),
    deleteToken: jest.fn(async () => void (savedToken = null)),
  };
}

/** Returns Services whose methods are mocks that succeed. */
export function createFakeServices() {
  const releaseLock = jest.fn();
  return {
    apiUrl: 'http://api.test',
    tokenStorage: createFakeTokenStorage(),
    camera: createFakeCamera(),
    gallery: {
      requestPermission: jest.fn(async () => true),
      pickVideo: jest.fn(async () => PICKED_VIDEO),
      getPendingVideo: jest.fn(async () => null),
    },
    videoMetadata: {
      readDurationSec: jest.fn(async () => 6),
      readSizeBytes: jest.fn(async () => 14_000_000),
    },
    clipFiles: createFakeClipFiles(),
    uploader: { uploadFile: jest.fn(async () => {}) },
    thumbnails: { createThumbnail: jest.fn(async () => 'file:///cache/thumbnail.jpg') },
    systemSettings: { openSettings: jest.fn(async () => {}) },
    haptics: { playFeedback: jest.fn() },
    speech: { speakText: jest.fn(async () => {}), stopSpeaking: jest.fn() },
    keepAwake: { acquireLock: jest.fn(() => releaseLock), releaseLock },
    DateTimePicker: (props: DateTimePickerProps) => <View testID="date-time-picker" {...props} />,
    RefreshControl,
    sharing: {
      shareText: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
      shareRemoteClip: jest.fn(async () => {}),
    },
  };
}
