import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

interface ScreenScrollProps extends Pick<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView>;
  /** Navy content that continues the header and scrolls with the page. */
  hero?: ReactNode;
  children: ReactNode;
}

export function ScreenScroll({ ref, hero, onScroll, children }: ScreenScrollProps) {
  return (
    <ScrollView
      ref={ref}
      focusable
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow"
    >
      {hero && (
        <View className="rounded-b-sheet bg-header px-4 pb-5">
          {/* Fills the gap that the iOS overscroll opens between the header and the hero. */}
          <View className="absolute -top-[599px] left-0 right-0 h-[600px] bg-header" />
          {hero}
        </View>
      )}
      <View className="grow gap-3 p-4">{children}</View>
    </ScrollView>
  );
}
