import { G, Path } from 'react-native-svg';
import type { Blot, BlotShape } from '@/stains/interfaces/stain.interface';

function drawDroplets(droplets: [x: number, y: number, radius: number][]): string {
  return droplets
    .map(([x, y, r]) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`)
    .join('');
}

const SHAPES: Record<BlotShape, { bodyPath: string; dropletsPath: string }> = {
  spill: {
    bodyPath:
      'M33 30C41 23 52 29 60 33C68 37 78 46 75 56C72 66 60 66 51 70C42 74 31 73 28 64C26 58 29 53 28 47C27 40 28 34 33 30Z',
    dropletsPath: drawDroplets([
      [77, 26, 4],
      [84, 37, 1.8],
      [24, 81, 2.6],
    ]),
  },
  smear: {
    bodyPath:
      'M22 60C22 50 34 45 43 39C53 32 66 26 74 30C80 33 74 39 76 43C79 49 70 53 63 57C53 62 46 72 35 72C28 72 22 67 22 60Z',
    dropletsPath: drawDroplets([
      [70, 69, 3],
      [29, 33, 2],
    ]),
  },
  splatter: {
    bodyPath:
      'M47 27C53 25 53 37 58 38C63 39 70 32 73 37C76 42 66 47 67 52C68 57 76 61 72 66C68 71 61 63 56 66C52 68 51 77 45 75C39 73 43 65 38 62C34 59 25 62 25 55C25 49 34 50 35 45C36 41 29 35 34 32C38 30 42 36 44 34C45 32 44 28 47 27Z',
    dropletsPath: drawDroplets([
      [79, 23, 3.5],
      [19, 38, 2.4],
      [26, 77, 3.6],
      [84, 55, 2],
      [66, 82, 2.2],
      [35, 17, 1.6],
    ]),
  },
  stroke: {
    bodyPath:
      'M21 66C27 52 37 33 46 32C55 31 50 52 53 53C56 54 66 37 73 31C77 28 82 32 79 37C72 48 60 69 50 68C40 67 44 49 42 48C39 48 33 63 29 70C26 74 19 71 21 66Z',
    dropletsPath: drawDroplets([
      [74, 64, 3.2],
      [81, 73, 1.6],
    ]),
  },
};

function scaleAroundCenter(scale: number): string {
  return `translate(50 50) scale(${scale}) translate(-50 -50)`;
}

export interface BlotLayerProps {
  blot: Blot;
  blotOpacity?: number;
  blotScale?: number;
}

/** A faint halo, the body and a darker core, for a 100 × 100 viewBox. */
export function BlotLayer({ blot, blotOpacity = 0.72, blotScale = 1 }: BlotLayerProps) {
  const { bodyPath, dropletsPath } = SHAPES[blot.shape];
  return (
    <G fill={blot.color} fillOpacity={blotOpacity} transform={scaleAroundCenter(blotScale)}>
      <Path
        d={bodyPath}
        stroke={blot.color}
        strokeOpacity={blotOpacity * 0.35}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      {blot.shape !== 'stroke' && <Path d={bodyPath} transform={scaleAroundCenter(0.58)} />}
      <Path d={dropletsPath} />
    </G>
  );
}
