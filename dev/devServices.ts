import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { createBrowserServices } from './browser/browserServices';

const DEFAULT_API_PORT = '5100';

function buildApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

/** The API runs beside the bundler, so it is on whichever host served this bundle. */
export function createDevServices(): Services {
  if (Platform.OS === 'web') {
    return createBrowserServices(buildApiUrl(window.location.hostname));
  }
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) {
    throw new Error('expoConfig.hostUri is not set: the dev entry point requires `expo start`');
  }
  return createDeviceServices(buildApiUrl(new URL(`http://${hostUri}`).hostname));
}
