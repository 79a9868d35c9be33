import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AuthContext } from '@/contexts/AuthContext';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { UploadQueueProvider } from '@/contexts/UploadQueueContext';
import type { Profile } from '@/lib/api/types';
import { queryKeys } from '@/lib/query/queryKeys';
import type { RootStackParamList } from '@/navigation/types';

import { createFakeServices } from './fakeServices';
import { createProfile } from './fixtures';

const ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'Tabs',
  'Camera',
  'Trim',
  'Setup',
  'Processing',
  'PracticeSetup',
  'Practice',
  'Result',
  'EditAnalysis',
  'ComparePicker',
  'Compare',
  'Scoring',
];

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

interface ProviderOptions {
  services?: ReturnType<typeof createFakeServices>;
  profile?: Profile;
}

interface ScreenOptions extends ProviderOptions {
  params?: object;
}

function createProviders({
  services = createFakeServices(),
  profile = createProfile(),
}: ProviderOptions) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  queryClient.setQueryData(queryKeys.profile, profile);
  const session = { token: 'token', userId: profile.id, initialProfile: profile };
  const auth = { state: { status: 'signedIn', session } };

  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <ServicesProvider services={services}>
          <AuthContext value={auth}>
            <QueryClientProvider client={queryClient}>
              <UploadQueueProvider>
                <ToastProvider>{children}</ToastProvider>
              </UploadQueueProvider>
            </QueryClientProvider>
          </AuthContext>
        </ServicesProvider>
      </GestureHandlerRootView>
    );
  }

  function NavigableProviders({ children }: PropsWithChildren) {
    return (
      <Providers>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Subject">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Providers>
    );
  }

  return { Providers, NavigableProviders, services, queryClient };
}

/** Renders a component as part of a signed-in screen. */
export function renderWithProviders(element: ReactElement, options: ProviderOptions = {}) {
  const { NavigableProviders, services, queryClient } = createProviders(options);
  return { ...render(element, { wrapper: NavigableProviders }), services, queryClient };
}

export function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: ProviderOptions = {},
) {
  const { NavigableProviders, services, queryClient } = createProviders(options);
  return { ...renderHook(useHook, { wrapper: NavigableProviders }), services, queryClient };
}

/** Renders a signed-in screen as the route "Subject", above "Tabs". Other routes are blank. */
export function renderScreen(Screen: ComponentType, { params, ...options }: ScreenOptions = {}) {
  const { Providers, services, queryClient } = createProviders(options);
  const navigation = createNavigationContainerRef();
  const initialState = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Subject', params }] };
  const view = render(
    <NavigationContainer ref={navigation} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Subject" component={Screen} />
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={BlankScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: Providers },
  );
  return {
    ...view,
    services,
    queryClient,
    navigation,
    getCurrentRoute: () => navigation.getCurrentRoute(),
  };
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}
