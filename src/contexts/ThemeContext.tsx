import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { darkTheme, lightTheme, type Theme } from '@/utils/theme';

const APPEARANCE_STORAGE_KEY = 'appearance';
const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
  appearance: Appearance;
  saveAppearance: (appearance: Appearance) => Promise<void>;
}

const ThemeContext = createContext<Theme>(darkTheme);
const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Renders nothing until the saved appearance is read, so the wrong theme never flashes. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(APPEARANCE_STORAGE_KEY).then(
      (storedValue) => setAppearance(appearanceSchema.parse(storedValue)),
      () => setAppearance('system'),
    );
  }, []);

  const setting = useMemo(
    () =>
      appearance && {
        appearance,
        saveAppearance: (nextAppearance: Appearance) => {
          setAppearance(nextAppearance);
          return AsyncStorage.setItem(APPEARANCE_STORAGE_KEY, nextAppearance);
        },
      },
    [appearance],
  );

  if (!setting) return null;
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}

/** Forces the dark theme on content that lies on video or the brand gradient. */
export function DarkTheme({ children }: PropsWithChildren) {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, 'ThemeProvider');
}
