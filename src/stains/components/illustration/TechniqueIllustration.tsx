import { memo } from 'react';
import { usePalette } from '@/components/hooks/usePalette';
import type {
  ColorCode,
  ItemCode,
  MaterialCode,
  Technique,
} from '@/stains/interfaces/codes.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';
import { getFabric } from '../swatch/fabrics';
import { getFigureName } from '../swatch/figures';
import { getDrawnTechnique } from './drawn-technique';
import { AWAY_SCENES, SCENES } from './scenes';
import { SceneView } from './SceneView';

export interface TechniqueIllustrationProps {
  technique: Technique;
  item: ItemCode;
  material: MaterialCode;
  /** null keeps the fabric's default colour. */
  color: ColorCode | null;
  blot: Blot;
  /** The width is 1.5 × height. It scales down when its container is smaller. */
  height: number;
  /** Set on the navy header, which is dark in both themes. */
  isOnHeader?: boolean;
  /** Selects AWAY_SCENES. */
  isAwayFromHome?: boolean;
}

function TechniqueIllustrationComponent({
  technique,
  item,
  material,
  color,
  blot,
  height,
  isOnHeader = false,
  isAwayFromHome = false,
}: TechniqueIllustrationProps) {
  const palette = usePalette();
  const scenes = isAwayFromHome ? AWAY_SCENES : SCENES;
  const subject = {
    figureName: getFigureName(item, material),
    fabric: getFabric(item, material, color),
    blot,
  };
  return (
    <SceneView
      key={technique}
      scene={scenes[getDrawnTechnique(technique, item, material)]}
      subject={subject}
      height={height}
      markerColor={isOnHeader ? palette.lime : palette.accent}
    />
  );
}

/** A decorative illustration of a technique, drawn with the case's item, fabric and stain. */
export const TechniqueIllustration = memo(TechniqueIllustrationComponent);
