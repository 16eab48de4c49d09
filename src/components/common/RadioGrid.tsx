import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColumnCount } from '../hooks/useColumnCount';
import { RadioCard } from './RadioCard';
import { getCellStyle, RadioTile } from './RadioTile';

/** The gap between tiles, plus the horizontal borders and padding of a RadioTile. */
const TILE_MARGIN = 21;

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
  const columnCount = useColumnCount(labels, maxColumnCount, TILE_MARGIN);
  const emptyCellCount = Math.ceil(labels.length / columnCount) * columnCount - labels.length;

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {tileOptions.map(option => (
        <RadioTile
          key={option.value}
          {...option}
          columnCount={columnCount}
          selected={option.value === value}
          onSelect={onChange}
        />
      ))}
      {Array.from({ length: emptyCellCount }, (_, index) => (
        <View key={index} style={getCellStyle(columnCount)} />
      ))}
      {rowOptions.map(option => (
        <RadioCard
          key={option.value}
          {...option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
