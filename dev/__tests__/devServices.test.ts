import { camera } from '@/services/camera';

import { createDevServices } from '../devServices';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'studio.local:8081' } }));
jest.mock('../browser/browserServices', () => ({}));

it('gives a phone the device services', () => {
  expect(createDevServices().camera).toBe(camera);
});

it('points a phone at the API on the host that served the bundle', () => {
  expect(createDevServices().apiUrl).toBe('http://studio.local:5100');
});
