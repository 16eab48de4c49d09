import { G } from 'react-native-svg';
import { getCenteringTransform } from '../../swatch/paths';
import { CLOTH_PAD, PRESSING_TRANSFORM } from '../cloth-pad';
import { renderBaggedHand, renderHand } from '../hands';
import { renderPatch } from '../Patch';
import type { Scene } from '../scene.interface';
import { BLOT_SCENE, renderStainedCloth } from './removal';
import { renderDampCloth, SPONGE_SCENE } from './treatment';

export const BARE_HAND_BLOT_SCENE: Scene = {
  ...BLOT_SCENE,
  renderForeground: ({ blot }) => renderStainedCloth(blot.color, renderHand(PRESSING_TRANSFORM)),
};

const DAMP_NAPKIN = renderDampCloth(renderHand(PRESSING_TRANSFORM));

export const BARE_HAND_SPONGE_SCENE: Scene = {
  ...SPONGE_SCENE,
  renderForeground: () => DAMP_NAPKIN,
};

const BAGGED_HAND = (
  <>
    <G transform="matrix(0.8 0 0 0.8 -34 -4)">{CLOTH_PAD}</G>
    {renderBaggedHand(getCenteringTransform(160, 50, 0.92, 16))}
  </>
);

export const BAGGED_HAND_SCENE: Scene = {
  startOffset: [0, 10],
  renderBackground: renderPatch,
  renderForeground: () => BAGGED_HAND,
};
