import { useId, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette';
import { Chip } from './Chip';

const FADE_WIDTH = 32;

/** Fades the chips into the page, which shows that they continue beyond the right edge. */
function EdgeFade() {
  const { background } = usePalette();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0 right-0 top-0"
      style={{ width: FADE_WIDTH }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={1} stopColor={background} stopOpacity={0.9} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface FilterBarProps<Option> {
  label: string;
  options: readonly Option[];
  /** Receives null for the chip that clears the filter. */
  getOptionLabel: (option: Option | null) => string;
  value: Option | null;
  onChange: (value: Option | null) => void;
  leading?: ReactNode;
}

export function FilterBar<Option extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  leading,
}: FilterBarProps<Option>) {
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const groupOffsetRef = useRef(0);
  const chipEndOffsetsRef = useRef<number[]>([]);

  /** Scrolls only if EdgeFade or the right edge of the window covers the chip. */
  function revealChip(index: number) {
    const chipEndOffset = groupOffsetRef.current + chipEndOffsetsRef.current[index];
    const minScrollOffset = chipEndOffset + FADE_WIDTH - windowWidth;
    if (scrollOffsetRef.current < minScrollOffset) {
      scrollRef.current?.scrollTo({ x: minScrollOffset, animated: !isMotionReduced });
    }
  }

  return (
    <View className="flex-row">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 py-3 pl-4 pr-8"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.x;
        }}
      >
        {leading}
        <View
          role="radiogroup"
          aria-label={label}
          className="flex-row gap-2"
          onLayout={({ nativeEvent: { layout } }) => {
            groupOffsetRef.current = layout.x;
          }}
        >
          {[null, ...options].map((option, index) => (
            <Chip
              key={String(option)}
              role="radio"
              label={getOptionLabel(option)}
              selected={option === value}
              onPress={() => {
                onChange(option);
                revealChip(index);
              }}
              onLayout={({ nativeEvent: { layout } }) => {
                chipEndOffsetsRef.current[index] = layout.x + layout.width;
              }}
            />
          ))}
        </View>
      </ScrollView>
      <EdgeFade />
    </View>
  );
}
