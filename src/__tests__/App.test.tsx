import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { loadQueueState, saveQueueState } from '@/lib/uploadQueue/persistence';
import {
  apiMock,
  createAnalysisSummary,
  createErrorResponse,
  createFakeServices,
  createProfile,
  getRequestBodies,
  setOnline,
} from '@/testing';
import { createQueueItem } from '@/testing/queueFixtures';
import {
  enterCode,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  submitEmail,
} from '@/testing/renderApp';

jest.useFakeTimers();

/** Runs the app until one result is persisted, closes it, and returns its services. */
async function storeAccountWithResult() {
  const { services, unmount } = await renderSignedInApp({
    analyses: [createAnalysisSummary({ title: 'County final' })],
  });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('queryCache:user-1')).toContain('Firm up your block leg'),
  );
  unmount();
  apiMock.reset();
  return services;
}

function suspendRequests() {
  apiMock.onAny().reply(() => new Promise(() => {}));
}

async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('E-mail');
}

describe('launch', () => {
  it('shows the cached History without waiting for the network', async () => {
    const services = await storeAccountWithResult();
    suspendRequests();

    renderApp(services);
    await openTab('History');

    expect(await screen.findByText('County final')).toBeOnTheScreen();
  });

  it('opens a recent result offline although it was never opened online', async () => {
    const services = await storeAccountWithResult();
    setOnline(false);
    renderApp(services);
    await openTab('History');

    await pressButton(/County final/);

    expect(await screen.findByText('Firm up your block leg')).toBeOnTheScreen();
  });

  it('deletes a token that an earlier install left in the keychain', async () => {
    const services = createFakeServices();
    await services.tokenStorage.saveToken('earlier-token');

    renderApp(services);

    await screen.findByLabelText('E-mail');
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it("sends the phone's time zone when the profile has another", async () => {
    await renderSignedInApp({ profile: createProfile({ timeZone: 'UTC' }) });

    await waitFor(() =>
      expect(getRequestBodies('patch', '/me')).toEqual([{ timeZone: 'Europe/London' }]),
    );
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    apiMock.onPost('/auth/sign-out').reply(204);
    await renderSignedInApp();

    await signOut();

    expect(apiMock.history.post).toMatchObject([
      { url: '/auth/sign-out', headers: { Authorization: 'Bearer token' } },
    ]);
  });

  it('clears the token, the cache and the images without waiting for the network', async () => {
    const services = await storeAccountWithResult();
    suspendRequests();
    renderApp(services);

    await signOut();

    expect(await services.tokenStorage.readToken()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it("shows the next account none of the previous account's throws", async () => {
    renderApp(await storeAccountWithResult());
    await signOut();
    apiMock.onPost('/auth/code').reply(204);
    apiMock
      .onPost('/auth/verify')
      .reply(200, { token: 'token-2', profile: createProfile({ id: 'user-2' }) });
    suspendRequests();

    await submitEmail('sam@example.com');
    await enterCode('481702');
    await openTab('History');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('County final')).toBeNull();
  });
});

describe('an expired sign-in', () => {
  beforeEach(() => {
    apiMock.onGet('/me').replyOnce(401, createErrorResponse('unauthorised'));
  });

  it('returns to Sign in with the reason and the address', async () => {
    await renderSignedInApp();

    expect(await screen.findByText('Your sign-in has expired')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@example.com');
  });

  it('keeps the upload queue', async () => {
    await saveQueueState('user-1', {
      drafts: [],
      items: [createQueueItem({ state: { status: 'cancelled' } })],
    });

    await renderSignedInApp();

    await screen.findByText('Your sign-in has expired');
    expect((await loadQueueState('user-1')).items).toHaveLength(1);
  });
});

it('restarts signed in after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const profileThatCannotRender = createProfile({ email: {} });
  await renderSignedInApp({ profile: profileThatCannotRender });
  await openTab('Profile');

  await pressButton('Restart');

  expect(await screen.findByText('History')).toBeOnTheScreen();
  consoleError.mockRestore();
});
