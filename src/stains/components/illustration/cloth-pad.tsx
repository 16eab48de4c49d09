import { Path } from 'react-native-svg';
import { COLORS } from '../swatch/colors';
import { getCenteringTransform } from '../swatch/paths';

export const CLOTH_PAD = (
  <>
    <Path
      d="M80 66V74Q80 77 84 79L108 92Q113 95 120 93L161 83Q165 82 165 78V70ZM80 71L108 86Q113 89 120 87L165 76"
      fill={COLORS.paper}
      stroke={COLORS.steelLight}
    />
    <Path
      d="M83 69Q76 64 85 61L128 51Q134 50 139 53L163 67Q168 72 160 73L120 83Q113 85 108 82Z"
      fill={COLORS.white}
      stroke={COLORS.steelLight}
    />
  </>
);

/** Lays a hand on CLOTH_PAD. */
export const PRESSING_TRANSFORM = `scale(1 0.72) ${getCenteringTransform(140, 70, 0.92, -122)}`;
