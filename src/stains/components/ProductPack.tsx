import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Pack, PackShape } from '@/stains/interfaces/product.interface';
import { COLORS } from './swatch/colors';

/** Alpha channel of the tile, appended to the #RRGGBB color of the pack. */
const FILL_ALPHA_HEX = '24';

/** For a 48 × 48 viewBox. */
const SHAPES: Record<PackShape, { bodyPath: string; capPath: string; labelPath: string }> = {
  bottle: {
    bodyPath: 'M21 13h6v2q6 3 6 9v14q0 3-3 3H18q-3 0-3-3V24q0-6 6-9Z',
    capPath: 'M22.5 6h3v3H28v3h-8V9h2.5Z',
    labelPath: 'M24 23q4.5 5.5 4.5 8a4.5 4.5 0 0 1-9 0q0-2.5 4.5-8Z',
  },
  jug: {
    bodyPath: 'M16 14h10q10 0 10 11v13q0 3-3 3H15q-3 0-3-3V22q0-5 4-8Zm12 4v6h4.5q0-5-4.5-6Z',
    capPath: 'M16 8h9v5h-9Z',
    labelPath: 'M16 27h16v10H16Z',
  },
  spray: {
    bodyPath: 'M23 16h6v4q5 6 5 12v6q0 3-3 3H20q-3 0-3-3v-7q6-5 6-11Z',
    capPath: 'M14 7h14q4 0 5 6h-4v2h-6v-2h-1l-4 7-2-1 2-7h-4Z',
    labelPath: 'M21 30h9v7h-9Z',
  },
  vial: {
    bodyPath: 'M21 15h6v2q6 1 6 6v14q0 3-3 3H18q-3 0-3-3V23q0-5 6-6Z',
    capPath: 'M19.5 8h9v6h-9Z',
    labelPath: 'M18 25h12v10H18Z',
  },
  tub: {
    bodyPath: 'M12 17h24l-2 19q0 3-3 3H17q-3 0-3-3Z',
    capPath: 'M13 10h22q2 0 2 2v4H11v-4q0-2 2-2Z',
    labelPath: 'M24 21l2 5 5 2-5 2-2 5-2-5-5-2 5-2Z',
  },
  box: {
    bodyPath: 'M11 14h21v26H11Z',
    capPath: 'M11 13l5-4h21v27l-4 4V13Z',
    labelPath: 'M15.5 26a6 6 0 1 0 12 0 6 6 0 1 0-12 0Z',
  },
  bar: {
    bodyPath: 'M11 20h22q2 0 2 2v11q0 2-2 2H11q-2 0-2-2V22q0-2 2-2Z',
    capPath: 'M10 19l6-5h22q2 0 2 2v13l-4 5V19Z',
    labelPath: 'M17 25h10a2.5 2.5 0 0 1 0 5H17a2.5 2.5 0 0 1 0-5Z',
  },
  cube: {
    bodyPath: 'M11 18l13 6 13-6v15l-13 7-13-7Z',
    capPath: 'M24 10l13 6.5L24 23l-13-6.5Z',
    labelPath: 'M14 23l2.5 1.200v8L14 31Z',
  },
};

/** A decorative drawing of the container in which a product is sold. */
export function ProductPack({ pack, size = 48 }: { pack: Pack; size?: number }) {
  const { bodyPath, capPath, labelPath } = SHAPES[pack.shape];
  return (
    <View
      aria-hidden
      className="rounded-field"
      style={{ backgroundColor: `${pack.color}${FILL_ALPHA_HEX}` }}
    >
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={bodyPath} fill={pack.color} fillRule="evenodd" />
        <Path d={capPath} fill={pack.color} fillOpacity={0.55} />
        <Path d={labelPath} fill={COLORS.paper} />
      </Svg>
    </View>
  );
}
