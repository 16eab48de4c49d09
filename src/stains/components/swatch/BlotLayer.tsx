import { G, Path } from 'react-native-svg';
import type { Blot, BlotShape } from '@/stains/interfaces/stain.interface';
import { drawCircles, getCenteringMatrix } from './paths';

const SHAPES: Record<BlotShape, { bodyPath: string; corePath?: string; dropletsPath: string }> = {
  spill: {
    corePath: 'M38 44Q42 36 50 40Q58 38 61 46Q67 54 59 57Q52 64 45 60Q34 56 38 44Z',
    bodyPath:
      'M73 45Q80 50 76 57Q72 64 65 66Q58 68 52 72Q46 76 39 74Q32 72 31 64Q30 56 27 49Q24 42 27 34Q30 26 39 28Q48 30 54 29Q60 28 63 34Q66 40 73 45Z',
    dropletsPath: drawCircles([77, 26, 4], [84, 37, 1.8], [24, 81, 2.6]),
  },
  smear: {
    corePath: 'M31 60Q36 51 48 46Q62 38 63 42Q60 50 50 55Q34 69 31 60Z',
    bodyPath:
      'M22 60C22 50 34 45 43 39C53 32 66 26 74 30C80 33 74 39 76 43C79 49 70 53 63 57C53 62 46 72 35 72C28 72 22 67 22 60Z',
    dropletsPath: drawCircles([70, 69, 3], [29, 33, 2]),
  },
  splatter: {
    corePath: 'M41 47Q42 39 50 42Q60 42 60 51Q61 60 52 58Q40 60 41 47Z',
    bodyPath:
      'M72 53Q78 58 74 62Q70 66 64 64Q58 62 56 71Q54 80 49 78Q44 76 42 70Q40 64 36 63Q32 62 32 58Q32 54 26 50Q20 46 24 42Q28 38 34 39Q40 40 41 33Q42 26 46 24Q50 22 53 29Q56 36 61 35Q66 34 67 38Q68 42 67 45Q66 48 72 53Z',
    dropletsPath: drawCircles(
      [79, 23, 3.5],
      [19, 38, 2.4],
      [26, 77, 3.6],
      [84, 55, 2],
      [66, 82, 2.2],
      [35, 17, 1.6]
    ),
  },
  stroke: {
    bodyPath:
      'M21 66C27 52 37 33 46 32C55 31 50 52 53 53C56 54 66 37 73 31C77 28 82 32 79 37C72 48 60 69 50 68C40 67 44 49 42 48C39 48 33 63 29 70C26 74 19 71 21 66Z',
    dropletsPath: drawCircles([74, 64, 3.2], [81, 73, 1.6]),
  },
};

const VIEW_BOX_CENTER = { x: 50, y: 50 };

export interface BlotProps {
  blot: Blot;
  blotOpacity?: number;
  blotScale?: number;
}

interface BlotLayerProps extends BlotProps {
  center?: { x: number; y: number };
  /** Adds a pale underlay, without which a dark blot is invisible. */
  isOnDarkFabric?: boolean;
}

/** A faint halo, the body and a darker core, for a 100 × 100 viewBox. */
export function BlotLayer({
  blot,
  blotOpacity = 0.72,
  blotScale = 1,
  center = VIEW_BOX_CENTER,
  isOnDarkFabric,
}: BlotLayerProps) {
  const { bodyPath, corePath = '', dropletsPath } = SHAPES[blot.shape];
  return (
    <G
      fill={blot.color}
      fillOpacity={blotOpacity}
      transform={getCenteringMatrix(center.x, center.y, blotScale)}
    >
      {isOnDarkFabric && (
        <Path
          d={bodyPath + dropletsPath}
          fill="white"
          stroke="white"
          strokeOpacity={blotOpacity * 0.5}
          strokeWidth={3}
        />
      )}
      <Path
        d={bodyPath}
        stroke={blot.color}
        strokeOpacity={blotOpacity * 0.35}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d={corePath + dropletsPath} />
    </G>
  );
}
