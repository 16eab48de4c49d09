import { CLEANING_AGENTS } from '@/stains/interfaces/codes.interface';
import type { PreviewDriver } from '../support/preview-driver';
import type { ScreenState } from './screen-state';

type TriageInput = Parameters<PreviewDriver['submitTriage']>[0];

const WINE_ON_WHITE_COTTON: TriageInput = {
  stainId: 'red_wine',
  material: 'cotton',
  color: 'white',
};
/** Opens red wine on white linen at its first timer, which is running. */
const RUNNING_TIMER_QUERY = 'sample=1&tap=sample-0';

async function openGetReady(app: PreviewDriver, input = WINE_ON_WHITE_COTTON): Promise<void> {
  await app.submitTriage(input);
  await app.pressButton('immediateAction.start');
}

function markFirstProductMissing(app: PreviewDriver): Promise<void> {
  const name = app.getText('supplies.markMissing');
  return app.pressControl(app.page.getByRole('button', { name }).first());
}

function advanceToSpotTest(app: PreviewDriver): Promise<void> {
  return app.advanceUntilButton('guide.answers.failed', 'no');
}

const GET_READY_STATES: ScreenState[] = [
  {
    name: 'guide-get-ready',
    isMainFlow: true,
    async reachState(app) {
      await openGetReady(app);
      await app.getVisibleText('guide.getReady').waitFor();
      await app.pressControl(app.page.getByRole('checkbox').first());
    },
    getExpectedElement: app => app.page.getByRole('checkbox', { checked: true }),
  },
  {
    name: 'guide-plan',
    isMainFlow: true,
    reachState: openGetReady,
    expectedText: 'plan.reasons.white',
  },
  {
    name: 'guide-get-ready-warnings',
    reachState: app =>
      openGetReady(app, { stainId: 'cooking_oil', material: 'polyester', treatedWith: 'salt' }),
    expectedText: 'warnings.rinse_first',
  },
  {
    name: 'guide-unknown-fabric',
    reachState: app => openGetReady(app, { stainId: 'red_wine', item: 'upholstery' }),
    expectedText: 'guide.getReady',
  },
  {
    name: 'guide-substitutes',
    isMainFlow: true,
    async reachState(app) {
      await openGetReady(app);
      await markFirstProductMissing(app);
    },
    expectedText: 'supplies.otherSubstitutes',
  },
  {
    name: 'guide-no-product',
    query: CLEANING_AGENTS.map(agent => `missing=${agent}`).join('&'),
    reachState: openGetReady,
    expectedText: 'supplies.noProductText',
  },
];

const STEP_STATES: ScreenState[] = [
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
    name: 'guide-longest-step',
    isMainFlow: true,
    async reachState(app) {
      await app.startGuide({ stainId: 'ballpoint_ink', material: 'cotton' });
      await advanceToSpotTest(app);
    },
    expectedText: 'guide.answers.passed',
  },
  {
    name: 'guide-spot-test',
    query: `${RUNNING_TIMER_QUERY}&region=US`,
    isMainFlow: true,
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
    isMainFlow: true,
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

const TIMER_STATES: ScreenState[] = [
  {
    name: 'guide-timer-running',
    query: RUNNING_TIMER_QUERY,
    isMainFlow: true,
    expectedText: 'timer.endsAt',
  },
  {
    name: 'guide-timer-paused',
    query: RUNNING_TIMER_QUERY,
    reachState: app => app.pressButton('timer.pause'),
    expectedText: 'timer.resume',
  },
  {
    name: 'guide-timer-ready',
    query: RUNNING_TIMER_QUERY,
    reachState: app => app.page.clock.fastForward('30:00'),
    expectedText: 'timer.ready',
  },
  {
    name: 'guide-soak-running',
    query: RUNNING_TIMER_QUERY,
    async reachState(app) {
      await app.startSoak();
      await app.page.clock.fastForward('17:40');
    },
    getExpectedElement: app => app.page.getByRole('timer').getByText(/^[34]\d:\d\d$/),
  },
  {
    name: 'guide-soak-paused',
    query: RUNNING_TIMER_QUERY,
    async reachState(app) {
      await app.startSoak();
      await app.page.clock.fastForward('17:40');
      await app.pressButton('timer.pause');
    },
    expectedText: 'timer.resume',
  },
  {
    name: 'guide-soak-earlier-step',
    query: RUNNING_TIMER_QUERY,
    async reachState(app) {
      await app.startSoak();
      await app.pressButton('guide.previous');
    },
    expectedText: 'timer.stillSoaking',
  },
  {
    name: 'guide-soak-ready',
    query: RUNNING_TIMER_QUERY,
    async reachState(app) {
      await app.startSoak();
      await app.page.clock.fastForward('01:01:00');
    },
    expectedText: 'timer.extend',
  },
  {
    name: 'guide-soak-overdue',
    query: RUNNING_TIMER_QUERY,
    isMainFlow: true,
    async reachState(app) {
      await app.startSoak();
      await app.page.clock.fastForward('09:00:00');
    },
    expectedText: 'timer.overdue',
  },
  {
    name: 'guide-reminder-on',
    query: RUNNING_TIMER_QUERY,
    reachState: app => app.toggleSwitch('reminder.toggle'),
    getExpectedElement: app => app.getCheckedControl('switch', 'reminder.toggle'),
  },
  {
    name: 'guide-reminder-denied',
    query: `${RUNNING_TIMER_QUERY}&deny=notifications`,
    isMainFlow: true,
    reachState: app => app.toggleSwitch('reminder.toggle'),
    getExpectedElement: app =>
      app.getVisibleText('reminder.denied').or(app.getVisibleText('reminder.shortDenied')),
  },
  {
    name: 'guide-reminder-may-be-late',
    query: `${RUNNING_TIMER_QUERY}&deny=alarms`,
    reachState: app => app.toggleSwitch('reminder.toggle'),
    getExpectedElement: app =>
      app.getVisibleText('reminder.mayBeLate').or(app.getVisibleText('reminder.shortMayBeLate')),
  },
];

const SHEET_STATES: ScreenState[] = [
  {
    name: 'guide-all-steps',
    query: RUNNING_TIMER_QUERY,
    isMainFlow: true,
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

const RESUME_STATES: ScreenState[] = [
  {
    name: 'guide-stale-answers',
    query: 'sample=6&tap=sample-3',
    expectedText: 'resume.titles.stale_answers',
  },
  {
    name: 'guide-updated',
    query: `${RUNNING_TIMER_QUERY}&fault=update`,
    async reachState(app) {
      // The product on the fabric is rinsed out first.
      await app.pressButton('guide.next');
      await app.page.getByRole('timer').waitFor({ state: 'detached' });
      await app.pressButton('guide.next');
    },
    expectedText: 'resume.titles.guide_updated',
  },
];

export const GUIDE_STATES = [
  ...GET_READY_STATES,
  ...STEP_STATES,
  ...TIMER_STATES,
  ...SHEET_STATES,
  ...RESUME_STATES,
];
