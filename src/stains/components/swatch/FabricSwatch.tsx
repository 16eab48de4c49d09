import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorCode, ItemCode } from '@/stains/interfaces/codes.interface';
import { BlotLayer, type BlotProps } from './BlotLayer';
import { COLORS } from './colors';
import { getBackdrop, getFabric } from './fabrics';
import { FigureLayer } from './FigureLayer';
import { FIGURES } from './figures';
import { getCenteringMatrix } from './paths';
import {
  PINKED_EDGE_PATH,
  PINKED_WEAVE_MATRIX,
  ROUNDED_EDGE_PATH,
  ROUNDED_WEAVE_MATRIX,
  type SwatchMaterial,
} from './weaves';

const EDGES = {
  rounded: { path: ROUNDED_EDGE_PATH, weaveMatrix: ROUNDED_WEAVE_MATRIX },
  pinked: { path: PINKED_EDGE_PATH, weaveMatrix: PINKED_WEAVE_MATRIX },
};
const FIGURE_PLACEMENT = getCenteringMatrix(50, 50, 0.86);
/** Below this size the threads of a figure are too thin to see. */
const MIN_FIGURE_WEAVE_SIZE = 40;

interface FabricSwatchProps extends Partial<BlotProps> {
  material?: SwatchMaterial;
  /** Any item but 'washable' is drawn whole, over a paler copy of its surface. */
  item?: ItemCode;
  color?: ColorCode | null;
  size?: number;
  edge?: keyof typeof EDGES;
}

function FabricSwatchComponent({
  material = 'cotton',
  item = 'washable',
  color = null,
  size = 48,
  edge = 'rounded',
  blot,
  ...blotProps
}: FabricSwatchProps) {
  const fabric = getFabric(item, material, color);
  const surface = item === 'washable' ? fabric : getBackdrop(fabric);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={styles.swatch}>
      <Path
        d={EDGES[edge].path}
        fill={surface.color}
        stroke={COLORS.swatchOutline}
        strokeWidth={100 / size}
      />
      <Path
        d={surface.weavePath}
        transform={EDGES[edge].weaveMatrix}
        fill="none"
        stroke={surface.threadColor}
        strokeWidth={surface.threadWidth}
      />
      {item === 'washable' ? (
        blot && <BlotLayer blot={blot} isOnDarkFabric={fabric.isDark} {...blotProps} />
      ) : (
        <FigureLayer
          figure={FIGURES[item]}
          fabric={fabric}
          transform={FIGURE_PLACEMENT}
          hasWeave={size >= MIN_FIGURE_WEAVE_SIZE}
          blot={blot}
          {...blotProps}
        />
      )}
    </Svg>
  );
}

export const FabricSwatch = memo(FabricSwatchComponent);

const styles = StyleSheet.create({ swatch: { flexShrink: 0 } });
