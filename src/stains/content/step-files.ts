import absorbent from './steps/absorbent.json';
import acetone from './steps/acetone.json';
import alcohol from './steps/alcohol.json';
import citricAcid from './steps/citric_acid.json';
import dishSoap from './steps/dish_soap.json';
import enzymeDetergent from './steps/enzyme_detergent.json';
import glycerin from './steps/glycerin.json';
import handling from './steps/handling.json';
import ice from './steps/ice.json';
import laundryDetergent from './steps/laundry_detergent.json';
import oxygenBleach from './steps/oxygen_bleach.json';
import peroxide from './steps/peroxide.json';
import vinegar from './steps/vinegar.json';
import water from './steps/water.json';
import woolWash from './steps/wool_wash.json';

export const RAW_STEPS: Record<string, unknown> = {
  ...absorbent,
  ...acetone,
  ...alcohol,
  ...citricAcid,
  ...dishSoap,
  ...enzymeDetergent,
  ...glycerin,
  ...handling,
  ...ice,
  ...laundryDetergent,
  ...oxygenBleach,
  ...peroxide,
  ...vinegar,
  ...water,
  ...woolWash,
};
