import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '../camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderPreview(recording: object | null = { uri: 'file:///cache/Camera/1.mov' }) {
  const nativeView = { recordAsync: jest.fn(async () => recording), stopRecording: jest.fn() };
  const ref = createRef();
  render(<camera.Preview ref={ref} />, { createNodeMock: () => nativeView });
  return { nativeView, recorder: ref.current };
}

it.each([true, false])('reports granted=%s', async (granted) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

it('opens the back camera in video mode without the microphone', () => {
  renderPreview();

  expect(screen.root.props).toMatchObject({ mode: 'video', facing: 'back', mute: true });
});

it('records H.264 with maxDuration in seconds', async () => {
  const { recorder, nativeView } = renderPreview();

  await recorder.recordVideo(20);

  expect(nativeView.recordAsync).toHaveBeenCalledWith({ maxDuration: 20, codec: 'avc1' });
});

it.each([
  ['file:///cache/Camera/1.mov', 'video/quicktime'],
  ['file:///cache/Camera/1.mp4', 'video/mp4'],
])('gives %s the type %s', async (uri, contentType) => {
  expect(await renderPreview({ uri }).recorder.recordVideo(20)).toEqual({ uri, contentType });
});

it('rejects when the camera returns no file', async () => {
  await expect(renderPreview(null).recorder.recordVideo(20)).rejects.toThrow('no file');
});

it('stops the native recording', () => {
  const { recorder, nativeView } = renderPreview();

  recorder.stopRecording();

  expect(nativeView.stopRecording).toHaveBeenCalled();
});
