import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function useScrollToStart(): [RefObject<ScrollView | null>, () => void] {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  return [scrollRef, () => scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced })];
}
