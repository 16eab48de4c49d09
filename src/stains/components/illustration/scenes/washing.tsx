import { G, Path } from 'react-native-svg';
import { COLORS } from '../../swatch/colors';
import {
  drawCircles,
  drawDrops,
  drawEllipse,
  drawRect,
  getCenteringTransform,
} from '../../swatch/paths';
import { Appliance } from '../Appliance';
import { MIRROR_TRANSFORM, renderGlove } from '../hands';
import { renderBubbles, renderFloorShadow } from '../marks';
import { Patch } from '../Patch';
import type { Scene, Subject } from '../scene.interface';
import { WholeItem } from '../WholeItem';

const RUNNING_TAP = (
  <>
    <Path d={drawEllipse(120, 97, 21, 7.5)} fill={COLORS.waterVeil} stroke={COLORS.waterLight} />
    <Path
      d={`M114 46H126Q126 80 130 96Q120 102 110 96Q114 80 114 46Z${drawCircles(
        [100, 82, 2.4],
        [93, 76, 1.6],
        [140, 80, 2.4],
        [148, 76, 1.6]
      )}`}
      fill={COLORS.water}
    />
    <Path
      d="M120 42V38Q120 22 137 22H186M162 22V8"
      stroke={COLORS.steel}
      strokeWidth={13}
      strokeLinecap="butt"
    />
    <Path
      d={drawRect(110, 40, 20, 8, 3) + drawRect(183, 8, 9, 28, 4) + drawRect(149, 4, 26, 7, 3.5)}
      fill={COLORS.navy}
    />
    <Path d="M118 55L117 84M119 30Q123 19 137 19H146" stroke={COLORS.paper} strokeWidth={2} />
  </>
);
const RUNOFF = <Path d={drawDrops([110, 146, 4], [144, 139, 3.6])} fill={COLORS.water} />;
const STAINED_DROP_PATH = drawDrops([127, 148, 4.6]);

export const RINSE_SCENE: Scene = {
  startOffset: [0, -10],
  renderBackground: subject => (
    <>
      <G transform="translate(0 -13)">
        <Patch {...subject} blotOpacity={0.5} />
      </G>
      {RUNNING_TAP}
    </>
  ),
  renderForeground: ({ blot }) => (
    <>
      {RUNOFF}
      <Path d={STAINED_DROP_PATH} fill={blot.color} stroke={COLORS.waterLight} strokeWidth={1} />
    </>
  ),
};

const WATER_PATH = drawEllipse(120, 73, 80, 35);
const BASIN = (
  <>
    {renderFloorShadow(120, 76)}
    <Path d="M31 67a89 41 0 0 1 178 0L196 118C188 157 52 157 44 118Z" fill={COLORS.navy} />
    <Path d={WATER_PATH} fill={COLORS.water} />
  </>
);
const BASIN_OVERLAY = (
  <>
    <Path
      d="M41 78Q62 68 82 78T122 80T162 78T199 78C190 118 50 118 41 78Z"
      fill={COLORS.water}
      fillOpacity={0.45}
    />
    <Path
      d={`${drawEllipse(120, 67, 88, 41)}M54 108L57 119`}
      stroke={COLORS.navyLight}
      strokeWidth={5.5}
    />
  </>
);

function renderBasin(subject: Subject) {
  return (
    <>
      {BASIN}
      <WholeItem subject={subject} transform="matrix(1.12 -0.1 0.2 0.66 54 43)" />
      {BASIN_OVERLAY}
    </>
  );
}

const SOAK_BUBBLES = renderBubbles(
  [58, 78, 6.5],
  [69, 86, 4],
  [180, 76, 7],
  [170, 86, 3.6],
  [200, 28, 5],
  [212, 16, 2.8],
  [38, 28, 3.6]
);

export const SOAK_SCENE: Scene = {
  startOffset: [0, 8],
  renderBackground: renderBasin,
  renderForeground: () => SOAK_BUBBLES,
};

const WASHING_HANDS = (
  <>
    {renderGlove(getCenteringTransform(168, 48, 0.76, -142), MIRROR_TRANSFORM)}
    {renderGlove(getCenteringTransform(72, 48, 0.76, 142))}
    {renderBubbles(
      [72, 82, 6],
      [94, 84, 5],
      [83, 79, 8],
      [168, 82, 6],
      [146, 84, 5],
      [157, 79, 8],
      [112, 15, 4],
      [126, 10, 2.5]
    )}
  </>
);

export const HAND_WASH_SCENE: Scene = {
  startOffset: [0, -8],
  renderBackground: renderBasin,
  renderForeground: () => WASHING_HANDS,
};

const WASH_BUBBLES = renderBubbles(
  [192, 60, 7.5],
  [205, 40, 4.5],
  [190, 28, 2.6],
  [48, 88, 5.5],
  [38, 69, 3.4],
  [101, 105, 3.6],
  [139, 106, 3]
);

export const MACHINE_WASH_SCENE: Scene = {
  startOffset: [0, 10],
  renderBackground: subject => (
    <Appliance drumColor={COLORS.waterLight}>
      <WholeItem subject={subject} transform={getCenteringTransform(120, 87, 0.58, -18)} />
      <Path d="M85 101Q102 92 120 101T156 98A37 37 0 0 1 85 101Z" fill={COLORS.waterVeil} />
    </Appliance>
  ),
  renderForeground: () => WASH_BUBBLES,
};
