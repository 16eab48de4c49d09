import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorCode, ItemCode } from '@/stains/interfaces/codes.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';
import { FabricSwatch } from './FabricSwatch';
import type { SwatchMaterial } from './weaves';

interface SwatchPairProps {
  size: number;
  frontMaterial?: SwatchMaterial;
  backMaterial?: SwatchMaterial;
  /** item, color and blot apply to the front swatch. */
  item?: ItemCode;
  color?: ColorCode | null;
  blot?: Blot;
  /** Centred on the front swatch. */
  children?: ReactNode;
}

/** Two overlapping swatches: the illustration of Home and of the empty states. */
export function SwatchPair({
  size,
  frontMaterial = 'linen',
  backMaterial = 'polyester',
  item,
  color,
  blot,
  children,
}: SwatchPairProps) {
  return (
    <View style={{ width: size * 1.36, height: size * 1.14 }}>
      <View className="absolute right-0 top-0 rotate-12">
        <FabricSwatch edge="pinked" material={backMaterial} size={size * 0.9} />
      </View>
      <View className="absolute bottom-0 left-0 -rotate-6">
        <FabricSwatch
          edge="pinked"
          material={frontMaterial}
          item={item}
          color={color}
          size={size}
          blot={blot}
        />
        <View className="absolute inset-0 items-center justify-center">{children}</View>
      </View>
    </View>
  );
}
