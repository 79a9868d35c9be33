import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createProfile, getRequestBodies, pressButton } from '@/testing';
import { renderApp, renderSignedInApp } from '@/testing/renderApp';

jest.useFakeTimers();

async function renderOnboarding(displayName) {
  const app = await renderSignedInApp({ profile: createProfile({ displayName: null }) });
  fireEvent.changeText(await screen.findByLabelText('Display name'), displayName);
  return app;
}

it('requires a display name', async () => {
  await renderOnboarding('   ');

  await pressButton('Start analysing');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

it('saves the profile and opens the tabs', async () => {
  await renderOnboarding(' Sam ');
  for (const name of ['Javelin', 'Left', 'Feet'])
    fireEvent.press(screen.getByRole('radio', { name }));

  await pressButton('Start analysing');

  await screen.findByText('History');
  expect(getRequestBodies('patch', '/me')).toEqual([
    { displayName: 'Sam', defaultEvent: 'javelin', handedness: 'left', units: 'ft' },
  ]);
});

it('keeps the form when the save fails', async () => {
  await renderOnboarding('Sam');
  apiMock.onPatch('/me').networkError();

  await pressButton('Start analysing');

  await screen.findByText(/Check your signal/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sam');
});

it('resumes after a restart before the save', async () => {
  const { services, unmount } = await renderOnboarding('Sam');

  unmount();
  renderApp(services);

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('returns to Sign in for another address', async () => {
  await renderOnboarding('');

  await pressButton('Use another e-mail address');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
});
