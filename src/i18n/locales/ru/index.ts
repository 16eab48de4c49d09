import advice from './advice.json';
import stainCase from './case.json';
import codes from './codes.json';
import common from './common.json';
import guide from './guide.json';
import library from './library.json';
import reminder from './reminder.json';
import storedData from './stored-data.json';
import triage from './triage.json';

export const ru = {
  ...advice,
  ...stainCase,
  ...codes,
  ...common,
  ...guide,
  ...library,
  ...reminder,
  ...storedData,
  ...triage,
};
