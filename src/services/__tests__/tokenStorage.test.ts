import { tokenStorage } from '../tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

beforeEach(() => tokenStorage.saveToken('token'));

it('reads the saved token', async () => {
  expect(await tokenStorage.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});
