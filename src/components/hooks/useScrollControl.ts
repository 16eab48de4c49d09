import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns the ref for a ScrollView and a scroll function that obeys the reduce-motion setting. */
export function useScrollControl() {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToOffset = (y: number) =>
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  return { scrollRef, scrollToOffset };
}
