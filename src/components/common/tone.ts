/** Each tone is also the palette name of the text colour that is legible on its fill. */
export const TONE_FILL_CLASSES = {
  accent: 'bg-accent-fill',
  success: 'bg-success-fill',
  warning: 'bg-warning-fill',
  danger: 'bg-danger-fill',
  info: 'bg-info-fill',
  muted: 'bg-muted-fill',
};

export type Tone = keyof typeof TONE_FILL_CLASSES;
