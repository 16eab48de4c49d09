import { ATTACHMENT_STATES } from './attachment-states';
import { AWAY_STATES } from './away-states';
import { CARE_LABEL_STATES } from './care-label-states';
import { FAVOURITE_STATES } from './favourite-states';
import { GET_READY_STATES } from './guide/get-ready-states';
import { RESUME_STATES } from './guide/resume-states';
import { SHEET_STATES } from './guide/sheet-states';
import { STEP_STATES } from './guide/step-states';
import { TIMER_STATES } from './guide/timer-states';
import { HISTORY_STATES } from './history-states';
import { HOME_STATES } from './home-states';
import { IMMEDIATE_ACTION_STATES } from './immediate-action-states';
import { LIBRARY_STATES } from './library-states';
import { OBSERVATION_STATES } from './observation-states';
import { RESULT_STATES } from './result-states';
import { SETTINGS_STATES } from './settings-states';
import { STOP_STATES } from './stop-states';
import { STORAGE_STATES } from './storage-states';
import { TRIAGE_STATES } from './triage-states';
import { UNSAVED_ADVICE_STATES } from './unsaved-advice-states';

export const ALL_STATES = [
  ...HOME_STATES,
  ...TRIAGE_STATES,
  ...CARE_LABEL_STATES,
  ...OBSERVATION_STATES,
  ...IMMEDIATE_ACTION_STATES,
  ...UNSAVED_ADVICE_STATES,
  ...AWAY_STATES,
  ...GET_READY_STATES,
  ...STEP_STATES,
  ...TIMER_STATES,
  ...SHEET_STATES,
  ...RESUME_STATES,
  ...RESULT_STATES,
  ...STOP_STATES,
  ...LIBRARY_STATES,
  ...FAVOURITE_STATES,
  ...HISTORY_STATES,
  ...ATTACHMENT_STATES,
  ...SETTINGS_STATES,
  ...STORAGE_STATES,
];
