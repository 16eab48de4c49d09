import { memo, type ReactNode } from 'react';
import { Text, type ViewStyle } from 'react-native';
import { AppPressable } from './AppPressable';
import { LINE_BREAK, useTextProps } from './AppText';
import { CheckBadge } from './CheckBadge';
import { getRadioCardClasses } from './RadioCard';

/** Because of the gaps, only columnCount cells of this width fit in a row. They grow to fill it. */
export function getCellStyle(columnCount: number): ViewStyle {
  return { width: `${100 / (columnCount + 1)}%`, flexGrow: 1 };
}

interface RadioTileProps<Value> {
  value: Value;
  illustration: ReactNode;
  label: string;
  hint?: string;
  columnCount: number;
  selected: boolean;
  onSelect: (value: Value) => void;
}

function RadioTileComponent<Value>({
  value,
  illustration,
  label,
  hint,
  columnCount,
  selected,
  onSelect,
}: RadioTileProps<Value>) {
  const labelProps = useTextProps({
    size: 'label',
    weight: 'semibold',
    className: 'mt-1.5 text-center',
  });
  const hintProps = useTextProps({ size: 'caption', color: 'muted' });
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={selected}
      onPress={() => onSelect(value)}
      className={`items-center px-[5px] py-2.5 ${getRadioCardClasses(selected)}`}
      style={getCellStyle(columnCount)}
    >
      {illustration}
      <Text {...labelProps}>
        {label}
        {hint !== undefined && <Text {...hintProps}>{LINE_BREAK + hint}</Text>}
      </Text>
      {selected && <CheckBadge />}
    </AppPressable>
  );
}

// The cast restores the type parameter, which memo drops.
export const RadioTile = memo(RadioTileComponent) as typeof RadioTileComponent;
