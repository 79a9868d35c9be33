import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';

import { useAuth } from '@/contexts/AuthContext';
import { UploadQueueProvider } from '@/contexts/UploadQueueContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { LaunchScreen } from '@/screens/LaunchScreen';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const { state } = useAuth();
  const areFontsReady = useAppFonts();

  if (!areFontsReady || state.status === 'loading') return <LaunchScreen />;
  if (state.status === 'signedOut') return <SignedOutNavigator />;

  const { queryClient, persistOptions } = state.session.cache;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <UploadQueueProvider>
        <SignedInNavigator />
      </UploadQueueProvider>
    </PersistQueryClientProvider>
  );
}
