import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getProfile } from '@/lib/api/profile';
import { loadQueueState, saveQueueState } from '@/lib/uploadQueue/persistence';
import {
  apiMock,
  createAnalysisSummary,
  createErrorResponse,
  createFakeServices,
  createProfile,
  getRequestBodies,
  pressButton,
  setOnline,
} from '@/testing';
import { createQueueItem } from '@/testing/queueFixtures';
import { enterCode, openTab, renderApp, renderSignedInApp, submitEmail } from '@/testing/renderApp';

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

async function signInAsAnotherUser() {
  await submitEmail('sam@example.com');
  await enterCode('481702');
  await screen.findByText('History');
}

function mockAuthRoutes() {
  apiMock.onPost('/auth/sign-out').reply(204);
  apiMock.onPost('/auth/code').reply(204);
  apiMock
    .onPost('/auth/verify')
    .reply(200, { token: 'token-2', profile: createProfile({ id: 'user-2' }) });
}

function getRevokedAuthorizations() {
  return apiMock.history.post
    .filter(({ url }) => url === '/auth/sign-out')
    .map(({ headers }) => headers.Authorization);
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

  it('does not sign in with a token that an earlier install left in the keychain', async () => {
    const services = createFakeServices();
    await services.tokenStorage.saveToken('earlier-token');

    renderApp(services);

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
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
    mockAuthRoutes();
    await renderSignedInApp();

    await signOut();

    await waitFor(() => expect(getRevokedAuthorizations()).toEqual(['Bearer token']));
  });

  it('clears the profile, the cache and the images without waiting for the network', async () => {
    const services = await storeAccountWithResult();
    suspendRequests();
    renderApp(services);

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it("shows the next account none of the previous account's throws", async () => {
    renderApp(await storeAccountWithResult());
    await signOut();
    mockAuthRoutes();
    suspendRequests();

    await signInAsAnotherUser();
    await openTab('History');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('County final')).toBeNull();
  });
});

describe('sign-out without a connection', () => {
  beforeEach(async () => {
    apiMock.onPost('/auth/sign-out').networkError();
    await renderSignedInApp();
    setOnline(false);
    await signOut();
    await waitFor(() => expect(getRevokedAuthorizations()).toHaveLength(1));
    apiMock.reset();
    mockAuthRoutes();
  });

  it('revokes the token when the connection returns', async () => {
    setOnline(true);

    await waitFor(() => expect(getRevokedAuthorizations()).toEqual(['Bearer token']));
  });

  it('revokes the token before the next sign-in replaces it', async () => {
    await signInAsAnotherUser();

    expect(getRevokedAuthorizations()).toEqual(['Bearer token']);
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

it('saves a recording as a draft before a 401 during it returns to Sign in', async () => {
  await renderSignedInApp();
  await pressButton('Record throw');
  await pressButton('Start recording');
  apiMock.onGet('/me').reply(401, createErrorResponse('unauthorised'));
  await act(() => getProfile().catch(() => {}));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Stop recording' })));

  await screen.findByText('Your sign-in has expired');
  expect((await loadQueueState('user-1')).drafts).toHaveLength(1);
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
