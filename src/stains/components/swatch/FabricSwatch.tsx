import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorCode, ItemCode } from '@/stains/interfaces/codes.interface';
import { BlotLayer, type BlotProps } from './BlotLayer';
import { COLORS } from './colors';
import { getFabric } from './fabrics';
import { FigureLayer } from './FigureLayer';
import { FIGURES } from './figures';
import { getCenteringTransform } from './paths';
import { PINKED_EDGE_PATH, PINKED_WEAVE_TRANSFORM, type SwatchMaterial } from './weaves';

const SQUARE_PATH = 'M0 0H100V100H0Z';
const FIGURE_PLACEMENT = getCenteringTransform(50, 50, 0.86);

interface FabricSwatchProps extends Partial<BlotProps> {
  material?: SwatchMaterial;
  /** Any item but 'washable' is drawn whole, over a paler copy of its surface. */
  item?: ItemCode;
  color?: ColorCode | null;
  size?: number;
  edge?: 'rounded' | 'pinked';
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
  const isPinked = edge === 'pinked';
  const edgePath = isPinked ? PINKED_EDGE_PATH : SQUARE_PATH;
  return (
    <View aria-hidden className={isPinked ? '' : 'overflow-hidden rounded-field'}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={edgePath} fill={fabric.color} />
        <Path
          d={fabric.weavePath}
          transform={isPinked ? PINKED_WEAVE_TRANSFORM : undefined}
          fill="none"
          stroke={fabric.threadColor}
          strokeWidth={fabric.threadWidth}
        />
        {item === 'washable' ? (
          blot && <BlotLayer blot={blot} isOnDarkFabric={fabric.isDark} {...blotProps} />
        ) : (
          <>
            <Path d={edgePath} fill={COLORS.paper} fillOpacity={0.72} />
            <FigureLayer
              figure={FIGURES[item]}
              fabric={fabric}
              transform={FIGURE_PLACEMENT}
              blot={blot}
              {...blotProps}
            />
          </>
        )}
      </Svg>
      {color === 'white' && !isPinked && (
        <View className="absolute inset-0 rounded-field border border-border" />
      )}
    </View>
  );
}

export const FabricSwatch = memo(FabricSwatchComponent);
