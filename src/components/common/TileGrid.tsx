import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTileWidth, type TileWidth } from '../hooks/useTileWidth';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const MAX_COLUMN_COUNT = 3;

export interface Tile {
  id: string;
  label: string;
  illustration: ReactNode;
  onPress: () => void;
}

interface TileGridProps {
  tiles: Tile[];
  /** Default: as narrow as the longest word allows inside a Panel. */
  tileWidth?: TileWidth;
}

export function TileGrid({ tiles, tileWidth }: TileGridProps) {
  const labels = tiles.map(tile => tile.label);
  const defaultWidth = useTileWidth(labels, MAX_COLUMN_COUNT);
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {tiles.map(tile => (
        <View key={tile.id} style={{ width: tileWidth ?? defaultWidth }}>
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
