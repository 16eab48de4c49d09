import { useId } from 'react';
import { ClipPath, Defs, G, Path, type GProps } from 'react-native-svg';
import { BlotLayer, type BlotProps } from './BlotLayer';
import type { Fabric } from './fabrics';
import type { Figure } from './figures';

interface FigureLayerProps extends Partial<BlotProps> {
  figure: Figure;
  fabric: Fabric;
  transform: GProps['transform'];
  hasWeave?: boolean;
}

/** A whole item in its fabric, for a 100 × 100 viewBox. */
export function FigureLayer({
  figure,
  fabric,
  transform,
  hasWeave = true,
  blot,
  blotOpacity,
  blotScale = 1,
}: FigureLayerProps) {
  const clipId = useId();
  return (
    <G transform={transform} fill="none" strokeWidth={1.25} strokeLinejoin="round">
      <Path d={figure.outlinePath} fill={fabric.color} />
      {hasWeave && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={figure.outlinePath} />
            </ClipPath>
          </Defs>
          <Path
            d={fabric.weavePath}
            stroke={fabric.threadColor}
            strokeWidth={fabric.threadWidth * 0.6}
            clipPath={`url(#${clipId})`}
          />
        </>
      )}
      <Path d={figure.shadePath} fill={fabric.shadeColor} />
      <Path d={figure.outlinePath + figure.shadePath + figure.seamPath} stroke={fabric.edgeColor} />
      {figure.trims.map(({ path, color }) => (
        <Path key={color} d={path} fill={color} stroke={fabric.edgeColor} />
      ))}
      {blot && (
        <BlotLayer
          blot={blot}
          blotOpacity={blotOpacity}
          blotScale={blotScale * figure.blot.scale}
          center={figure.blot}
          isOnDarkFabric={fabric.isDark}
        />
      )}
    </G>
  );
}
