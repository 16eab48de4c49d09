import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface SlideInProps {
  distance: number;
  children: ReactNode;
}

/** Slides its children up by distance on mount. withTiming obeys the reduce-motion setting. */
export function SlideIn({ distance, children }: SlideInProps) {
  const offset = useSharedValue(distance);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(0, { duration: 220 }));
  }, [offset]);
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
