import { useCallback, useRef } from 'react';
import { AccessibilityInfo, type ScrollView, type View } from 'react-native';

/** Returns the ref for a ScrollView and scroll functions that obey the reduce-motion setting. */
export function useScrollControl() {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToOffset = useCallback(async (y: number) => {
    // Home uses this hook, so useReducedMotion would start Reanimated's runtime during launch.
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, []);
  /** The parent of child must start at the top of the scroll content. */
  const scrollToChild = useCallback(
    (child: View | null) => child?.measure((_x, y) => scrollToOffset(y)),
    [scrollToOffset]
  );
  return { scrollRef, scrollToOffset, scrollToChild };
}
