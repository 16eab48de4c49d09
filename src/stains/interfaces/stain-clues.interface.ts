/** colorless: a darker or translucent patch with no hue. faded: lighter than the fabric. */
export const CLUE_COLORS = [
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
export type ClueColor = (typeof CLUE_COLORS)[number];

/** How the mark looks. The user is never asked to touch or smell it. */
export const CLUE_TEXTURES = ['greasy', 'sticky', 'crusty', 'powdery', 'flat', 'speckled'] as const;
export type ClueTexture = (typeof CLUE_TEXTURES)[number];

/** Where the mark is, or when it appeared. */
export const CLUE_CONTEXTS = [
  'front',
  'collar_underarm',
  'pocket',
  'knees_hem',
  'bedding',
  'after_wash',
  'after_storage',
] as const;
export type ClueContext = (typeof CLUE_CONTEXTS)[number];

/** A null clue is an unanswered question. */
export interface StainClues {
  color: ClueColor | null;
  texture: ClueTexture | null;
  context: ClueContext | null;
}
