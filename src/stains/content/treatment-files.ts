import antiperspirant from './treatments/antiperspirant.json';
import antiseptic from './treatments/antiseptic.json';
import blood from './treatments/blood.json';
import bloodSoaked from './treatments/blood_soaked.json';
import bodySoil from './treatments/body_soil.json';
import detergentSpill from './treatments/detergent_spill.json';
import dryParticle from './treatments/dry_particle.json';
import dyePowder from './treatments/dye_powder.json';
import dyeRunLoad from './treatments/dye_run_load.json';
import dyeTransfer from './treatments/dye_transfer.json';
import fabricSoftener from './treatments/fabric_softener.json';
import foodOil from './treatments/food_oil.json';
import fruitPigment from './treatments/fruit_pigment.json';
import grassAndMud from './treatments/grass_and_mud.json';
import greying from './treatments/greying.json';
import gum from './treatments/gum.json';
import hairDye from './treatments/hair_dye.json';
import kitchenTowels from './treatments/kitchen_towels.json';
import lacquer from './treatments/lacquer.json';
import lightScorch from './treatments/light_scorch.json';
import mineralDeposit from './treatments/mineral_deposit.json';
import mineralGrease from './treatments/mineral_grease.json';
import mud from './treatments/mud.json';
import mustySmell from './treatments/musty_smell.json';
import oilPaint from './treatments/oil_paint.json';
import oilyCosmetic from './treatments/oily_cosmetic.json';
import oilyPigment from './treatments/oily_pigment.json';
import ointment from './treatments/ointment.json';
import pencil from './treatments/pencil.json';
import petHair from './treatments/pet_hair.json';
import pigmentInk from './treatments/pigment_ink.json';
import pilling from './treatments/pilling.json';
import plantGreen from './treatments/plant_green.json';
import protein from './treatments/protein.json';
import proteinFat from './treatments/protein_fat.json';
import removerSpill from './treatments/remover_spill.json';
import resin from './treatments/resin.json';
import rust from './treatments/rust.json';
import selfBleeding from './treatments/self_bleeding.json';
import selfTanner from './treatments/self_tanner.json';
import smellySportswear from './treatments/smelly_sportswear.json';
import smellyTowels from './treatments/smelly_towels.json';
import soapResidue from './treatments/soap_residue.json';
import solubleDye from './treatments/soluble_dye.json';
import solubleGlue from './treatments/soluble_glue.json';
import solventInk from './treatments/solvent_ink.json';
import sugar from './treatments/sugar.json';
import sunscreen from './treatments/sunscreen.json';
import superGlue from './treatments/super_glue.json';
import sweat from './treatments/sweat.json';
import tannin from './treatments/tannin.json';
import tanninDairy from './treatments/tannin_dairy.json';
import tar from './treatments/tar.json';
import turmeric from './treatments/turmeric.json';
import unidentified from './treatments/unidentified.json';
import unknownPaint from './treatments/unknown_paint.json';
import urine from './treatments/urine.json';
import washedNappy from './treatments/washed_nappy.json';
import washedTissue from './treatments/washed_tissue.json';
import waterPaint from './treatments/water_paint.json';
import wax from './treatments/wax.json';
import yellowing from './treatments/yellowing.json';

const TREATMENT_FILES: { id: string }[] = [
  antiperspirant,
  antiseptic,
  blood,
  bloodSoaked,
  bodySoil,
  detergentSpill,
  dryParticle,
  dyePowder,
  dyeRunLoad,
  dyeTransfer,
  fabricSoftener,
  foodOil,
  fruitPigment,
  grassAndMud,
  greying,
  gum,
  hairDye,
  kitchenTowels,
  lacquer,
  lightScorch,
  mineralDeposit,
  mineralGrease,
  mud,
  mustySmell,
  oilPaint,
  oilyCosmetic,
  oilyPigment,
  ointment,
  pencil,
  petHair,
  pigmentInk,
  pilling,
  plantGreen,
  protein,
  proteinFat,
  removerSpill,
  resin,
  rust,
  selfBleeding,
  selfTanner,
  smellySportswear,
  smellyTowels,
  soapResidue,
  solubleDye,
  solubleGlue,
  solventInk,
  sugar,
  sunscreen,
  superGlue,
  sweat,
  tannin,
  tanninDairy,
  tar,
  turmeric,
  unidentified,
  unknownPaint,
  urine,
  washedNappy,
  washedTissue,
  waterPaint,
  wax,
  yellowing,
];

export const RAW_TREATMENTS: Record<string, unknown> = Object.fromEntries(
  TREATMENT_FILES.map(treatment => [treatment.id, treatment])
);
