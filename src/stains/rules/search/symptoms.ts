import type { SymptomFeature } from './symptom-phrases.interface';

export interface Symptom {
  /** The query must have all of these. */
  features: SymptomFeature[];
  /** Most likely cause first. */
  stainIds: string[];
}

/** Most specific first. */
export const SYMPTOMS: Symptom[] = [
  { features: ['paper', 'washing'], stainIds: ['washed_tissue'] },
  { features: ['diaper', 'washing'], stainIds: ['washed_nappy'] },
  { features: ['towels', 'cooking'], stainIds: ['kitchen_towels'] },
  { features: ['pilling'], stainIds: ['pilling'] },
  { features: ['hair'], stainIds: ['pet_hair'] },
  { features: ['lint'], stainIds: ['washed_tissue', 'pilling', 'pet_hair'] },
  { features: ['shrinkage'], stainIds: ['shrinkage'] },
  { features: ['smell', 'towels'], stainIds: ['smelly_towels', 'musty_smell'] },
  { features: ['smell', 'sportswear'], stainIds: ['smelly_sportswear', 'sweat'] },
  { features: ['smell', 'underarms'], stainIds: ['sweat', 'smelly_sportswear', 'deodorant'] },
  { features: ['smell', 'pets'], stainIds: ['pet_urine'] },
  { features: ['smell', 'cooking'], stainIds: ['cooking_oil'] },
  { features: ['smell'], stainIds: ['musty_smell', 'sweat'] },
  { features: ['underarms'], stainIds: ['sweat', 'deodorant'] },
  {
    features: ['stiffness', 'towels'],
    stainIds: ['smelly_towels', 'detergent_streaks', 'limescale'],
  },
  { features: ['shine'], stainIds: ['iron_shine'] },
  {
    features: ['ironing', 'soiling'],
    stainIds: ['light_scorch', 'scorch', 'iron_shine', 'limescale'],
  },
  { features: ['dyeRun', 'multicolorFabric'], stainIds: ['self_bleeding'] },
  { features: ['dyeRun', 'denim'], stainIds: ['indigo_rub_off'] },
  { features: ['dyeRun', 'fading'], stainIds: ['dye_transfer', 'sun_fading'] },
  { features: ['dyeRun'], stainIds: ['dye_transfer', 'dye_run_load', 'self_bleeding'] },
  {
    features: ['paleMarks'],
    stainIds: ['bleach_damage', 'benzoyl_peroxide', 'sun_fading', 'peroxide_fading'],
  },
  { features: ['whiteMarks', 'shoes'], stainIds: ['road_salt'] },
  { features: ['whiteMarks'], stainIds: ['detergent_streaks', 'deodorant'] },
  { features: ['yellowing', 'collar'], stainIds: ['collar_soil'] },
  { features: ['yellowing', 'bedding'], stainIds: ['body_oil'] },
  { features: ['yellowing', 'shoes'], stainIds: ['yellowing', 'water_mark'] },
  { features: ['yellowing', 'greying'], stainIds: ['yellowing', 'greying'] },
  { features: ['yellowing', 'whitening'], stainIds: ['yellowing', 'greying'] },
  { features: ['yellowing'], stainIds: ['yellowing', 'sweat', 'rusty_water'] },
  { features: ['whitening', 'collar'], stainIds: ['collar_soil'] },
  { features: ['whitening'], stainIds: ['greying', 'yellowing'] },
  { features: ['fading', 'white'], stainIds: ['greying'] },
  { features: ['fading'], stainIds: ['sun_fading', 'bleach_damage', 'greying'] },
  { features: ['specks'], stainIds: ['general_mold'] },
  { features: ['rustMarks', 'darkFabric'], stainIds: ['bleach_damage'] },
  { features: ['rustMarks', 'towels'], stainIds: ['benzoyl_peroxide', 'rusty_water'] },
  { features: ['rustMarks', 'washing'], stainIds: ['rusty_water', 'washer_residue'] },
  { features: ['rustMarks', 'storage'], stainIds: ['yellowing'] },
  { features: ['rustMarks'], stainIds: ['general_rust', 'rusty_water', 'benzoyl_peroxide'] },
  {
    features: ['oilyMarks', 'washing'],
    stainIds: ['fabric_softener', 'washer_residue', 'general_grease'],
  },
  { features: ['colorMarks', 'darkFabric'], stainIds: ['bleach_damage'] },
  { features: ['colorMarks', 'denim'], stainIds: ['indigo_rub_off'] },
  { features: ['colorMarks'], stainIds: ['dye_transfer', 'detergent_streaks', 'fabric_softener'] },
  { features: ['darkMarks', 'washing'], stainIds: ['washer_residue'] },
  { features: ['greying', 'darkFabric'], stainIds: ['sun_fading'] },
  { features: ['greying'], stainIds: ['greying', 'yellowing'] },
  { features: ['darkMarks'], stainIds: ['unknown_stain', 'general_mold'] },
  { features: ['holes'], stainIds: ['moth_damage', 'abrasion', 'burn_hole'] },
  { features: ['soiling', 'collar'], stainIds: ['collar_soil'] },
  { features: ['soiling', 'pets'], stainIds: ['pet_urine', 'pet_faeces', 'pet_vomit'] },
  { features: ['stiffness', 'water'], stainIds: ['limescale'] },
  { features: ['soiling', 'water'], stainIds: ['water_mark'] },
  { features: ['soiling', 'storage'], stainIds: ['yellowing', 'general_mold'] },
  {
    features: ['soiling', 'washing'],
    stainIds: ['washer_residue', 'detergent_streaks', 'unknown_stain', 'fabric_softener'],
  },
  { features: ['stiffness', 'washing'], stainIds: ['detergent_streaks', 'limescale'] },
  { features: ['smell'], stainIds: ['smelly_sportswear', 'smelly_towels'] },
  { features: ['diaper'], stainIds: ['baby_poo', 'washed_nappy'] },
];

/** Weaker than SYMPTOMS, so they count only when the query names no substance and no item. */
export const HINTS: Symptom[] = [
  { features: ['white', 'dyeColor', 'laundry'], stainIds: ['dye_run_load', 'dye_transfer'] },
  { features: ['white', 'color', 'laundry'], stainIds: ['dye_transfer', 'greying'] },
  { features: ['yellow'], stainIds: ['yellowing', 'sweat'] },
  { features: ['grey'], stainIds: ['greying'] },
  { features: ['collar'], stainIds: ['collar_soil'] },
  { features: ['ironing'], stainIds: ['light_scorch', 'scorch', 'iron_shine'] },
  { features: ['meal'], stainIds: ['general_food'] },
  {
    features: ['soiling', 'baby'],
    stainIds: ['unknown_stain', 'baby_food', 'baby_formula', 'baby_poo'],
  },
  { features: ['soiling', 'laundry'], stainIds: ['unknown_stain'] },
  { features: ['white', 'laundry'], stainIds: ['greying', 'yellowing'] },
  { features: ['dyeColor', 'denim', 'laundry'], stainIds: ['indigo_rub_off'] },
  { features: ['dyeColor', 'washing'], stainIds: ['dye_transfer', 'dye_run_load'] },
  { features: ['color', 'laundry'], stainIds: ['dye_transfer', 'sun_fading'] },
  { features: ['darkFabric', 'laundry'], stainIds: ['sun_fading', 'detergent_streaks'] },
  { features: ['bedding', 'laundry'], stainIds: ['body_oil'] },
  { features: ['storage', 'laundry'], stainIds: ['yellowing', 'musty_smell'] },
  { features: ['pets', 'laundry'], stainIds: ['pet_hair', 'pet_urine'] },
  { features: ['towels'], stainIds: ['smelly_towels', 'kitchen_towels'] },
  { features: ['cleaning'], stainIds: ['unknown_stain'] },
];
