import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { COLORS } from '../../swatch/colors';
import { drawCircles, drawEllipse, drawRect } from '../../swatch/paths';
import { CLOTH_PAD, PRESSING_TRANSFORM } from '../cloth-pad';
import { renderGlove } from '../hands';
import { drawArrow, renderArrows } from '../marks';
import { Patch, renderPatch } from '../Patch';
import type { Scene } from '../scene.interface';

const PRESS_ARROWS = renderArrows(drawArrow([56, 46], [56, 76]), drawArrow([194, 66], [194, 94]));

export function renderStainedCloth(stainColor: string, hand: ReactNode) {
  return (
    <>
      {CLOTH_PAD}
      <Path
        d="M98 87Q99 79 106 80Q112 74 120 79Q133 77 136 89L120 93Q113 95 108 92Z"
        fill={stainColor}
        fillOpacity={0.55}
      />
      {hand}
      {PRESS_ARROWS}
    </>
  );
}

/** The hand is gloved, because some of the texts that use this scene require gloves. */
export const BLOT_SCENE: Scene = {
  startOffset: [0, -10],
  renderBackground: renderPatch,
  renderForeground: ({ blot }) => renderStainedCloth(blot.color, renderGlove(PRESSING_TRANSFORM)),
};

const LIFT_ARROW = renderArrows(drawArrow([68, 82], [98, 40], [68, 48]));
const SPOON = (
  <>
    <Path
      d={`${drawEllipse(0, 0, 26, 16)}M20 -5Q32 -2 46 -3L100 -6a6 6 0 0 1 0 12L46 3Q32 2 20 5Z`}
      fill={COLORS.steel}
    />
    <Path
      d={drawEllipse(-1, -2, 22, 11.5) + drawRect(66, -2.5, 35, 2.4, 1.2)}
      fill={COLORS.paper}
    />
  </>
);

export const SCRAPE_SCENE: Scene = {
  startOffset: [-10, 10],
  renderBackground: renderPatch,
  renderForeground: ({ blot }) => (
    <>
      <G transform="translate(126 88) rotate(-32)">
        {SPOON}
        <Path
          d="M-19 0Q-19 -7 -11 -7Q-6 -13 1 -8Q11 -8 10 0Q8 7 -5 7Q-17 7 -19 0Z"
          fill={blot.color}
        />
      </G>
      {LIFT_ARROW}
    </>
  ),
};

const PENCIL = (
  <>
    <G transform="translate(118 108) rotate(-52)">
      <Path
        d={
          drawRect(0, -10, 26, 20, 7) +
          drawCircles([-14, -16, 1.8], [-16, -24, 1.4], [8, 22, 1.8], [10, 30, 1.3])
        }
        fill={COLORS.pink}
      />
      <Path d="M94 -10L118 0L94 10Z" fill={COLORS.skin} />
      <Path
        d="M32 -10H95V10H32ZM32 -3.5H95M32 3.5H95"
        fill={COLORS.yellow}
        stroke={COLORS.yellowDark}
      />
      <Path
        d="M20 -10H33V10H20ZM24 -10V10M29 -10V10"
        fill={COLORS.steelLight}
        stroke={COLORS.steel}
      />
      <Path d="M109 -4L119 0L109 4Z" fill={COLORS.navyLight} />
    </G>
    {renderArrows(drawArrow([88, 60], [64, 65]), drawArrow([88, 60], [112, 55]))}
  </>
);

export const ERASE_SCENE: Scene = {
  startOffset: [14, -3],
  renderBackground: renderPatch,
  renderForeground: () => PENCIL,
};

const PILLS_PATH = drawCircles(
  [54, 103, 2.6],
  [68, 111, 3],
  [74, 99, 2.4],
  [84, 121, 2.6],
  [88, 107, 3.2],
  [100, 131, 3],
  [103, 117, 2.5],
  [118, 126, 2.4]
);
const SHAVER = (
  <>
    <Path d="M112 94V104a25 10 0 0 0 50 0V94Z" fill={COLORS.steelLight} stroke={COLORS.steel} />
    <Path
      d="M110 92C110 70 120 58 140 52L194 34C210 30 217 50 202 57L170 71Q162 76 164 92a27 10 0 0 1 -54 0Z"
      fill={COLORS.white}
      stroke={COLORS.steelLight}
    />
    <Path
      d="M111 85a26 9 0 0 0 52 0L164 93a27 10 0 0 1 -54 0ZM162 53l16 -6a4 4 0 0 1 3 7.5l-16 6a4 4 0 0 1 -3 -7.5Z"
      fill={COLORS.lime}
    />
    <Path
      d={drawCircles(
        [118, 104.5, 1.6],
        [127, 107.5, 1.6],
        [137, 108.5, 1.6],
        [147, 107.5, 1.6],
        [156, 104.5, 1.6]
      )}
      fill={COLORS.navy}
    />
    {renderArrows(drawArrow([102, 58], [62, 76], [76, 56]))}
  </>
);

export const SHAVE_SCENE: Scene = {
  startOffset: [16, -3],
  renderBackground: subject => (
    <>
      <Patch {...subject} blotOpacity={0} />
      <Path
        d={PILLS_PATH}
        fill={subject.blot.color}
        stroke={subject.fabric.edgeColor}
        strokeWidth={1}
      />
    </>
  ),
  renderForeground: () => SHAVER,
};
