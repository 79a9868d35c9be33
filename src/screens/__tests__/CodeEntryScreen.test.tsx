import { screen } from '@testing-library/react-native';

import {
  apiMock,
  createErrorResponse,
  createProfile,
  getRequestBodies,
  pressButton,
} from '@/testing';
import { enterCode, mockAccountRoutes, renderApp, submitEmail } from '@/testing/renderApp';

jest.useFakeTimers();

async function renderCodeEntry() {
  apiMock.onPost('/auth/code').reply(204);
  const app = renderApp();
  await submitEmail('alex@example.com');
  await screen.findByText('Code on its way');
  return app;
}

function mockVerification(profile) {
  apiMock.onPost('/auth/verify').reply(200, { token: 'new-token', profile });
  mockAccountRoutes(profile);
}

it('stores the token and opens the tabs after the sixth digit', async () => {
  mockVerification(createProfile());
  const { services } = await renderCodeEntry();

  await enterCode('481702');

  expect(await screen.findByText('History')).toBeOnTheScreen();
  expect(services.tokenStorage.saveToken).toHaveBeenCalledWith('new-token');
});

it('leads a new account to Onboarding', async () => {
  mockVerification(createProfile({ displayName: null }));
  await renderCodeEntry();

  await enterCode('481702');

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it.each([
  ['wrong_code', /isn't right/],
  ['code_expired', /has expired/],
  ['too_many_attempts', /Too many wrong attempts/],
  ['account_deleted', /has been deleted/],
])('explains %s and clears the digits', async (errorCode, expectedMessage) => {
  apiMock.onPost('/auth/verify').reply(401, createErrorResponse(errorCode));
  await renderCodeEntry();

  await enterCode('481702');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('sends the same code again after a lost connection', async () => {
  apiMock.onPost('/auth/verify').networkErrorOnce();
  mockVerification(createProfile());
  await renderCodeEntry();
  await enterCode('481 702');

  await pressButton('Try again');

  await screen.findByText('History');
  expect(getRequestBodies('post', '/auth/verify').map(({ code }) => code)).toEqual([
    '481702',
    '481702',
  ]);
});

it('offers no resend during the countdown', async () => {
  await renderCodeEntry();

  expect(screen.getByText('Resend in 0:30')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

it('resends the code after 30 seconds in another app', async () => {
  await renderCodeEntry();
  jest.setSystemTime(Date.now() + 30_000);

  await pressButton('Resend code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/code')).toHaveLength(2);
});
