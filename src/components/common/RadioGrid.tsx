import { Activity, type ReactNode } from 'react';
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
  /** Hides a tile but keeps it mounted, so that showing it again renders nothing. */
  isHidden?: boolean;
}

interface RadioGridProps<Value> {
  label: string;
  maxColumnCount: number;
  /** Overrides the estimate of getColumnCount, for labels whose width has been measured. */
  letterWidthEm?: number;
  options: RadioGridOption<Value>[];
  value: Value | null;
  /** Also called for the option that is already selected. */
  onChange: (value: Value) => void;
}

/** Spans the window between its gutters, with as many columns as the longest word allows. */
export function RadioGrid<Value extends string>({
  label,
  maxColumnCount,
  letterWidthEm,
  options,
  value,
  onChange,
}: RadioGridProps<Value>) {
  const tileOptions = options.filter(option => !option.spansRow);
  const rowOptions = options.filter(option => option.spansRow);
  const labels = tileOptions.map(option => option.label);
  const columnCount = useColumnCount({
    labels,
    maxColumnCount,
    tileMargin: TILE_MARGIN,
    letterWidthEm,
  });
  const tileCount = tileOptions.filter(option => !option.isHidden).length;
  const emptyCellCount = Math.ceil(tileCount / columnCount) * columnCount - tileCount;

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {tileOptions.map(({ isHidden, ...option }) => (
        <Activity key={option.value} mode={isHidden ? 'hidden' : 'visible'}>
          <RadioTile
            {...option}
            columnCount={columnCount}
            selected={option.value === value}
            onSelect={onChange}
          />
        </Activity>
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
