import { TECHNIQUES, type Technique } from '@/stains/interfaces/codes.interface';
import { renderPatch } from '../Patch';
import type { Scene } from '../scene.interface';

const PATCH_SCENE: Scene = {
  renderBackground: renderPatch,
  renderForeground: () => null,
  startOffset: [0, 0],
};

export const SCENES = Object.fromEntries(
  TECHNIQUES.map(technique => [technique, PATCH_SCENE])
) as Record<Technique, Scene>;
