import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { isDoubleTap, type Tap } from '@/helpers/double-tap.helper';

/** The omitted props would bypass getVoiceOverProps. Use role and aria-* instead. */
interface AppPressableProps
  extends Omit<PressableProps, 'accessibilityRole' | 'accessibilityState'> {
  onPress: () => void;
}

/** Shared by all instances: the second tap may hit a control that replaced the first one. */
let lastAcceptedTap: Tap | null = null;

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
  function handlePress(event: GestureResponderEvent) {
    const tap = getTap(event);
    if (tap && lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) {
      return;
    }
    lastAcceptedTap = tap;
    onPress();
  }

  const platformProps = Platform.OS === 'ios' ? getVoiceOverProps(props) : props;
  return <Pressable {...platformProps} onPress={handlePress} />;
}
