import { G, Path } from 'react-native-svg';
import { COLORS } from '../../swatch/colors';
import { drawCircles, drawRect, drawSparkles, getCenteringTransform } from '../../swatch/paths';
import { MIRROR_TRANSFORM, renderGlove, renderHand } from '../hands';
import { drawArrow, renderArrows, renderBreeze, renderFloorShadow } from '../marks';
import { Patch, renderPatch } from '../Patch';
import type { Scene } from '../scene.interface';
import { StandingItem } from '../WholeItem';

const LAUNDRY_BASKET = (
  <>
    {renderFloorShadow(52, 40)}
    <Path
      d={drawRect(22, 85, 60, 13, 6) + 'M82 91.5H40'}
      fill={COLORS.waterLight}
      stroke={COLORS.water}
    />
    <Path
      d={drawRect(26, 73, 54, 12, 6) + 'M26 79H64'}
      fill={COLORS.white}
      stroke={COLORS.steelLight}
    />
    <Path
      d={drawRect(25, 61, 50, 12, 6) + 'M75 67H40'}
      fill={COLORS.limeLight}
      stroke={COLORS.limeDark}
    />
    <Path d="M16 100H88L81 140Q80 146 73 146H31Q24 146 23 140Z" fill={COLORS.navy} />
    <Path
      d="M15 99H89M31 113L34 135M45 113L46 135M59 113L58 135M73 113L70 135"
      stroke={COLORS.navyLight}
      strokeWidth={6}
    />
    {renderArrows(drawArrow([62, 48], [116, 28], [80, 18]))}
  </>
);

export const SEPARATE_SCENE: Scene = {
  startOffset: [-20, 0],
  renderBackground: () => LAUNDRY_BASKET,
  renderForeground: subject => (
    <StandingItem subject={subject} x={172} maxWidth={116} maxHeight={108} />
  ),
};

const HANDS_OFF_SIGN = (
  <>
    <Path d={drawCircles([84, 44, 31])} fill={COLORS.white} />
    {renderHand(getCenteringTransform(85, 42, 0.52))}
    <Path d={`${drawCircles([84, 44, 31])}M62 22L106 66`} stroke={COLORS.red} strokeWidth={4} />
  </>
);
const HOURGLASS = (
  <G transform="translate(166 44) rotate(10)">
    <Path
      d="M-15 -23H15C15 -8 4 -6 3 0C4 6 15 8 15 23H-15C-15 8 -4 6 -3 0C-4 -6 -15 -8 -15 -23Z"
      fill={COLORS.white}
      stroke={COLORS.steelLight}
    />
    <Path
      d="M-10 -14H10Q7 -8 1 -3V11Q10 14 12 22H-12Q-10 14 -1 11V-3Q-7 -8 -10 -14Z"
      fill={COLORS.yellow}
    />
    <Path d="M-17 -24H17M-17 24H17" stroke={COLORS.navyLight} strokeWidth={5} />
  </G>
);

export const LEAVE_SCENE: Scene = {
  startOffset: [0, 10],
  renderBackground: subject => (
    <>
      <Patch {...subject} />
      {HOURGLASS}
    </>
  ),
  renderForeground: () => HANDS_OFF_SIGN,
};

const GLOVES = (
  <>
    {renderGlove(getCenteringTransform(76, 46, 0.84, -16), MIRROR_TRANSFORM)}
    {renderGlove(getCenteringTransform(164, 46, 0.84, 16))}
    <Path d={drawSparkles([120, 24, 8], [206, 44, 6], [34, 52, 5])} fill="currentColor" />
  </>
);

export const PROTECT_SCENE: Scene = {
  startOffset: [0, 10],
  renderBackground: renderPatch,
  renderForeground: () => GLOVES,
};

const OPEN_WINDOW = (
  <>
    <Path
      d={drawRect(34, 20, 80, 86, 2)}
      fill={COLORS.waterLight}
      stroke={COLORS.navyLight}
      strokeWidth={5}
    />
    <Path d="M37 104V92Q50 78 64 92Q76 86 84 94Q98 80 111 90V104Z" fill={COLORS.lime} />
    <Path d="M55 48a6 6 0 0 1 2 -12a9 9 0 0 1 17 0a6 6 0 0 1 2 12Z" fill={COLORS.white} />
    <Path
      d="M34 21L12 10V116L34 105ZM114 21L136 10V116L114 105ZM12 63H34M114 63H136"
      fill={COLORS.white}
      stroke={COLORS.navyLight}
      strokeWidth={3.5}
    />
    <Path d={drawRect(32, 104, 84, 8, 3)} fill={COLORS.navy} />
    <Path
      d="M19 40l8 -8M19 49l8 -8M121 40l8 -8M121 49l8 -8"
      stroke={COLORS.waterLight}
      strokeWidth={2.5}
    />
  </>
);
const FRESH_AIR = (
  <>
    {renderBreeze(158, 34)}
    <Path
      d="M56 66q11 -7 22 0t22 -2M62 77q11 -7 22 0t20 -2"
      stroke={COLORS.water}
      strokeWidth={3}
    />
  </>
);

export const VENTILATE_SCENE: Scene = {
  startOffset: [-12, 0],
  renderBackground: subject => (
    <>
      {OPEN_WINDOW}
      <StandingItem subject={subject} x={188} maxWidth={90} maxHeight={80} />
    </>
  ),
  renderForeground: () => FRESH_AIR,
};
