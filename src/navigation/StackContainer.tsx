import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/utils/theme';

import { RootStack } from './RootStack';

/** A themed root stack. Its screens are portrait and draw their own headers. */
export function StackContainer({ children }: PropsWithChildren) {
  const navigationTheme = useThemedStyles(createNavigationTheme);
  const { background } = navigationTheme.colors;

  // The root view shows behind the screens during a rotation.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={SplashScreen.hide}>
      <RootStack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait_up' }}>
        {children}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

const createNavigationTheme = ({ colors, isDark }: Theme): NavigationTheme => ({
  dark: isDark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.actionText,
    background: colors.screenBackground,
    card: colors.screenBackground,
    text: colors.onSurface,
    border: colors.divider,
    notification: colors.statusError,
  },
});
