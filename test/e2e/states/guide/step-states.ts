import type { Locator } from '@playwright/test';
import { getBundledContent } from '../../../../dev/bundled-content';
import type { PreviewDriver } from '../../support/preview-driver';
import type { ScreenState } from '../screen-state';
import { RUNNING_TIMER_QUERY, WINE_ON_WHITE_COTTON } from './guide-inputs';

function advanceToSpotTest(app: PreviewDriver): Promise<void> {
  return app.advanceUntilButton('guide.answers.failed', 'no');
}

function getBleachTestHeading(app: PreviewDriver): Locator {
  const name = getBundledContent().steps.test_oxygen_bleach.title[app.language];
  return app.page.getByRole('heading', { name });
}

export const STEP_STATES: ScreenState[] = [
  {
    name: 'guide-first-step',
    isMainFlow: true,
    reachState: app => app.startGuide(WINE_ON_WHITE_COTTON),
    expectedText: 'guide.next',
  },
  {
    name: 'guide-sofa-step',
    async reachState(app) {
      await app.startGuide({ stainId: 'coffee', item: 'upholstery' });
      await app.advanceUntilButton('guide.skipProduct', 'no');
    },
    expectedText: 'guide.skipProduct',
  },
  {
    name: 'guide-stop-and-skip',
    hasLargeTextCheck: true,
    async reachState(app) {
      await app.startGuide({ stainId: 'ballpoint_ink', material: 'cotton' });
      await advanceToSpotTest(app);
    },
    expectedText: 'guide.answers.passed',
  },
  {
    name: 'guide-longest-step',
    query: RUNNING_TIMER_QUERY,
    reachState: app => app.advanceUntilVisible(getBleachTestHeading(app), 'no'),
    getExpectedElement: getBleachTestHeading,
  },
  {
    name: 'guide-spot-test',
    query: `${RUNNING_TIMER_QUERY}&region=US`,
    hasLargeTextCheck: true,
    reachState: advanceToSpotTest,
    expectedText: 'timer.start',
  },
  {
    name: 'guide-safe-alternative',
    query: RUNNING_TIMER_QUERY,
    async reachState(app) {
      await advanceToSpotTest(app);
      await app.pressButton('guide.answers.failed');
    },
    expectedText: 'guide.failure.title',
  },
  {
    name: 'guide-product-skipped',
    query: RUNNING_TIMER_QUERY,
    reachState: app => app.pressButton('guide.skipProduct'),
    expectedText: 'guide.productSkipped',
  },
  {
    name: 'guide-check-step',
    query: RUNNING_TIMER_QUERY,
    hasLargeTextCheck: true,
    reachState: app => app.advanceUntilButton('guide.answers.yes'),
    expectedText: 'guide.answers.yes',
  },
  {
    name: 'guide-dry-step',
    async reachState(app) {
      await app.startGuide({ stainId: 'cooking_oil', material: 'denim' });
      await app.advanceUntilButton('guide.finish');
    },
    expectedText: 'guide.finish',
  },
  {
    name: 'guide-failed-write',
    query: `${RUNNING_TIMER_QUERY}&fault=write`,
    reachState: app => app.pressButton('guide.next'),
    expectedText: 'common.saveFailed',
  },
  {
    name: 'guide-outcome',
    query: RUNNING_TIMER_QUERY,
    isMainFlow: true,
    async reachState(app) {
      await app.advanceUntilButton('outcome.save');
      await app.selectRadio('outcomes.improved');
    },
    getExpectedElement: app => app.getCheckedControl('radio', 'outcomes.improved'),
  },
];
