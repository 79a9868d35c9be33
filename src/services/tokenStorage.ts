import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),

  saveToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
