import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';
import { FabricSwatch } from './FabricSwatch';

interface SwatchPairProps {
  size: number;
  frontMaterial?: MaterialCode;
  backMaterial?: MaterialCode;
  blot?: Blot;
  /** Centred on the front swatch. */
  children?: ReactNode;
}

/** Two overlapping swatches: the illustration of Home and of the empty states. */
export function SwatchPair({
  size,
  frontMaterial = 'linen',
  backMaterial = 'polyester',
  blot,
  children,
}: SwatchPairProps) {
  return (
    <View style={{ width: size * 1.36, height: size * 1.14 }}>
      <View className="absolute right-0 top-0 rotate-12">
        <FabricSwatch edge="pinked" material={backMaterial} size={size * 0.9} />
      </View>
      <View className="absolute bottom-0 left-0 -rotate-6">
        <FabricSwatch edge="pinked" material={frontMaterial} size={size} blot={blot} />
        <View className="absolute inset-0 items-center justify-center">{children}</View>
      </View>
    </View>
  );
}
