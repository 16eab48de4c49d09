import { expect } from '@playwright/test';
import type { ScreenState } from './screen-state';

export const GUIDE_STATES: ScreenState[] = [
  {
    name: 'guide-first-step',
    isMainFlow: true,
    reachState: app => app.startGuide({ stainId: 'red_wine', material: 'linen' }),
    expectedText: 'guide.supplies',
  },
  {
    name: 'guide-prepare-step',
    reachState: app =>
      app.startGuide({ stainId: 'candle_wax', material: 'upholstery_removable_cover' }),
    expectedText: 'warnings.dryer_ignition',
  },
  {
    name: 'guide-supplies',
    async reachState(app) {
      await app.startGuide({ stainId: 'red_wine', material: 'linen' });
      await app.pressRow('guide.supplies');
      await app.page.getByRole('checkbox').first().click();
    },
    expectedText: 'guide.optionalSupplies',
  },
  {
    name: 'guide-spot-test',
    isMainFlow: true,
    async reachState(app) {
      await app.startGuide({ stainId: 'coffee', material: 'unknown' });
      await app.advanceUntilButton('guide.answers.failed');
    },
    expectedText: 'guide.answers.failed',
  },
  {
    name: 'guide-safe-alternative',
    async reachState(app) {
      await app.startGuide({ stainId: 'coffee', material: 'unknown' });
      await app.advanceUntilButton('guide.answers.failed');
      await app.pressButton('guide.answers.failed');
    },
    expectedText: 'guide.alternativeTitle',
  },
  {
    name: 'guide-timer-idle',
    async reachState(app) {
      await app.startGuide({ stainId: 'coffee', material: 'cotton' });
      await app.advanceUntilButton('timer.start');
    },
    expectedText: 'timer.start',
  },
  {
    name: 'guide-stop-conditions',
    async reachState(app) {
      await app.startGuide({ stainId: 'ballpoint_ink', material: 'cotton' });
      await app.advanceUntilButton('guide.answers.passed');
      await app.pressButton('guide.answers.passed');
    },
    expectedText: 'guide.next',
  },
  {
    name: 'guide-timer-running',
    query: 'sample=6&tap=sample-0',
    isMainFlow: true,
    expectedText: 'timer.pause',
  },
  {
    name: 'guide-timer-paused',
    query: 'sample=6&tap=sample-0',
    reachState: app => app.pressButton('timer.pause'),
    expectedText: 'timer.resume',
  },
  {
    name: 'guide-timer-ready',
    query: 'sample=6&tap=sample-0',
    reachState: app => app.page.clock.fastForward('30:00'),
    expectedText: 'timer.ready',
  },
  {
    name: 'guide-reminder-on',
    query: 'sample=6&tap=sample-0',
    async reachState(app) {
      await app.toggleSwitch('reminder.toggle');
      await expect(app.getControl('switch', 'reminder.toggle')).toBeChecked();
    },
    expectedText: 'reminder.toggle',
  },
  {
    name: 'guide-reminder-denied',
    query: 'sample=6&tap=sample-0&deny=notifications',
    reachState: app => app.toggleSwitch('reminder.toggle'),
    expectedText: 'common.openSettings',
  },
  {
    name: 'guide-reminder-may-be-late',
    query: 'sample=6&tap=sample-0&deny=alarms',
    reachState: app => app.toggleSwitch('reminder.toggle'),
    expectedText: 'reminder.allowAlarms',
  },
  {
    name: 'guide-check-step',
    query: 'sample=6&tap=sample-0',
    isMainFlow: true,
    reachState: app => app.advanceUntilButton('guide.answers.stain_gone'),
    expectedText: 'guide.answers.stain_gone',
  },
  {
    name: 'guide-wash-step',
    query: 'sample=6&tap=sample-0',
    async reachState(app) {
      await app.advanceUntilButton('guide.answers.stain_gone');
      await app.pressButton('guide.answers.stain_gone');
    },
    expectedText: 'guide.next',
  },
  {
    name: 'guide-dry-step',
    query: 'sample=6&tap=sample-0',
    reachState: app => app.advanceUntilButton('guide.finish'),
    expectedText: 'guide.finish',
  },
  {
    name: 'guide-stale-answers',
    query: 'sample=6&tap=sample-3',
    expectedText: 'resume.titles.stale_answers',
  },
  {
    name: 'guide-updated',
    query: 'sample=6&tap=sample-0&fault=update',
    expectedText: 'resume.titles.guide_updated',
  },
  {
    name: 'guide-failed-write',
    query: 'sample=6&tap=sample-0&fault=write',
    reachState: app => app.pressButton('guide.next'),
    expectedText: 'common.saveFailed',
  },
  {
    name: 'guide-stop-sheet',
    query: 'sample=6&tap=sample-0',
    reachState: app => app.pressButton('guide.stop'),
    expectedText: 'guide.stopText',
  },
  {
    name: 'guide-outcome-sheet',
    query: 'sample=6&tap=sample-0',
    isMainFlow: true,
    async reachState(app) {
      await app.advanceUntilButton('guide.recordOutcome');
      await app.selectRadio('outcomes.improved');
    },
    expectedText: 'outcome.question',
  },
];
