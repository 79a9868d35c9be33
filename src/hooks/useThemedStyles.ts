import { useMemo } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { Theme } from '@/utils/theme';

/** `createStyles` must be a module-level function, because its identity is the memo key. */
export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
