import { useWindowDimensions } from 'react-native';

import type { Size } from '@/utils/geometry';

const WINDOW_HEIGHT_FRACTIONS = { 1: 0.3, 2: 0.24 };

/**
 * Return the size of each of `playerCount` stacked players. It is independent of a clip's shape,
 * so the content below stays on screen for portrait clips too.
 */
export function usePlayerViewport(playerCount: 1 | 2): Size {
  const { width, height } = useWindowDimensions();
  return { width, height: Math.round(height * WINDOW_HEIGHT_FRACTIONS[playerCount]) };
}
