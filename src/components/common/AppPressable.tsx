import { useRef } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { isDoubleTap, isSamePosition, type Tap } from '@/helpers/double-tap.helper';

/** accessibilityRole and accessibilityState would bypass getVoiceOverProps: use role and aria-*. */
interface AppPressableProps
  extends Omit<PressableProps, 'accessibilityRole' | 'accessibilityState' | 'onPressIn'> {
  onPress: () => void;
}

/** Shared by all instances: the second tap may hit a control that replaced the first one. */
let lastAcceptedTap: Tap | null = null;

function isRepeatedTap(tap: Tap): boolean {
  return lastAcceptedTap !== null && isDoubleTap(lastAcceptedTap, tap);
}

/** Returns null for a keyboard or TalkBack activation, whose position is missing or (0, 0). */
function getTap(event?: GestureResponderEvent): Tap | null {
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) {
    return null;
  }
  // The time of the touch, not of this call, which a slow render can delay beyond the timeout.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { pageX, pageY, timestamp };
}

/**
 * iOS has no trait for the radio, checkbox and tab roles or the checked and expanded states, and
 * React Native substitutes English words. VoiceOver localizes the button and selected traits.
 */
function getVoiceOverProps(props: PressableProps): PressableProps {
  if (props.role === 'switch' || props.role === undefined) {
    return props;
  }
  const { 'aria-checked': checked, 'aria-expanded': expanded, ...otherProps } = props;
  const selected = checked === undefined ? expanded : checked === true;
  return { 'aria-selected': selected, ...otherProps, role: 'button' };
}

/** The base of every control. Drops the second tap of a double tap, across controls and pages. */
export function AppPressable({ onPress, ...props }: AppPressableProps) {
  const pressStartRef = useRef<Tap | null>(null);

  function handlePressIn(event: GestureResponderEvent) {
    pressStartRef.current = getTap(event);
  }

  /** A control in a dragged sheet or row stays under the finger, so the release is inside it. */
  function isDragEnd(tap: Tap): boolean {
    return pressStartRef.current !== null && !isSamePosition(pressStartRef.current, tap);
  }

  function handlePress(event: GestureResponderEvent) {
    const tap = getTap(event);
    if (tap !== null && (isRepeatedTap(tap) || isDragEnd(tap))) {
      return;
    }
    lastAcceptedTap = tap;
    onPress();
  }

  const platformProps = Platform.OS === 'ios' ? getVoiceOverProps(props) : props;
  return <Pressable {...platformProps} onPressIn={handlePressIn} onPress={handlePress} />;
}
