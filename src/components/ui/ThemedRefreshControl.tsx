import type { RefreshControlProps } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

export function ThemedRefreshControl(refreshProps: RefreshControlProps) {
  const { RefreshControl } = useServices();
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
