import type { ScreenState } from './screen-state';

export const RESULT_STATES: ScreenState[] = [
  {
    name: 'result-removed',
    isMainFlow: true,
    async reachState(app) {
      await app.startGuide({ stainId: 'cooking_oil', material: 'denim' });
      await app.finishGuide('removed');
    },
    expectedText: 'result.titles.removed',
  },
  {
    name: 'result-improved',
    query: 'sample=6&tap=sample-4',
    expectedText: 'result.titles.improved',
  },
  {
    name: 'result-unchanged',
    async reachState(app) {
      await app.startGuide({ stainId: 'coffee', material: 'cotton', treatedWith: 'bleach' });
      await app.finishGuide('unchanged');
    },
    expectedText: 'result.titles.unchanged',
  },
  {
    name: 'result-worse',
    query: 'sample=6&tap=sample-0',
    reachState: app => app.finishGuide('worse'),
    expectedText: 'result.titles.worse',
  },
  {
    name: 'result-wash-question',
    async reachState(app) {
      await app.startGuide({ stainId: 'coffee', material: 'cotton', treatedWith: 'bleach' });
      await app.finishGuide('unchanged');
      await app.pressButton('result.nextAttempt');
    },
    expectedText: 'result.washTitle',
  },
  {
    name: 'result-professional',
    query: 'sample=6&tap=sample-0',
    async reachState(app) {
      await app.finishGuide('unchanged');
      await app.pressButton('result.nextAttempt');
      await app.pressButton('triage.submit');
      await app.pressButton('immediateAction.start');
      await app.finishGuide('unchanged');
    },
    expectedText: 'result.titles.professional',
  },
];
