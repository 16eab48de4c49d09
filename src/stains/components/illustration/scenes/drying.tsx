import { Path } from 'react-native-svg';
import { COLORS } from '../../swatch/colors';
import type { FigureName } from '../../swatch/figures';
import { drawCircles, drawRect, drawSparkles, getCenteringTransform } from '../../swatch/paths';
import { Appliance } from '../Appliance';
import { drawArrow, renderArrows, renderBreeze } from '../marks';
import type { Scene, Subject } from '../scene.interface';
import { StandingItem, WholeItem } from '../WholeItem';

const LINE_Y = 28;
const HANGING_SCALE = 1.24;
const CLOTHES_LINE = (
  <Path
    d={`M14 ${LINE_Y - 10}Q112 ${LINE_Y + 11} 210 ${LINE_Y - 10}`}
    stroke={COLORS.steel}
    strokeWidth={2}
  />
);

/** The left peg's position in the figure's viewBox. A figure without an entry dries standing. */
const PEG_POINTS: Partial<Record<FigureName, { x: number; y: number }>> = {
  washable: { x: 30, y: 10 },
  jeans: { x: 33, y: 3 },
  cushion_cover: { x: 20, y: 9 },
  flame_resistant: { x: 37, y: 2 },
};

function renderDryingItem(subject: Subject) {
  const pegPoint = PEG_POINTS[subject.figureName];
  if (!pegPoint) {
    return <StandingItem subject={subject} x={92} maxWidth={152} isClean />;
  }
  const centerY = LINE_Y + (50 - pegPoint.y) * HANGING_SCALE;
  const pegOffset = (50 - pegPoint.x) * HANGING_SCALE;
  const pegsPath = [-pegOffset, pegOffset]
    .map(offset => drawRect(109 + offset, LINE_Y - 10, 6, 19, 2.5))
    .join('');
  return (
    <>
      {CLOTHES_LINE}
      <WholeItem
        subject={subject}
        transform={getCenteringTransform(112, centerY, HANGING_SCALE)}
        isClean
      />
      <Path d={pegsPath} fill={COLORS.lime} stroke={COLORS.limeDark} />
    </>
  );
}

const SIDE_BREEZE = renderBreeze(176, 88);

export const AIR_DRY_SCENE: Scene = {
  startOffset: [-12, 0],
  renderBackground: renderDryingItem,
  renderForeground: () => SIDE_BREEZE,
};

const TOWEL = (
  <>
    <Path d="M20 132H220L226 146Q228 152 220 152H20Q12 152 14 146Z" fill={COLORS.shadow} />
    <Path
      d="M54 52H186Q191 52 193 57L222 137Q226 147 216 147H24Q14 147 18 137L47 57Q49 52 54 52ZM18 142H222"
      fill={COLORS.white}
      stroke={COLORS.steelLight}
    />
    <Path
      d="M56 53h6L37 141H28ZM65 53h2L44 141H41ZM184 53h-6L203 141H212ZM175 53h-2L196 141H199Z"
      fill={COLORS.water}
    />
  </>
);
const TOP_BREEZE = (
  <Path
    d="M70 28h46a7 7 0 1 0 -7 -8M92 39h68a8 8 0 1 0 -8 -9"
    stroke={COLORS.water}
    strokeWidth={3}
  />
);

export const DRY_FLAT_SCENE: Scene = {
  startOffset: [-14, 0],
  renderBackground: subject => (
    <>
      {TOWEL}
      <WholeItem subject={subject} transform="matrix(1.06 0 0 0.86 67 54)" isClean />
    </>
  ),
  renderForeground: () => TOP_BREEZE,
};

const FAN = (
  <>
    <Path d="M42 98H50V136Q68 137 68 147H24Q24 137 42 136Z" fill={COLORS.navy} />
    <Path d={drawCircles([46, 66, 35])} fill={COLORS.white} stroke={COLORS.navy} strokeWidth={4} />
    <Path
      d="M46 66C26 46 42 34 54 39C63 44 57 58 46 66C73 59 76 78 65 86C57 92 47 80 46 66C39 93 20 86 19 73C18 62 34 60 46 66Z"
      fill={COLORS.water}
    />
    <Path d={drawCircles([46, 66, 6])} fill={COLORS.lime} stroke={COLORS.white} />
  </>
);
const FAN_BREEZE = renderBreeze(88, 32);

export const FAN_DRY_SCENE: Scene = {
  startOffset: [-10, 0],
  renderBackground: subject => (
    <>
      {FAN}
      <StandingItem subject={subject} x={162} maxWidth={132} maxHeight={86} isClean />
    </>
  ),
  renderForeground: () => FAN_BREEZE,
};

const TUMBLE_MARKS = (
  <>
    <Path
      d={`M180 104${'m11 0c-9 -12 9 -20 0 -34m0 34'.repeat(3)}`}
      stroke={COLORS.yellowDark}
      strokeWidth={3}
    />
    <Path d={drawSparkles([96, 74, 5], [144, 106, 5])} fill={COLORS.yellowDark} />
    {renderArrows(drawArrow([52, 118], [52, 62], [26, 90]))}
  </>
);

export const TUMBLE_DRY_SCENE: Scene = {
  startOffset: [0, 8],
  renderBackground: subject => (
    <Appliance drumColor={COLORS.yellowLight}>
      <WholeItem subject={subject} transform={getCenteringTransform(120, 90, 0.56, 28)} isClean />
    </Appliance>
  ),
  renderForeground: () => TUMBLE_MARKS,
};
