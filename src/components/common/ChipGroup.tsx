import { View } from 'react-native';
import { toggleItem } from '@/helpers/array.helper';
import { Chip } from './Chip';

interface ChipGroupProps<Option, Value> {
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** Pressing the selected chip clears the value. */
export function SingleChipGroup<Option extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChipGroupProps<Option, Option | null>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          selected={option === value}
          onPress={() => onChange(option === value ? null : option)}
        />
      ))}
    </View>
  );
}

export function MultiChipGroup<Option extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChipGroupProps<Option, Option[]>) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Chip
          key={option}
          role="checkbox"
          label={getOptionLabel(option)}
          selected={value.includes(option)}
          onPress={() => onChange(toggleItem(value, option))}
        />
      ))}
    </View>
  );
}
