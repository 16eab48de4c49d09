import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { useFontScale } from '../hooks/useFontScale';
import { usePalette, type ColorName } from '../hooks/usePalette';
import { getGlyphBoxStyle } from './glyph-box';
import type { IconName } from './Icon';

/** Alpha channel of the tile, appended to the icon's #RRGGBB colour. */
const FILL_ALPHA_HEX = '1F';
const CORNER_RADIUS = 12;

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

function IconTileComponent({ icon, color = 'accent', size = 40 }: IconTileProps) {
  const colors = usePalette();
  // Only the glyph grows, so that the text beside the tile keeps its width.
  const scale = useFontScale(1.3);
  return (
    <Ionicons
      aria-hidden
      name={icon}
      size={22 * scale}
      color={colors[color]}
      style={[
        getGlyphBoxStyle(size, CORNER_RADIUS),
        { backgroundColor: `${colors[color]}${FILL_ALPHA_HEX}` },
      ]}
    />
  );
}

/** Decorative, as Icon is. The glyph's own text box is the tile. */
export const IconTile = memo(IconTileComponent);
