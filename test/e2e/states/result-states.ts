import { getBundledContent } from '../../../dev/bundled-content';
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
      await app.pressButton('guide.startSteps');
      await app.finishGuide('unchanged');
    },
    expectedText: 'result.titles.professional',
  },
  {
    name: 'result-unknown-fabric',
    async reachState(app) {
      await app.startGuide({ stainId: 'pet_urine', item: 'upholstery' });
      await app.finishGuide('improved');
    },
    expectedText: 'immediateAction.chooseFabric',
  },
  {
    name: 'result-retired-item',
    async reachState(app) {
      await app.startGuide({
        stainId: 'coffee',
        item: 'flame_resistant',
        material: 'cotton',
        treatedWith: 'bleach',
      });
      await app.finishGuide('removed');
    },
    getExpectedElement: app =>
      app.page.getByText(
        getBundledContent().steps.retire_flame_resistant.resultMessage!.title[app.language],
        { exact: true }
      ),
  },
  {
    name: 'result-products-to-buy',
    async reachState(app) {
      await app.submitTriage({ stainId: 'coffee', material: 'cotton' });
      await app.pressButton('immediateAction.start');
      await app.pressButton('supplies.markMissing');
      await app.pressButton('guide.startSteps');
      await app.finishGuide('improved');
    },
    expectedText: 'result.buyText',
  },
  {
    name: 'case-detail-second-attempt',
    async reachState(app) {
      await app.startGuide({ stainId: 'tea', material: 'cotton', color: 'colored' });
      await app.advanceUntilButton('guide.answers.failed', 'no');
      await app.pressButton('guide.answers.failed');
      await app.finishGuide('improved');
      await app.pressButton('result.nextAttempt');
      await app.pressButton('triage.submit');
      await app.pressButton('immediateAction.pause');
      await app.openCaseDetail('tea');
    },
    expectedText: 'caseDetail.links.otherAttempt.previous',
  },
];
