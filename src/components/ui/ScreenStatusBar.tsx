import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '@/contexts/ThemeContext';

/** Matches the status bar to the nearest theme while the screen is focused. */
export function ScreenStatusBar() {
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null;
}
