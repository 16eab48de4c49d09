import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTileWidth } from '../hooks/useTileWidth';
import { RadioCard } from './RadioCard';

interface RadioGridOption<Value> {
  value: Value;
  label: string;
  hint?: string;
  illustration: ReactNode;
  /** Shows the option as a full row below the tiles. */
  spansRow?: boolean;
}

interface RadioGridProps<Value> {
  label: string;
  maxColumnCount: number;
  options: RadioGridOption<Value>[];
  value: Value | null;
  /** Also called for the option that is already selected. */
  onChange: (value: Value) => void;
}

/** Spans the window between its gutters, with as many columns as the longest word allows. */
export function RadioGrid<Value extends string>({
  label,
  maxColumnCount,
  options,
  value,
  onChange,
}: RadioGridProps<Value>) {
  const tileOptions = options.filter(option => !option.spansRow);
  const rowOptions = options.filter(option => option.spansRow);
  const labels = tileOptions.map(option => option.label);
  const width = useTileWidth(labels, maxColumnCount);

  function renderCard(option: RadioGridOption<Value>) {
    return (
      <RadioCard
        key={option.value}
        layout={option.spansRow ? 'row' : 'tile'}
        illustration={option.illustration}
        label={option.label}
        hint={option.hint}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      <View className="-m-1 flex-row flex-wrap">
        {tileOptions.map(option => (
          <View key={option.value} className="p-1" style={{ width }}>
            {renderCard(option)}
          </View>
        ))}
      </View>
      {rowOptions.map(renderCard)}
    </View>
  );
}
