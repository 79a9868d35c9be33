import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'sessionToken';
// The iOS keychain survives a reinstall and AsyncStorage does not, so a token without this flag
// belongs to an earlier installation.
const TOKEN_SAVED_FLAG_KEY = 'hasSavedSessionToken';

export const tokenStorage: TokenStorage = {
  async readToken() {
    if (await AsyncStorage.getItem(TOKEN_SAVED_FLAG_KEY)) {
      return SecureStore.getItemAsync(TOKEN_KEY);
    }
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    return null;
  },

  async saveToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(TOKEN_SAVED_FLAG_KEY, 'true');
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
