import type { ScreenState } from '../screen-state';
import { RUNNING_TIMER_QUERY } from './guide-inputs';

export const SHEET_STATES: ScreenState[] = [
  {
    name: 'guide-all-steps',
    query: RUNNING_TIMER_QUERY,
    hasLargeTextCheck: true,
    async reachState(app) {
      await app.pressButton('guide.allSteps');
      await app.pressRow('guide.statuses.current');
    },
    getExpectedElement: app => app.page.getByRole('button', { expanded: true }),
  },
  {
    name: 'guide-supplies-sheet',
    query: RUNNING_TIMER_QUERY,
    async reachState(app) {
      await app.pressButton('guide.skipProduct');
      await app.pressButton('guide.allSteps');
      await app.selectRadio('guide.supplies');
    },
    expectedText: 'supplies.skippedHint',
  },
  {
    name: 'guide-menu',
    query: RUNNING_TIMER_QUERY,
    reachState: app => app.pressButton('guide.menu'),
    expectedText: 'share.guide',
  },
  {
    name: 'guide-stop-sheet',
    query: RUNNING_TIMER_QUERY,
    async reachState(app) {
      await app.pressButton('guide.menu');
      await app.pressRow('guide.stop');
    },
    expectedText: 'guide.stopText',
  },
];
