import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTabReselect } from '../hooks/useTabReselect';

interface CardListProps<Item> extends FlatListProps<Item> {
  /** The list returns to its top when this value changes. */
  scrollResetKey?: string | null;
}

function CardSeparator() {
  return <View className="h-2.5" />;
}

/** A virtualized list of cards that ends clear of the tab bar's raised button. */
export function CardList<Item>({ scrollResetKey, ...listProps }: CardListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const isMotionReduced = useReducedMotion();
  useTabReselect(() => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced }));
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardSeparator}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 56 },
});
