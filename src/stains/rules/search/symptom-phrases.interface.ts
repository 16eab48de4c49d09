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
  | 'shoes'
  // What it followed.
  | 'washing'
  | 'ironing'
  | 'storage'
  | 'cooking'
  | 'pets'
  | 'paper'
  | 'diaper'
  | 'water'
  | 'meal'
  | 'baby'
  // Single words that only hint at a topic.
  | 'laundry'
  | 'white'
  | 'yellow'
  | 'grey'
  | 'dyeColor'
  | 'color';

/** Each value is a phrase list for compilePhrases. */
export type SymptomPhrases = Record<SymptomFeature, string>;
