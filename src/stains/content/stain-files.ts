import cosmetic from './stains/cosmetic.json';
import drink from './stains/drink.json';
import fireDamage from './stains/fire_damage.json';
import food from './stains/food.json';
import grease from './stains/grease.json';
import ink from './stains/ink.json';
import mold from './stains/mold.json';
import mud from './stains/mud.json';
import other from './stains/other.json';
import protein from './stains/protein.json';
import rust from './stains/rust.json';
import unknownChemical from './stains/unknown_chemical.json';
import wax from './stains/wax.json';

export const RAW_STAINS: unknown[] = [
  ...food,
  ...drink,
  ...grease,
  ...protein,
  ...ink,
  ...cosmetic,
  ...mud,
  ...rust,
  ...wax,
  ...unknownChemical,
  ...mold,
  ...fireDamage,
  ...other,
];
