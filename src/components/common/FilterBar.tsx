import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import { Icon } from './Icon';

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
        contentContainerClassName="gap-2 py-3 pl-4"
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
      {/* Indicates overflow even when a chip ends exactly at the edge of the screen. */}
      <View className="justify-center pr-0.5">
        <Icon name="chevron-forward" color="outline" size={16} />
      </View>
    </View>
  );
}
