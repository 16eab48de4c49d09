export const HAZARD_SIGNS = ['skin', 'holes', 'fumes'] as const;
export type HazardSign = (typeof HAZARD_SIGNS)[number];

/** colorless: a darker or translucent patch with no hue. faded: lighter than the fabric. */
export const OBSERVATION_COLORS = [
  'brown',
  'yellow',
  'orange',
  'red',
  'purple_blue',
  'green',
  'black_grey',
  'white',
  'colorless',
  'faded',
] as const;
export type ObservationColor = (typeof OBSERVATION_COLORS)[number];

/** How the mark looks. The user is never asked to touch or smell it. */
export const OBSERVATION_TEXTURES = [
  'greasy',
  'sticky',
  'crusty',
  'powdery',
  'flat',
  'speckled',
] as const;
export type ObservationTexture = (typeof OBSERVATION_TEXTURES)[number];

/** Where the mark is, or when it appeared. */
export const OBSERVATION_CONTEXTS = [
  'front',
  'collar_underarm',
  'pocket',
  'knees_hem',
  'bedding',
  'after_wash',
  'after_storage',
] as const;
export type ObservationContext = (typeof OBSERVATION_CONTEXTS)[number];

/** A null observation is an unanswered question. */
export interface StainObservations {
  color: ObservationColor | null;
  texture: ObservationTexture | null;
  context: ObservationContext | null;
}
