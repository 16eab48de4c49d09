import { Path } from 'react-native-svg';
import { COLORS } from '../swatch/colors';
import { drawCircles, drawEllipse, type Circle } from '../swatch/paths';

const ARROW_HEAD_LENGTH = 9;
const ARROW_HEAD_RADIANS = 0.7;

/** The y coordinate on which upright objects stand. */
export const FLOOR_Y = 146;

type Point = [x: number, y: number];

/** Draws an arrow from start to end, curved towards control. */
export function drawArrow(start: Point, end: Point, control: Point = start): string {
  const [x, y] = end;
  const tailAngle = Math.atan2(control[1] - y, control[0] - x);
  const [leftHeadPoint, rightHeadPoint] = [-ARROW_HEAD_RADIANS, ARROW_HEAD_RADIANS].map(offset => [
    (x + ARROW_HEAD_LENGTH * Math.cos(tailAngle + offset)).toFixed(1),
    (y + ARROW_HEAD_LENGTH * Math.sin(tailAngle + offset)).toFixed(1),
  ]);
  return `M${start}Q${control} ${end}M${leftHeadPoint}L${end}L${rightHeadPoint}`;
}

export function renderArrows(...paths: string[]) {
  return <Path d={paths.join('')} stroke="currentColor" strokeWidth={3.2} />;
}

export function renderBubbles(...circles: Circle[]) {
  return <Path d={drawCircles(...circles)} fill={COLORS.white} stroke={COLORS.water} />;
}

/** Three lines of moving air, 52 units wide, that start at (x, y). */
export function renderBreeze(x: number, y: number) {
  return (
    <Path
      d={`M${x + 6} ${y - 11}h20a6 6 0 1 0 -6 -7M${x} ${y}h45a7 7 0 1 0 -7 -8M${x + 8} ${
        y + 11
      }h24a6 6 0 1 1 -6 7`}
      stroke={COLORS.water}
      strokeWidth={3}
    />
  );
}

export function renderFloorShadow(x: number, radius: number) {
  return <Path d={drawEllipse(x, FLOOR_Y, radius, 6)} fill={COLORS.shadow} />;
}
