import absorbent from './steps/absorbent.json';
import acetone from './steps/acetone.json';
import alcohol from './steps/alcohol.json';
import bakingSoda from './steps/baking_soda.json';
import barSoap from './steps/bar_soap.json';
import checks from './steps/checks.json';
import citricAcid from './steps/citric_acid.json';
import dishSoap from './steps/dish_soap.json';
import drying from './steps/drying.json';
import enzymeDetergent from './steps/enzyme_detergent.json';
import glycerin from './steps/glycerin.json';
import ice from './steps/ice.json';
import laundryDetergent from './steps/laundry_detergent.json';
import oxygenBleach from './steps/oxygen_bleach.json';
import peroxide from './steps/peroxide.json';
import preparation from './steps/preparation.json';
import prewashRemover from './steps/prewash_remover.json';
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
  ...dishSoap,
  ...drying,
  ...enzymeDetergent,
  ...glycerin,
  ...ice,
  ...laundryDetergent,
  ...oxygenBleach,
  ...peroxide,
  ...preparation,
  ...prewashRemover,
  ...vinegar,
  ...washingPowder,
  ...water,
  ...woolWash,
};
