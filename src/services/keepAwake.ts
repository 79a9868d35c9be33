import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from './types';

let lockCount = 0;

export const keepAwake: KeepAwake = {
  acquireLock() {
    lockCount += 1;
    const tag = `lock-${lockCount}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
