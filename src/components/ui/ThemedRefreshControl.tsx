import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

export function ThemedRefreshControl(refreshProps: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.onSurfaceVariant}
      colors={[colors.actionText]}
      progressBackgroundColor={colors.surface}
      {...refreshProps}
    />
  );
}
