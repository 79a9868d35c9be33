import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createDeviceServices } from '../deviceServices';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-video-thumbnails', () => ({
  getThumbnailAsync: jest.fn(async () => ({ uri: 'file:///cache/1.jpg' })),
}));

const services = createDeviceServices('https://api.test');

it("opens the app's page in the system settings", async () => {
  await services.systemSettings.openSettings();

  expect(openSettings).toHaveBeenCalled();
});

it('requests a thumbnail at a whole number of milliseconds', async () => {
  await services.thumbnails.createThumbnail('file:///1.mp4', 1.23456);

  expect(getThumbnailAsync).toHaveBeenCalledWith(
    'file:///1.mp4',
    expect.objectContaining({ time: 1235 }),
  );
});

it('plays success as a notification', () => {
  services.haptics.playFeedback('success');

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

it("releases one keep-awake lock without releasing another screen's", () => {
  const releaseFirstLock = services.keepAwake.acquireLock();
  services.keepAwake.acquireLock();

  releaseFirstLock();

  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});
