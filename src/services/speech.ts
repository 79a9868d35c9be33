import { speak, stop } from 'expo-speech';

import type { Speech } from './types';

// An Android phone without a speech engine calls none of the callbacks.
const UTTERANCE_TIMEOUT_MS = 15_000;

export const speech: Speech = {
  speakText: (text) =>
    new Promise((resolve) => {
      const timeoutId = setTimeout(resolve, UTTERANCE_TIMEOUT_MS);
      const finishUtterance = (): void => {
        clearTimeout(timeoutId);
        resolve();
      };
      speak(text, {
        language: 'en-GB',
        // iOS then manages the audio session, and lowers the user's music instead of stopping it.
        useApplicationAudioSession: false,
        onDone: finishUtterance,
        onStopped: finishUtterance,
        onError: finishUtterance,
      });
    }),

  stopSpeaking: () => void stop(),
};
