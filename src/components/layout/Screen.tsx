import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Under edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
 * The header is a child of this view, so keyboardVerticalOffset is 0.
 */
export function Screen({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <View className="flex-1 bg-background">{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
