import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';

import { createQueryClient } from './queryClient';
import { serialiseCache, shouldPersistQuery } from './serialiseCache';

/** Change this value when a persisted response changes shape, to discard older caches. */
const CACHE_FORMAT_VERSION = '1';

/** One account's server data, in memory and on disk. */
export interface AccountCache {
  queryClient: QueryClient;
  persistOptions: PersistQueryClientProviderProps['persistOptions'];
  /** Deletes the persisted queries and the cached images, and stops further writes. */
  clearCache: () => Promise<void>;
}

export function createAccountCache(userId: string): AccountCache {
  let isCleared = false;

  const persister = createAsyncStoragePersister({
    key: `queryCache:${userId}`,
    serialize: serialiseCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // The persister throttles its writes, so one can arrive after clearCache.
      setItem: (key, value) => (isCleared ? undefined : AsyncStorage.setItem(key, value)),
    },
  });

  return {
    queryClient: createQueryClient(),
    persistOptions: {
      persister,
      maxAge: Infinity,
      buster: CACHE_FORMAT_VERSION,
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    },
    clearCache: async () => {
      isCleared = true;
      await Promise.all([
        persister.removeClient(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
      ]);
    },
  };
}
