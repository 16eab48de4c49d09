import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** On Android, Screen applies its keyboard padding in response to the same event. */
const LAYOUT_DELAY_MS = 100;

/** Returns the ref for a ScrollView whose last child is a field that the keyboard must not cover. */
export function useKeyboardScroll() {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      setTimeout(() => scrollRef.current?.scrollToEnd(), LAYOUT_DELAY_MS);
    });
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
