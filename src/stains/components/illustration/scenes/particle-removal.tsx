import { G, Path } from 'react-native-svg';
import { COLORS } from '../../swatch/colors';
import { drawCircles, drawEllipse, getCenteringTransform } from '../../swatch/paths';
import { drawArrow, renderArrows, renderFloorShadow } from '../marks';
import { renderPatch } from '../Patch';
import type { Scene } from '../scene.interface';
import { WholeItem } from '../WholeItem';

/** The outline keeps dark particles visible on a dark background. */
function renderParticles(path: string, color: string) {
  return <Path d={path} fill={color} stroke={COLORS.paper} strokeWidth={0.6} />;
}

const SWEEP_ARROW = renderArrows(drawArrow([128, 38], [76, 52], [100, 36]));
const BRUSHED_PARTICLES_PATH = drawCircles(
  [76, 92, 2.8],
  [66, 82, 2],
  [74, 74, 1.6],
  [56, 88, 1.6]
);
const BRUSH = (
  <G transform="translate(118 80) rotate(-17)">
    <Path
      d={`M-28 0H28L27 24H-33ZM-28 4${'m7 0l-3 20m3 -20'.repeat(7)}`}
      fill={COLORS.cream}
      stroke={COLORS.wood}
      strokeWidth={1.2}
    />
    <Path
      d="M-27 -11H26Q40 -11 52 -14L94 -21a8 8 0 0 1 4 15L54 -4Q42 3 28 4H-27a7.5 7.5 0 0 1 0 -15Z"
      fill={COLORS.navy}
    />
    <Path d="M58 -15L94 -21a8 8 0 0 1 4 15L60 -4Q54 -9 58 -15Z" fill={COLORS.lime} />
    <Path d="M-26 -6H18" stroke={COLORS.navyLight} strokeWidth={2.5} />
  </G>
);

export const BRUSH_SCENE: Scene = {
  startOffset: [16, -4],
  renderBackground: renderPatch,
  renderForeground: ({ blot }) => (
    <>
      {BRUSH}
      {renderParticles(BRUSHED_PARTICLES_PATH, blot.color)}
      {SWEEP_ARROW}
    </>
  ),
};

const SHAKE_LINES = renderArrows(
  'M50 44Q38 64 48 86M36 52Q30 65 35 78M190 34Q202 54 194 76M204 41Q210 54 207 67'
);
const FALLING_PARTICLES_PATH = drawCircles(
  [98, 134, 2.2],
  [112, 143, 3],
  [124, 131, 1.8],
  [136, 140, 2.4],
  [150, 128, 2.6],
  [158, 144, 1.8],
  [166, 116, 1.8],
  [86, 145, 1.8]
);

export const SHAKE_SCENE: Scene = {
  startOffset: [-12, -4],
  renderBackground: ({ blot }) => (
    <>
      {renderFloorShadow(122, 56)}
      {renderParticles(FALLING_PARTICLES_PATH, blot.color)}
      {SHAKE_LINES}
    </>
  ),
  renderForeground: subject => (
    <WholeItem subject={subject} transform={getCenteringTransform(121, 67, 1.14, -10)} />
  ),
};

const PEEL_ARROW = renderArrows(drawArrow([84, 74], [112, 34], [108, 66]));
const TAPE_PARTICLES_PATH = drawCircles(
  [134, 98, 2.4],
  [146, 91, 1.8],
  [139, 85, 2.6],
  [149, 79, 1.8]
);
const TAPE = (
  <G stroke={COLORS.yellowDark}>
    <Path
      d="M90 106L116 100C136 94 136 70 139 42L158 46C156 82 158 104 132 111L106 117L104 112L98 112L96 108Z"
      fill={COLORS.yellow}
      fillOpacity={0.7}
    />
    <Path
      d={`M165 14H178a26 29 0 0 1 0 58H165a26 29 0 0 1 0 -58Z${drawEllipse(178, 43, 17, 20)}`}
      fill={COLORS.yellow}
      fillRule="evenodd"
    />
    <Path d="M171 25C200 14 204 70 171 61C185 52 185 34 171 25Z" fill={COLORS.wood} />
    <Path
      d={drawEllipse(178, 43, 26, 29) + drawEllipse(178, 43, 17, 20)}
      fill={COLORS.yellowLight}
      fillRule="evenodd"
    />
  </G>
);

export const TAPE_SCENE: Scene = {
  startOffset: [-6, 8],
  renderBackground: renderPatch,
  renderForeground: ({ blot }) => (
    <>
      {TAPE}
      {renderParticles(TAPE_PARTICLES_PATH, blot.color)}
      {PEEL_ARROW}
    </>
  ),
};

const RISING_PARTICLES_PATH = drawCircles(
  [102, 96, 2],
  [113, 90, 2.4],
  [124, 94, 1.8],
  [134, 86, 2.2],
  [144, 90, 1.6]
);
const VACUUM = (
  <>
    <Path d="M150 30C172 4 196 14 202 34S210 56 218 58" stroke={COLORS.navy} strokeWidth={13} />
    <Path
      d="M150 30C172 4 196 14 202 34S210 56 218 58"
      stroke={COLORS.navyLight}
      strokeWidth={13}
      strokeDasharray="2 4"
      strokeLinecap="butt"
    />
    <Path d="M126 60L153 27" stroke={COLORS.steelLight} strokeWidth={14} strokeLinecap="butt" />
    <Path
      d="M84 82Q85 74 95 71Q114 64 123 50L137 60Q134 66 148 64Q155 63 157 70Z"
      fill={COLORS.lime}
      stroke={COLORS.limeDark}
    />
    <Path d="M85 85L157 72" stroke={COLORS.navy} strokeWidth={7} />
    {renderArrows(drawArrow([54, 84], [68, 54], [55, 66]))}
  </>
);

export const VACUUM_SCENE: Scene = {
  startOffset: [10, -6],
  renderBackground: renderPatch,
  renderForeground: ({ blot }) => (
    <>
      {VACUUM}
      {renderParticles(RISING_PARTICLES_PATH, blot.color)}
    </>
  ),
};
