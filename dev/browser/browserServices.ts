import type { KeepAwake, Services, Speech, TokenStorage } from '@/services/types';

import { createCamera } from './camera';
import { clipFiles } from './clipFiles';
import { appendToLog } from './controls';
import { BrowserDateTimePicker } from './dateTimePicker';
import { gallery } from './gallery';
import { BrowserRefreshControl } from './refreshControl';
import { sharing } from './sharing';
import { uploader } from './uploader';
import { thumbnails, videoMetadata } from './video';

const TOKEN_KEY = 'dev.sessionToken';

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const speech: Speech = {
  // A headless browser has no voices and never ends an utterance, so this does not wait for it.
  async speakText(text) {
    appendToLog('spokenTexts', text);
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  },
  stopSpeaking: () => speechSynthesis.cancel(),
};

const keepAwake: KeepAwake = {
  acquireLock() {
    appendToLog('deviceEvents', 'keepAwake:on');
    return () => appendToLog('deviceEvents', 'keepAwake:off');
  },
};

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage,
    camera: createCamera(),
    gallery,
    videoMetadata,
    clipFiles,
    uploader,
    thumbnails,
    systemSettings: { openSettings: async () => appendToLog('deviceEvents', 'openSettings') },
    haptics: { playFeedback: (feedback) => appendToLog('deviceEvents', `haptics:${feedback}`) },
    speech,
    keepAwake,
    sharing,
    DateTimePicker: BrowserDateTimePicker,
    RefreshControl: BrowserRefreshControl,
  };
}
