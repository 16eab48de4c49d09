import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getColumnCount } from '@/helpers/column-count.helper';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** The horizontal padding and border of the Panel around a grid, less the grid's negative margins. */
const PANEL_INSET = 26;

export interface Tile {
  id: string;
  label: string;
  illustration: ReactNode;
  onPress: () => void;
}

interface TileGridProps {
  tiles: Tile[];
  /** Default: as many columns, up to 3, as the longest word allows inside a Panel. */
  columnCount?: number;
}

export function TileGrid({ tiles, columnCount }: TileGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const labels = tiles.map(tile => tile.label);
  const actualColumnCount =
    columnCount ??
    getColumnCount({ labels, maxColumnCount: 3, windowWidth: width - PANEL_INSET, fontScale });
  // A row totals at most 99.99%, so that floating-point error cannot wrap its last tile.
  const widthPercent = Math.floor(9999 / actualColumnCount) / 100;

  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {tiles.map(tile => (
        <View key={tile.id} style={{ width: `${widthPercent}%` }}>
          <AppPressable
            role="button"
            onPress={tile.onPress}
            className="items-center gap-1 px-0.5 active:opacity-70"
          >
            {tile.illustration}
            <AppText size="label" weight="medium" className="text-center">
              {tile.label}
            </AppText>
          </AppPressable>
        </View>
      ))}
    </View>
  );
}
