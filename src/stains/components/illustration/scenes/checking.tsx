import { G, Path } from 'react-native-svg';
import { BlotLayer } from '../../swatch/BlotLayer';
import { COLORS } from '../../swatch/colors';
import { FIGURES } from '../../swatch/figures';
import { drawCircles, drawEllipse, drawRect } from '../../swatch/paths';
import { Patch } from '../Patch';
import type { Scene, Subject } from '../scene.interface';
import { getStandingLayout, StandingItem } from '../WholeItem';

const ITEM_X = 74;
const ITEM_WIDTH = 132;
const CALLOUT = { x: 188, y: 64, radius: 42 };
const CALLOUT_PATH = drawCircles([CALLOUT.x, CALLOUT.y, CALLOUT.radius]);
const MARKER_RADIUS = 8;

/** The whole item, with a marker on its testPoint that leads to an enlarged view. */
function renderItemWithCallout(subject: Subject) {
  const { testPoint } = FIGURES[subject.figureName];
  const layout = getStandingLayout(subject.figureName, ITEM_WIDTH);
  const x = ITEM_X + (testPoint.x - 50) * layout.scale;
  const y = layout.y + (testPoint.y - 50) * layout.scale;
  const angle = Math.atan2(CALLOUT.y - y, CALLOUT.x - x);
  const leaderStart = [x + MARKER_RADIUS * Math.cos(angle), y + MARKER_RADIUS * Math.sin(angle)];
  return (
    <>
      <StandingItem subject={subject} x={ITEM_X} maxWidth={ITEM_WIDTH} />
      <Path
        d={`${drawCircles([x, y, MARKER_RADIUS])}M${leaderStart}L${CALLOUT.x} ${CALLOUT.y}`}
        fill={COLORS.ink}
        fillOpacity={0.3}
        stroke="currentColor"
        strokeWidth={2.5}
      />
      <Path d={CALLOUT_PATH} fill={subject.fabric.color} stroke="currentColor" strokeWidth={3} />
    </>
  );
}

const SEAM_PATH = `M150 76H226M150 83${'m4 0h4'.repeat(9)}`;
const PILE_PATH = ['M163 36', 'M150 52', 'M175 52', 'M150 68', 'M175 68', 'M163 86']
  .map(start => start + 'm4 0l3 6l3 -6m2.5 0'.repeat(4))
  .join('');
const DAMP_SPOT = <Path d={drawEllipse(182, 80, 14, 8)} fill={COLORS.waterVeil} />;
const SWAB = (
  <G transform="translate(182 80) rotate(-58)">
    <Path d={drawRect(18, -2.2, 56, 4.4, 2.2)} fill={COLORS.waterLight} stroke={COLORS.navyLight} />
    <Path
      d="M0 0C0 -10 16 -7 25 -2.5V2.5C16 7 0 10 0 0Z"
      fill={COLORS.white}
      stroke={COLORS.steel}
    />
  </G>
);

export const SPOT_TEST_SCENE: Scene = {
  startOffset: [7, -11],
  renderBackground: subject => (
    <>
      {renderItemWithCallout(subject)}
      <Path
        d={subject.figureName === 'carpet' ? PILE_PATH : SEAM_PATH}
        stroke={subject.fabric.edgeColor}
      />
      {DAMP_SPOT}
    </>
  ),
  renderForeground: () => SWAB,
};

/** Text lines and percent signs only: the care symbols are trademarks. */
const LABEL = (
  <G transform="translate(188 64) rotate(5)">
    <Path
      d={`${drawRect(-24, -29, 48, 58, 3)}M-23 -23${'m3.5 0h2.5'.repeat(7)}`}
      fill={COLORS.white}
      stroke={COLORS.steel}
      strokeWidth={1.2}
    />
    <Path
      d={`M-9 -16L-16 -7M-9 -2L-16 7${drawCircles(
        [-16, -14.5, 1.7],
        [-9, -8.5, 1.7],
        [-16, -0.5, 1.7],
        [-9, 5.5, 1.7]
      )}`}
      stroke={COLORS.navyDark}
      strokeWidth={1.3}
    />
    <Path d="M0 -11.5H17M0 2.5H9" stroke={COLORS.navy} strokeWidth={4} />
    <Path d="M-17 15H17M-17 22H6" stroke={COLORS.steelLight} strokeWidth={2.5} />
  </G>
);

export const READ_LABEL_SCENE: Scene = {
  startOffset: [0, -6],
  renderBackground: renderItemWithCallout,
  renderForeground: () => LABEL,
};

const DAYLIGHT = (
  <Path
    d={`${drawCircles([
      46, 38, 9,
    ])}M46 17v5M46 54v5M25 38h5M62 38h5M31 23l3.5 3.5M57.5 49.5l3.5 3.5M31 53l3.5 -3.5M57.5 26.5l3.5 -3.5`}
    fill={COLORS.yellow}
    stroke={COLORS.yellow}
    strokeWidth={3.2}
  />
);
const LENS_CENTER = { x: 124, y: 66 };
const LENS_PATH = drawCircles([LENS_CENTER.x, LENS_CENTER.y, 36]);

export const INSPECT_SCENE: Scene = {
  startOffset: [16, 2],
  renderBackground: subject => (
    <>
      <Patch {...subject} blotOpacity={0.2} />
      {DAYLIGHT}
    </>
  ),
  renderForeground: ({ fabric, blot }) => (
    <>
      <Path d="M153 89L166 99" stroke={COLORS.steel} strokeWidth={7} />
      <Path d="M167 100L194 121" stroke={COLORS.navy} strokeWidth={12} />
      <Path d={LENS_PATH} fill={fabric.color} stroke={COLORS.navy} strokeWidth={6} />
      <BlotLayer
        blot={blot}
        blotOpacity={0.3}
        blotScale={0.7}
        center={LENS_CENTER}
        isOnDarkFabric={fabric.isDark}
      />
      <Path d="M97 60A28 28 0 0 1 116 39" stroke={COLORS.white} strokeWidth={3} />
    </>
  ),
};
