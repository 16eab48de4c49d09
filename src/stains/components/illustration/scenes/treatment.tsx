import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { COLORS } from '../../swatch/colors';
import { drawCircles, drawDrops, drawEllipse, drawRect, drawSparkles } from '../../swatch/paths';
import { CLOTH_PAD, PRESSING_TRANSFORM } from '../cloth-pad';
import { renderGlove } from '../hands';
import { drawArrow, renderArrows } from '../marks';
import { Patch, renderPatch } from '../Patch';
import type { Scene } from '../scene.interface';

const PRODUCT_POOL = (
  <Path d={drawEllipse(119, 109, 13, 5)} fill={COLORS.lime} stroke={COLORS.limeLight} />
);
const BOTTLE = (
  <>
    <G transform="translate(122 70) rotate(-30)">
      <Path d={`M1 -2L13 -4V4L1 2Q-1 0 1 -2Z${drawRect(11, -9, 14, 18, 3)}`} fill={COLORS.navy} />
      <Path
        d="M24 -8C32 -10 34 -19 46 -19H82Q92 -19 92 -9V9Q92 19 82 19H46C34 19 32 10 24 8Z"
        fill={COLORS.lime}
        stroke={COLORS.limeDark}
      />
      <Path d={drawRect(46, -13, 35, 26, 5)} fill={COLORS.white} />
      <Path
        d={drawCircles([59, 1, 5.5], [70, -4, 3.2], [70, 5, 2])}
        fill={COLORS.waterLight}
        stroke={COLORS.water}
      />
    </G>
    <Path d={drawDrops([119, 90, 5.5])} fill={COLORS.lime} stroke={COLORS.limeDark} />
  </>
);

export const APPLY_SCENE: Scene = {
  startOffset: [8, -6],
  renderBackground: subject => (
    <>
      <Patch {...subject} />
      {PRODUCT_POOL}
    </>
  ),
  renderForeground: () => BOTTLE,
};

export function renderDampCloth(hand: ReactNode) {
  return (
    <G transform="translate(0 8)">
      {CLOTH_PAD}
      <Path
        d="M88 81Q90 73 100 76Q108 70 118 77Q132 72 138 80Q148 78 150 86L120 93Q113 95 108 92Z"
        fill={COLORS.waterVeil}
      />
      {hand}
      <Path
        d={drawDrops([78, 82, 4], [161, 86, 4], [82, 52, 5], [94, 36, 3.2])}
        fill={COLORS.water}
      />
      {renderArrows(drawArrow([56, 40], [56, 70]), drawArrow([194, 58], [194, 86]))}
    </G>
  );
}

const DAMP_CLOTH = renderDampCloth(renderGlove(PRESSING_TRANSFORM));

export const SPONGE_SCENE: Scene = {
  startOffset: [0, -12],
  renderBackground: renderPatch,
  renderForeground: () => DAMP_CLOTH,
};

const FOLDED_CLOTH = <G transform="matrix(0.72 0 0 0.72 -34 45)">{CLOTH_PAD}</G>;
const SPRAY_BOTTLE = (
  <>
    <Path
      d="M150 44L94 84M150 44L103 96M150 44L118 98M150 44L134 96"
      stroke={COLORS.water}
      strokeWidth={2.8}
      strokeDasharray="0.5 7"
    />
    <G transform="translate(178 27) rotate(-24)">
      <Path
        d="M-7 16H7C7 28 18 32 18 46V68Q18 75 11 75H-11Q-18 75 -18 68V46C-18 32 -7 28 -7 16Z"
        fill={COLORS.waterLight}
        stroke={COLORS.water}
      />
      <Path d="M-17 40L18 54V68Q18 75 11 75H-11Q-18 75 -18 68Z" fill={COLORS.water} />
      <Path
        d={`M-17 2H-11Q-11 14 -20 22Q-23 22 -22 19Q-17 11 -17 2Z${drawRect(
          -9,
          9,
          18,
          9,
          2
        )}${drawRect(-32, -7, 10, 11, 2)}`}
        fill={COLORS.navy}
      />
      <Path d="M-24 -9H4Q16 -9 18 3L8 5V10H-8V5H-24Z" fill={COLORS.lime} stroke={COLORS.limeDark} />
      <Path d="M-11 50V66" stroke={COLORS.white} strokeWidth={2.5} />
    </G>
  </>
);

export const MIST_SCENE: Scene = {
  startOffset: [8, -8],
  renderBackground: subject => (
    <>
      <Patch {...subject} />
      {FOLDED_CLOTH}
    </>
  ),
  renderForeground: () => SPRAY_BOTTLE,
};

const POWDER_HEAP = (
  <>
    <Path
      d="M96 109C108 104 111 90 119 90S131 104 143 109C134 118 105 118 96 109Z"
      fill={COLORS.white}
      stroke={COLORS.steelLight}
    />
    <Path d="M122 92C128 97 132 105 141 109Q135 114 123 115Q129 106 122 92Z" fill={COLORS.paper} />
  </>
);
const POWDER_SPOON = (
  <>
    <G transform="translate(140 46) rotate(-22)">
      <Path
        d="M-22 0C-14 -4 -8 -16 1 -16S14 -6 20 0Z"
        fill={COLORS.white}
        stroke={COLORS.steelLight}
      />
      <Path d="M-23 -1H24L78 -4a4.5 4.5 0 0 1 0 9L22 4C14 19 -16 19 -23 -1Z" fill={COLORS.steel} />
    </G>
    <Path
      d={drawCircles(
        [116, 62, 2.4],
        [121, 69, 2],
        [113, 72, 1.8],
        [118, 79, 2.4],
        [125, 81, 1.7],
        [110, 84, 1.8]
      )}
      fill={COLORS.white}
      stroke={COLORS.steelLight}
      strokeWidth={1}
    />
  </>
);

export const ABSORB_SCENE: Scene = {
  startOffset: [4, -10],
  renderBackground: subject => (
    <>
      <Patch {...subject} blotScale={1.1} />
      {POWDER_HEAP}
    </>
  ),
  renderForeground: () => POWDER_SPOON,
};

const ICE_BAG = (
  <>
    <G transform="translate(128 68) rotate(8)">
      <Path
        d="M-33 -40H33Q39 0 38 22Q37 36 22 36H-22Q-37 36 -38 22Q-39 0 -33 -40Z"
        fill={COLORS.waterLight}
        fillOpacity={0.92}
        stroke={COLORS.water}
      />
      <Path d="M-33 -32H33" stroke={COLORS.navyLight} strokeWidth={3.5} />
      <Path
        d={`${drawRect(-29, 6, 25, 24, 6)}${drawRect(
          3,
          6,
          25,
          24,
          6
        )}M-9 -19L4 -24Q9 -25 11 -20L15 -8Q16 -3 11 -1L-1 3Q-6 4 -8 -1L-12 -13Q-13 -17 -9 -19ZM-24 17V14Q-24 11 -21 11M8 17V14Q8 11 11 11M-5 -9L-6 -12Q-7 -15 -4 -16`}
        fill={COLORS.white}
        stroke={COLORS.water}
      />
    </G>
    <Path
      d="M54 24V60M38.4 33L69.6 51M38.4 51L69.6 33M49 27l5 5l5 -5M49 57l5 -5l5 5M38.5 39l6.8 -2l-1.8 -7M69.5 45l-6.8 2l1.8 7M38.5 45l6.8 2l-1.8 7M69.5 39l-6.8 -2l1.8 -7"
      stroke={COLORS.water}
      strokeWidth={2.4}
    />
    <Path d={drawSparkles([188, 54, 8], [198, 72, 5])} fill={COLORS.water} />
  </>
);

export const FREEZE_SCENE: Scene = {
  startOffset: [0, -14],
  renderBackground: renderPatch,
  renderForeground: () => ICE_BAG,
};

const TOWEL_STACK = (
  <G stroke={COLORS.steelLight}>
    <Path
      d="M76 84Q71 88 76 92Q71 96 77 100L104 114Q109 117 116 115L166 103Q172 100 167 95Q172 91 167 86ZM76 92L104 106Q109 109 116 107L167 95"
      fill={COLORS.paper}
    />
    <Path
      d="M78 86Q72 82 80 80L128 69Q134 68 139 70L166 84Q170 87 163 88L116 99Q109 101 104 98Z"
      fill={COLORS.white}
    />
  </G>
);
const WEIGHT = (
  <>
    <Path d="M108 50C98 20 146 20 136 50" stroke={COLORS.navyLight} strokeWidth={7} />
    <Path d="M106 85a25 25 0 1 1 32 0Q122 91 106 85Z" fill={COLORS.navy} />
    <Path d="M104 66Q104 54 114 49" stroke={COLORS.navyLight} strokeWidth={3} />
    {renderArrows(drawArrow([62, 38], [62, 68]), drawArrow([182, 42], [182, 72]))}
  </>
);

export const WEIGHTED_TOWELS_SCENE: Scene = {
  startOffset: [0, -14],
  renderBackground: subject => (
    <>
      <Patch {...subject} blotOpacity={0.4} blotScale={1.15} />
      {TOWEL_STACK}
    </>
  ),
  renderForeground: () => WEIGHT,
};
