import { useEffect, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useNativeGesture, usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_DISTANCE = 160;
const SLIDE_CONFIG = { duration: 220 };
/** Below the 8 dp at which an Android ScrollView intercepts the touch and cancels the gesture. */
const ACTIVATION_DISTANCE = 7;
const CLOSE_DISTANCE = 120;
/** The release velocity is extrapolated over this time, so that a short fling closes the sheet. */
const PROJECTION_SECONDS = 0.1;
const HEADER_HIT_AREA = { top: 0, height: 64 };

/** Slides a sheet in and out, and closes it on a downward drag. withTiming obeys reduce-motion. */
export function useSheetDrag(isVisible: boolean, onClose: () => void) {
  const offset = useSharedValue(SLIDE_DISTANCE);
  const [isContentScrolled, setIsContentScrolled] = useState(false);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : offset.get() + SLIDE_DISTANCE, SLIDE_CONFIG));
  }, [isVisible, offset]);

  const scrollGesture = useNativeGesture();
  const dragGesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    failOffsetY: -ACTIVATION_DISTANCE,
    block: scrollGesture,
    // On scrolled content a downward drag must scroll back, so only the header moves the sheet.
    hitSlop: isContentScrolled ? HEADER_HIT_AREA : 0,
    onUpdate: ({ translationY }) => offset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      if (!canceled && translationY + velocityY * PROJECTION_SECONDS > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0, SLIDE_CONFIG));
      }
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsContentScrolled(event.nativeEvent.contentOffset.y > 0);
  }

  return { dragGesture, scrollGesture, animatedStyle, handleScroll };
}
