import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColumnCount } from '../hooks/useColumnCount';
import { CardGrid } from './CardGrid';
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
  const columnCount = useColumnCount(labels, maxColumnCount);

  function renderCard(option: RadioGridOption<Value>) {
    return (
      <RadioCard
        key={option.value}
        layout={option.spansRow ? 'row' : 'tile'}
        columnCount={columnCount}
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
      <CardGrid columnCount={columnCount}>{tileOptions.map(renderCard)}</CardGrid>
      {rowOptions.map(renderCard)}
    </View>
  );
}
