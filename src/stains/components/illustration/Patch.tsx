import { G, Path } from 'react-native-svg';
import { BlotLayer, type BlotProps } from '../swatch/BlotLayer';
import { COLORS } from '../swatch/colors';
import type { FigureName } from '../swatch/figures';
import { drawRect } from '../swatch/paths';
import { PINKED_EDGE_PATH, PINKED_WEAVE_MATRIX } from '../swatch/weaves';
import type { Subject } from './scene.interface';

/** Projects a 100 × 100 square onto the table plane, centred on (120, 110). */
const PROJECTION = 'matrix(1.18 -0.26 0.72 0.42 25 102)';

interface Surface {
  /** In the 100 × 100 square. The other paths are in scene coordinates. */
  topPath: string;
  sidePath?: string;
  shadowPath: string;
}

const CLOTH: Surface = {
  topPath: PINKED_EDGE_PATH,
  shadowPath: 'M32 113Q25 109 34 107L143 84L208 121Q215 125 206 127L105 150Q97 152 90 148Z',
};

const THICK_SHADOW_PATH = 'M26 122Q18 117 30 114L210 126Q221 132 208 136L108 158Q97 161 88 156Z';

const SURFACES: Partial<Record<FigureName, Surface>> = {
  upholstery: {
    topPath: drawRect(0, 0, 100, 100, 12),
    sidePath: 'M31 103Q25 112 34 119L88 150Q97 156 111 153L201 133Q214 129 209 117Z',
    shadowPath: THICK_SHADOW_PATH,
  },
  mattress: {
    topPath: drawRect(0, 0, 100, 100, 8),
    sidePath: `M29 103V114Q29 117 32 119L91 152Q98 156 107 154L205 133Q211 132 211 128V117ZM100 147${'m12 -2.6v5m0 -5'.repeat(
      8
    )}M28 107${'m12 7v5m0 -5'.repeat(5)}`,
    shadowPath: THICK_SHADOW_PATH,
  },
  carpet: {
    topPath: drawRect(0, 0, 100, 100, 1),
    sidePath: `M25 102V107L97 149L215 123V118ZM22 104${'m6 3.5l-10 3m10 -3'.repeat(
      12
    )}M140 74${'m6 3.5l10 -2m-10 2'.repeat(12)}`,
    shadowPath: 'M24 111L97 154L218 127L143 84Z',
  },
};

/** A close-up of the stained area, lying flat. */
export function Patch({ figureName, fabric, ...blotProps }: Subject & BlotProps) {
  const { topPath, sidePath, shadowPath } = SURFACES[figureName] ?? CLOTH;
  return (
    <>
      <Path d={shadowPath} fill={COLORS.shadow} />
      {sidePath && <Path d={sidePath} fill={fabric.shadeColor} stroke={fabric.edgeColor} />}
      <G transform={PROJECTION}>
        <Path
          d={topPath}
          fill={fabric.color}
          stroke={fabric.edgeColor}
          strokeWidth={sidePath ? 2 : 0.9}
        />
        <Path
          d={fabric.weavePath}
          transform={PINKED_WEAVE_MATRIX}
          stroke={fabric.threadColor}
          strokeWidth={fabric.threadWidth}
          strokeLinecap="butt"
        />
        <BlotLayer isOnDarkFabric={fabric.isDark} {...blotProps} />
      </G>
    </>
  );
}

export function renderPatch(subject: Subject) {
  return <Patch {...subject} />;
}
