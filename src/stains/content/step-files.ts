import absorbent from './steps/absorbent.json';
import acetone from './steps/acetone.json';
import alcohol from './steps/alcohol.json';
import bakingSoda from './steps/baking_soda.json';
import barSoap from './steps/bar_soap.json';
import checks from './steps/checks.json';
import citricAcid from './steps/citric_acid.json';
import detergentSpill from './steps/detergent_spill.json';
import dishSoap from './steps/dish_soap.json';
import drying from './steps/drying.json';
import enzymeDetergent from './steps/enzyme_detergent.json';
import furnishingDrying from './steps/furnishing_drying.json';
import glycerin from './steps/glycerin.json';
import ice from './steps/ice.json';
import itemChecks from './steps/item_checks.json';
import itemDrying from './steps/item_drying.json';
import itemWashes from './steps/item_washes.json';
import laundryDetergent from './steps/laundry_detergent.json';
import lintAndHair from './steps/lint_and_hair.json';
import loadPreparation from './steps/load_preparation.json';
import loadSoaks from './steps/load_soaks.json';
import loadTests from './steps/load_tests.json';
import loadWashes from './steps/load_washes.json';
import odourAiring from './steps/odour_airing.json';
import oxygenBleach from './steps/oxygen_bleach.json';
import peroxide from './steps/peroxide.json';
import preparation from './steps/preparation.json';
import prewashRemover from './steps/prewash_remover.json';
import shellSpots from './steps/shell_spots.json';
import spongeOpenings from './steps/sponge_openings.json';
import spongeRemovers from './steps/sponge_removers.json';
import spongeRinses from './steps/sponge_rinses.json';
import spongeSoaps from './steps/sponge_soaps.json';
import spongeTests from './steps/sponge_tests.json';
import vinegar from './steps/vinegar.json';
import washingPowder from './steps/washing_powder.json';
import water from './steps/water.json';
import woolWash from './steps/wool_wash.json';

export const RAW_STEPS: Record<string, unknown> = {
  ...absorbent,
  ...acetone,
  ...alcohol,
  ...bakingSoda,
  ...barSoap,
  ...checks,
  ...citricAcid,
  ...detergentSpill,
  ...dishSoap,
  ...drying,
  ...enzymeDetergent,
  ...furnishingDrying,
  ...glycerin,
  ...ice,
  ...itemChecks,
  ...itemDrying,
  ...itemWashes,
  ...laundryDetergent,
  ...lintAndHair,
  ...loadPreparation,
  ...loadSoaks,
  ...loadTests,
  ...loadWashes,
  ...odourAiring,
  ...oxygenBleach,
  ...peroxide,
  ...preparation,
  ...prewashRemover,
  ...shellSpots,
  ...spongeOpenings,
  ...spongeRemovers,
  ...spongeRinses,
  ...spongeSoaps,
  ...spongeTests,
  ...vinegar,
  ...washingPowder,
  ...water,
  ...woolWash,
};
