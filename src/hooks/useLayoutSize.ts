import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/utils/geometry';

/** Return a view's size, which is the window's until it is measured, and its onLayout handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  return [size, (event) => setSize(event.nativeEvent.layout)];
}
