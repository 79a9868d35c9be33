import { openSettings } from 'expo-linking';
import { RefreshControl } from 'react-native';

import { camera } from './camera';
import { clipFiles } from './clipFiles';
import { SystemDateTimePicker } from './dateTimePicker';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { sharing } from './sharing';
import { speech } from './speech';
import { thumbnails } from './thumbnails';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';
import { uploader } from './uploader';
import { videoMetadata } from './videoMetadata';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage,
    camera,
    gallery,
    videoMetadata,
    clipFiles,
    uploader,
    thumbnails,
    systemSettings: { openSettings },
    haptics,
    speech,
    keepAwake,
    sharing,
    DateTimePicker: SystemDateTimePicker,
    RefreshControl,
  };
}
