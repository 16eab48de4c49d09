/** What a query can say about a problem whose substance the user does not name. */
export type SymptomFeature =
  // What happened to the fabric, or what the user wants.
  | 'smell'
  | 'stiffness'
  | 'whitening'
  | 'yellowing'
  | 'greying'
  | 'fading'
  | 'dyeRun'
  | 'hair'
  | 'lint'
  | 'pilling'
  | 'shrinkage'
  | 'holes'
  | 'shine'
  | 'soiling'
  | 'cleaning'
  // How the mark looks.
  | 'whiteMarks'
  | 'paleMarks'
  | 'darkMarks'
  | 'specks'
  | 'rustMarks'
  | 'colorMarks'
  | 'oilyMarks'
  // Where it is.
  | 'towels'
  | 'sportswear'
  | 'bedding'
  | 'underarms'
  | 'collar'
  | 'darkFabric'
  | 'multicolorFabric'
  | 'denim'
  // What it followed.
  | 'washing'
  | 'ironing'
  | 'storage'
  | 'cooking'
  | 'pets'
  | 'paper'
  | 'diaper';

/** Each value is a phrase list for compilePhrases. */
export type SymptomPhrases = Record<SymptomFeature, string>;
