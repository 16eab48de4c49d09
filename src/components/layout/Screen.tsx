import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { usePalette } from '../hooks/usePalette';

/**
 * Under edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
 * The header is a child of this view, so keyboardVerticalOffset is 0.
 */
export function Screen({ children }: PropsWithChildren) {
  const { background } = usePalette();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.root, { backgroundColor: background }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
