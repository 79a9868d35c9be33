import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveQueueState } from '@/lib/uploadQueue/persistence';
import { apiMock, createProfile, getRequestBodies, pressButton } from '@/testing';
import { createQueueItem } from '@/testing/queueFixtures';
import { openTab, renderApp, renderSignedInApp } from '@/testing/renderApp';
import { darkColors } from '@/utils/theme';

jest.useFakeTimers();

async function renderProfile(profile = createProfile()) {
  const app = await renderSignedInApp({ profile });
  await openTab('Profile');
  return app;
}

async function changePreference(rowName, optionName) {
  await pressButton(rowName);
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
}

it("shows today's quota and its reset time", async () => {
  await renderProfile();

  expect(await screen.findByText('3 of 10 analyses used today')).toBeOnTheScreen();
  expect(screen.getByText('Resets at midnight')).toBeOnTheScreen();
});

it('shows an unused quota once the cached day has ended', async () => {
  await renderProfile(
    createProfile({ quota: { dailyLimit: 10, usedCount: 10, resetsAt: '2026-01-01T00:00:00Z' } }),
  );

  expect(await screen.findByText('0 of 10 analyses used today')).toBeOnTheScreen();
});

it.each([
  ['Main event', 'Hammer', { defaultEvent: 'hammer' }],
  ['Throwing hand', 'Left', { handedness: 'left' }],
  ['Units', 'Feet', { units: 'ft' }],
])('saves %s as %s', async (label, optionName, expectedUpdate) => {
  await renderProfile();

  await changePreference(new RegExp(`^${label}`), optionName);

  await screen.findByRole('button', { name: `${label}, ${optionName}`, busy: false });
  expect(getRequestBodies('patch', '/me')).toEqual([expectedUpdate]);
});

it('reports a preference that was not saved, and shows the old value', async () => {
  await renderProfile();
  apiMock.onPatch('/me').networkError();

  await changePreference('Units, Metres', 'Feet');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Units, Metres' })).toBeOnTheScreen();
});

it('keeps the chosen appearance after a restart', async () => {
  const { services, unmount } = await renderProfile();
  await changePreference('Appearance, System', 'Dark');
  await screen.findByRole('button', { name: 'Appearance, Dark', busy: false });

  unmount();
  renderApp(services);
  await openTab('Profile');

  expect(await screen.findByText('Appearance')).toHaveStyle({ color: darkColors.onSurface });
});

it('shares the export as a CSV file that Excel reads as UTF-8', async () => {
  apiMock.onGet('/me/export').reply(200, 'athlete\r\nZoë\r\n');
  const { services } = await renderProfile();

  await pressButton('Export my data');

  await waitFor(() =>
    expect(services.sharing.shareTextFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^sectorline-[\d-]+\.csv$/),
      content: '\uFEFFathlete\r\nZoë\r\n',
      mimeType: 'text/csv',
    }),
  );
});

it('reports a failed export', async () => {
  apiMock.onGet('/me/export').networkError();
  await renderProfile();

  await pressButton('Export my data');

  expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
});

it('warns before signing out with an unsent clip', async () => {
  await saveQueueState('user-1', {
    drafts: [],
    items: [createQueueItem({ state: { status: 'cancelled' } })],
  });
  await renderProfile();

  await pressButton('Sign out');

  expect(await screen.findByText('1 clip not sent yet')).toBeOnTheScreen();
});

it.each([
  ['How scoring works', 'One scale for everyone'],
  ['Privacy', 'Only the trimmed clip'],
])('opens %s', async (rowName, expectedHeading) => {
  await renderProfile();

  await pressButton(rowName);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
