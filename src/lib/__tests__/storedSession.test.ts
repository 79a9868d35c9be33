import { apiMock } from '@/testing/apiMock';
import { createFakeServices } from '@/testing/fakeServices';
import { createErrorResponse, createProfile } from '@/testing/fixtures';

import { revokeOrphanedToken, saveSession, saveSessionProfile } from '../storedSession';

const { tokenStorage } = createFakeServices();

beforeEach(() => tokenStorage.saveToken('token'));

describe('revokeOrphanedToken', () => {
  it.each([
    [204, undefined],
    [401, createErrorResponse('unauthorised')],
  ])('deletes the token after status=%d', async (status, body) => {
    apiMock.onPost('/auth/sign-out').reply(status, body);

    await revokeOrphanedToken(tokenStorage);

    expect(await tokenStorage.readToken()).toBeNull();
  });

  it('keeps the token after a transient error', async () => {
    apiMock.onPost('/auth/sign-out').reply(503);

    await revokeOrphanedToken(tokenStorage);

    expect(await tokenStorage.readToken()).toBe('token');
  });

  it("does not revoke an active session's token", async () => {
    await saveSessionProfile(createProfile());

    await revokeOrphanedToken(tokenStorage);

    expect(apiMock.history.post).toEqual([]);
  });

  it('resolves when the token cannot be read', async () => {
    tokenStorage.readToken.mockRejectedValueOnce(new Error('Decryption failed'));

    await expect(revokeOrphanedToken(tokenStorage)).resolves.toBeUndefined();
  });

  it('keeps a token that was saved during the request', async () => {
    apiMock.onPost('/auth/sign-out').reply(async () => {
      await saveSession(tokenStorage, { token: 'token-2', profile: createProfile() });
      return [204];
    });

    await revokeOrphanedToken(tokenStorage);

    expect(await tokenStorage.readToken()).toBe('token-2');
  });
});
