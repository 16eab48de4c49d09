import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns the ref for a ScrollView and scroll functions that obey the reduce-motion setting. */
export function useScrollControl() {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToOffset = useCallback(
    (y: number) => scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    [isMotionReduced]
  );
  /** The parent of child must start at the top of the scroll content. */
  const scrollToChild = useCallback(
    (child: View | null) => child?.measure((_x, y) => scrollToOffset(y)),
    [scrollToOffset]
  );
  return { scrollRef, scrollToOffset, scrollToChild };
}
