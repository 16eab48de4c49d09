import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import { BlotLayer, type BlotLayerProps } from './BlotLayer';
import { FABRICS, PINKED_EDGE_PATH, PINKED_WEAVE_TRANSFORM } from './fabrics';

const SQUARE_PATH = 'M0 0H100V100H0Z';

interface FabricSwatchProps extends Partial<BlotLayerProps> {
  material?: MaterialCode;
  size?: number;
  edge?: 'rounded' | 'pinked';
}

function FabricSwatchComponent({
  material = 'cotton',
  size = 48,
  edge = 'rounded',
  blot,
  ...blotProps
}: FabricSwatchProps) {
  const fabric = FABRICS[material];
  const isPinked = edge === 'pinked';
  return (
    <View aria-hidden className={isPinked ? '' : 'overflow-hidden rounded-field'}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={isPinked ? PINKED_EDGE_PATH : SQUARE_PATH} fill={fabric.color} />
        <Path
          d={fabric.weavePath}
          transform={isPinked ? PINKED_WEAVE_TRANSFORM : undefined}
          fill="none"
          stroke={fabric.threadColor}
          strokeWidth={fabric.threadWidth}
        />
        {blot && <BlotLayer blot={blot} {...blotProps} />}
      </Svg>
    </View>
  );
}

export const FabricSwatch = memo(FabricSwatchComponent);
