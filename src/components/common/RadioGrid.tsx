import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getColumnCount } from '@/helpers/column-count.helper';
import { RadioCard } from './RadioCard';

interface RadioGridProps<Value> {
  maxColumnCount: number;
  options: { value: Value; label: string; hint?: string; illustration: ReactNode }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Spans the window between its gutters, with as many columns as the longest word allows. */
export function RadioGrid<Value extends string>({
  maxColumnCount,
  options,
  value,
  onChange,
}: RadioGridProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const labels = options.map(option => option.label);
  const columnCount = getColumnCount({ labels, maxColumnCount, windowWidth: width, fontScale });
  // Rounding down keeps floating-point error from wrapping the last tile of a row.
  const widthPercent = Math.floor(9999 / columnCount) / 100;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {options.map(option => (
        <View key={option.value} className="p-1" style={{ width: `${widthPercent}%` }}>
          <RadioCard
            layout="tile"
            illustration={option.illustration}
            label={option.label}
            hint={option.hint}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}
