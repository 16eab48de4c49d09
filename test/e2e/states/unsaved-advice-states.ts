import type { ScreenState } from './screen-state';

export const UNSAVED_ADVICE_STATES: ScreenState[] = [
  {
    name: 'triage-case-limit',
    query: 'sample=500',
    reachState: app => app.submitTriage({ stainId: 'coffee', material: 'cotton' }),
    expectedText: 'unsaved.deleteOld',
  },
  {
    name: 'triage-case-limit-sheet',
    query: 'sample=500',
    async reachState(app) {
      await app.submitTriage({ stainId: 'coffee', material: 'cotton' });
      await app.pressButton('unsaved.deleteOld');
    },
    expectedText: 'unsaved.confirmTitle',
  },
  {
    name: 'triage-case-limit-exposure',
    query: 'sample=500',
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.pressRow('triage.unknownStain');
      await app.pressRow('observations.hazards.skin');
    },
    expectedText: 'unsaved.withdrawExposure',
  },
  {
    name: 'immediate-action-not-saved',
    query: 'fault=write',
    reachState: app => app.submitTriage({ stainId: 'red_wine', material: 'linen' }),
    expectedText: 'unsaved.failedText',
  },
];
