import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette, type ColorName } from '../hooks/usePalette';
import type { IconName } from './Icon';

/** Alpha channel of the tile, appended to the icon's #RRGGBB colour. */
const FILL_ALPHA_HEX = '1F';
const TILE_SIZE = 40;

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
}

function IconTileComponent({ icon, color = 'accent' }: IconTileProps) {
  const colors = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={icon}
      size={22}
      color={colors[color]}
      style={[styles.tile, { backgroundColor: `${colors[color]}${FILL_ALPHA_HEX}` }]}
    />
  );
}

/** Decorative, as Icon is. The glyph's own text box is the tile. */
export const IconTile = memo(IconTileComponent);

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    lineHeight: TILE_SIZE,
    flexShrink: 0,
    textAlign: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
});
