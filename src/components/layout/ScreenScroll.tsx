import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useScrollControl } from '../hooks/useScrollControl';
import { useTabReselect } from '../hooks/useTabReselect';

interface ScreenScrollProps extends Pick<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView>;
  /** Navy content that continues the header and scrolls with the page. */
  hero?: ReactNode;
  children: ReactNode;
}

export function ScreenScroll({ ref, hero, onScroll, children }: ScreenScrollProps) {
  const { scrollRef, scrollToOffset } = useScrollControl();
  useImperativeHandle(ref, () => scrollRef.current!, [scrollRef]);
  useTabReselect(() => scrollToOffset(0));

  return (
    <ScrollView
      ref={scrollRef}
      focusable
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow gap-3 p-4"
    >
      {hero && (
        <View className="-mx-4 -mt-4 mb-1 rounded-b-sheet bg-header px-4 pb-5">
          {/* Fills the gap that the iOS overscroll opens between the header and the hero. */}
          <View className="absolute -top-[599px] left-0 right-0 h-[600px] bg-header" />
          {hero}
        </View>
      )}
      {children}
    </ScrollView>
  );
}
