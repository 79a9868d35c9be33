import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, pressButton } from '@/testing';
import { openTab, renderSignedInApp } from '@/testing/renderApp';

jest.useFakeTimers();

beforeEach(async () => {
  await renderSignedInApp();
  await openTab('Profile');
  await pressButton('Edit profile');
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Sam Lee');
});

it('shows the saved name on Profile', async () => {
  await pressButton('Save');

  expect(await screen.findByText('Sam Lee')).toBeOnTheScreen();
});

it('keeps the typed name when the save fails', async () => {
  apiMock.onPatch('/me').networkError();

  await pressButton('Save');

  await screen.findByText(/Check your signal/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sam Lee');
});

it('asks before leaving with unsaved changes', async () => {
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the unchanged Profile on Discard', async () => {
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByText('Alex Morgan')).toBeOnTheScreen();
});
