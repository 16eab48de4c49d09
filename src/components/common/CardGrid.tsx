import { Children } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/** Because of the gaps, only columnCount cells of this width fit in a row. They grow to fill it. */
export function getCellStyle(columnCount: number): ViewStyle {
  return { width: `${100 / (columnCount + 1)}%`, flexGrow: 1 };
}

interface CardGridProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  columnCount: number;
}

/** Equal columns for children that have getCellStyle(columnCount). */
export function CardGrid({ columnCount, children, ...viewProps }: CardGridProps) {
  const cardCount = Children.count(children);
  const emptyCellCount = Math.ceil(cardCount / columnCount) * columnCount - cardCount;
  return (
    <View {...viewProps} className="flex-row flex-wrap gap-2">
      {children}
      {Array.from({ length: emptyCellCount }, (_, index) => (
        <View key={index} style={getCellStyle(columnCount)} />
      ))}
    </View>
  );
}
