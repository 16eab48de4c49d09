import { G, Path } from 'react-native-svg';
import { COLORS } from '../swatch/colors';
import { drawRect } from '../swatch/paths';

/** An open hand with the fingers up and the thumb on the left, for a 100 × 100 viewBox. */
const HAND_PATH =
  'M39 86V80C32 75 25 65 18 54C14 47 22 42 27 48L34 56V21a5 5 0 0 1 10 0V14a5 5 0 0 1 10 0V19a5 5 0 0 1 10 0V29a4.5 4.5 0 0 1 9 0V58Q73 72 66 80V86M44 21V42M54 19V41M64 29V44';
const SLEEVE_PATH = drawRect(35, 83, 35, 15, 4);
const GLOVE_PATH = `${HAND_PATH}M66 85L69 100H36L39 85${drawRect(33, 100, 39, 7, 3.5)}`;
const BAG_PATH =
  'M38 78C24 72 6 58 8 42L22 30L27 9L44 0L63 2L78 12L84 36L80 60Q76 72 67 78L75 86L62 84L53 88L43 84L30 87Z';
const BAG_CREASES_PATH = 'M38 78Q52 82 67 78M46 78L41 65M59 78L64 64M22 30L28 39M78 12L72 19';

export const MIRROR_TRANSFORM = 'matrix(-1 0 0 1 100 0)';

export function renderHand(transform: string) {
  return (
    <G transform={transform}>
      <Path d={HAND_PATH} fill={COLORS.skin} stroke={COLORS.skinDark} strokeWidth={1.8} />
      <Path d={SLEEVE_PATH} fill={COLORS.navy} />
    </G>
  );
}

export function renderBaggedHand(transform: string) {
  return (
    <>
      <Path d={BAG_PATH} transform={transform} fill={COLORS.waterVeil} />
      {renderHand(transform)}
      <G transform={transform} stroke={COLORS.navyLight} strokeWidth={1.8}>
        <Path d={BAG_PATH} fill={COLORS.white} fillOpacity={0.25} />
        <Path d={BAG_CREASES_PATH} />
      </G>
    </>
  );
}

export function renderGlove(...transforms: string[]) {
  return (
    <Path
      d={GLOVE_PATH}
      transform={transforms.join(' ')}
      fill={COLORS.yellow}
      stroke={COLORS.yellowDark}
    />
  );
}
