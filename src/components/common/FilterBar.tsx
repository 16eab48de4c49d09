import { useId, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette';
import { Chip } from './Chip';

/** Fades the chips into the page, which shows that they continue beyond the right edge. */
function EdgeFade() {
  const { background } = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute bottom-0 right-0 top-0 w-8">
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
  return (
    <View className="flex-row">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 py-3 pl-4 pr-8"
      >
        {leading}
        <View role="radiogroup" aria-label={label} className="flex-row gap-2">
          {[null, ...options].map(option => (
            <Chip
              key={String(option)}
              role="radio"
              label={getOptionLabel(option)}
              selected={option === value}
              onPress={() => onChange(option)}
            />
          ))}
        </View>
      </ScrollView>
      <EdgeFade />
    </View>
  );
}
