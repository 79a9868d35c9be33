import { fireEvent, render, screen } from '@testing-library/react-native';

import type { AnalysisSummary, Profile } from '@/lib/api/types';
import { saveSession } from '@/lib/storedSession';

import { App } from '../../App';
import { apiMock } from './apiMock';
import { createFakeServices } from './fakeServices';
import { createAnalysisDetail, createAnalysisPage, createAthlete, createProfile } from './fixtures';
import { pressButton } from './userEvents';

/** Answers the requests that the app makes for any signed-in account. */
export function mockAccountRoutes(initialProfile: Profile, analyses: AnalysisSummary[] = []): void {
  let profile = initialProfile;
  apiMock.onGet('/me').reply(() => [200, profile]);
  apiMock.onPatch('/me').reply((request) => {
    profile = { ...profile, ...JSON.parse(request.data) };
    return [200, profile];
  });
  apiMock.onGet('/athlete-labels').reply(200, { athletes: [createAthlete()] });
  apiMock.onGet('/analyses').reply(200, createAnalysisPage(analyses));
  for (const analysis of analyses) {
    apiMock.onGet(`/analyses/${analysis.id}`).reply(200, createAnalysisDetail(analysis));
  }
}

/** Renders the whole app. Pass the services of an earlier render to simulate a restart. */
export function renderApp(services = createFakeServices()) {
  return { ...render(<App services={services} />), services };
}

/** Renders the whole app with a stored session. */
export async function renderSignedInApp({
  profile = createProfile(),
  analyses = [] as AnalysisSummary[],
} = {}) {
  const services = createFakeServices();
  await saveSession(services.tokenStorage, { token: 'token', profile });
  mockAccountRoutes(profile, analyses);
  return renderApp(services);
}

/** Finds the tab by its text, because its role differs between iOS and Android. */
export async function openTab(name: 'History' | 'Profile'): Promise<void> {
  fireEvent.press(await screen.findByText(name));
}

export async function submitEmail(email: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressButton('Send code');
}

export async function enterCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}
