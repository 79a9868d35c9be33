import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AuthProvider } from '@/contexts/AuthContext';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { registerDeviceListeners } from '@/lib/query/deviceListeners';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/CrashScreen';
import type { Services } from '@/services/types';

void SplashScreen.preventAutoHideAsync();
registerDeviceListeners();

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
            <ServicesProvider services={services}>
              <AuthProvider>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </AuthProvider>
            </ServicesProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
