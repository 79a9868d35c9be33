import { apiMock } from '@/testing/apiMock';
import { createErrorResponse } from '@/testing/fixtures';

import { setApiCredentials } from '../client';
import { getProfile } from '../profile';

afterEach(() => setApiCredentials(null));

it('sends the token as a bearer header', async () => {
  setApiCredentials({ token: 'abc', onRejected: jest.fn() });
  apiMock.onGet('/me').reply(200, {});

  await getProfile();

  expect(apiMock.history.get[0].headers.Authorization).toBe('Bearer abc');
});

it("rejects with the server's errorCode and reset time", async () => {
  const resetsAt = '2027-05-10T23:00:00Z';
  apiMock.onGet('/me').reply(429, createErrorResponse('quota_exceeded', { resetsAt }));

  await expect(getProfile()).rejects.toMatchObject({
    errorCode: 'quota_exceeded',
    resetsAt,
    isTransient: false,
  });
});

it('treats a lost connection as transient', async () => {
  apiMock.onGet('/me').networkError();

  await expect(getProfile()).rejects.toMatchObject({
    errorCode: 'network_error',
    isTransient: true,
  });
});

it.each([403, 502])("treats a proxy's %d page as transient", async (status) => {
  apiMock.onGet('/me').reply(status, '<html></html>');

  await expect(getProfile()).rejects.toMatchObject({ isTransient: true });
});

it('maps an unknown errorCode to internal_error', async () => {
  apiMock.onGet('/me').reply(400, createErrorResponse('added_in_a_later_release'));

  await expect(getProfile()).rejects.toMatchObject({ errorCode: 'internal_error' });
});

it.each([
  [401, 'unauthorised'],
  [403, 'account_deleted'],
])('reports a %d %s as a rejected token', async (status, errorCode) => {
  const onRejected = jest.fn();
  setApiCredentials({ token: 'abc', onRejected });
  apiMock.onGet('/me').reply(status, createErrorResponse(errorCode));

  await expect(getProfile()).rejects.toThrow();

  expect(onRejected).toHaveBeenCalledWith(errorCode);
});

it("ignores a late rejection of an earlier account's token", async () => {
  const onRejected = jest.fn();
  setApiCredentials({ token: 'earlier', onRejected });
  apiMock.onGet('/me').reply(() => {
    setApiCredentials({ token: 'current', onRejected });
    return [401, createErrorResponse('unauthorised')];
  });

  await expect(getProfile()).rejects.toThrow();

  expect(onRejected).not.toHaveBeenCalled();
});
