import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Keeps the display on while the screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));
}
