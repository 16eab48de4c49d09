import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RadioCard } from './RadioCard';

interface RadioListProps<Value> {
  label: string;
  options: { value: Value; icon: IconName; label: string; hint?: string }[];
  value: Value | null;
  /** Also called for the option that is already selected. */
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map(option => (
        <RadioCard
          key={option.value}
          illustration={<IconTile icon={option.icon} color="info" />}
          label={option.label}
          hint={option.hint}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
