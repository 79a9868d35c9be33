import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveQueueState } from '@/lib/uploadQueue/persistence';
import { apiMock, pressButton } from '@/testing';
import { createQueueItem } from '@/testing/queueFixtures';
import { openTab, renderSignedInApp } from '@/testing/renderApp';

jest.useFakeTimers();

async function renderDeleteData(confirmation) {
  const app = await renderSignedInApp();
  await openTab('Profile');
  await pressButton('Delete my data');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), confirmation);
  return app;
}

it('disables the button until the word is typed', async () => {
  await renderDeleteData('DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it("accepts the word with a keyboard's case and trailing space", async () => {
  await renderDeleteData('Delete ');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
});

it('signs out and confirms the deletion', async () => {
  apiMock.onPost('/me/delete').reply(204);
  await renderDeleteData('DELETE');

  await pressButton('Delete everything');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});

it('removes the token, the cache and the upload queue from the phone', async () => {
  apiMock.onPost('/me/delete').reply(204);
  await saveQueueState('user-1', {
    drafts: [],
    items: [createQueueItem({ state: { status: 'cancelled' } })],
  });
  const { services } = await renderDeleteData('DELETE');

  await pressButton('Delete everything');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(await services.tokenStorage.readToken()).toBeNull();
});

it('stays signed in when the request fails', async () => {
  apiMock.onPost('/me/delete').networkError();
  const { services } = await renderDeleteData('DELETE');

  await pressButton('Delete everything');

  await screen.findByText(/Check your signal/);
  expect(await services.tokenStorage.readToken()).toBe('token');
});
