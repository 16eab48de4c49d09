import type { ColumnMajorTransformMatrix } from 'react-native-svg';

export type Circle = [x: number, y: number, radius: number];

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function drawCircles(...circles: Circle[]): string {
  return circles.map(([x, y, radius]) => drawEllipse(x, y, radius, radius)).join('');
}

/** Draws each circle with a pointed top. */
export function drawDrops(...circles: Circle[]): string {
  return circles
    .map(
      ([x, y, r]) =>
        `M${x} ${y - 2 * r}q${r} ${r} ${r} ${2 * r}a${r} ${r} 0 0 1 ${-2 * r} 0` +
        `q0 ${-r} ${r} ${-2 * r}Z`
    )
    .join('');
}

/** Draws a four-pointed star inside each circle. */
export function drawSparkles(...circles: Circle[]): string {
  return circles
    .map(([x, y, r]) => {
      const curve = `Q${x} ${y}`;
      return `M${x} ${y - r}${curve} ${x + r} ${y}${curve} ${x} ${y + r}${curve} ${
        x - r
      } ${y}${curve} ${x} ${y - r}Z`;
    })
    .join('');
}

/** Draws a rectangle with rounded corners. */
export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${arc} ${radius} ${radius}`,
    `V${y + height - radius}${arc} ${-radius} ${radius}`,
    `H${x + radius}${arc} ${-radius} ${-radius}`,
    `V${y + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

/** Returns the transform that centres a 100 × 100 drawing on (x, y). angle is in degrees. */
export function getCenteringTransform(x: number, y: number, scale: number, angle = 0): string {
  return `translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(-50 -50)`;
}

/**
 * Like getCenteringTransform, without an angle. Swatches use it, because react-native-svg parses a
 * string transform on every render.
 */
export function getCenteringMatrix(
  x: number,
  y: number,
  scale: number
): ColumnMajorTransformMatrix {
  return [scale, 0, 0, scale, x - 50 * scale, y - 50 * scale];
}
