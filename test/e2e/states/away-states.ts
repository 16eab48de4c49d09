import type { PreviewDriver } from '../support/preview-driver';
import type { ScreenState } from './screen-state';

async function openAwayAdvice(app: PreviewDriver) {
  await app.submitTriage({ stainId: 'red_wine', material: 'cotton', color: 'white' });
  await app.pressRow('away.question');
}

async function setAwayReminder(app: PreviewDriver) {
  await openAwayAdvice(app);
  await app.pressButton('away.remind');
}

export const AWAY_STATES: ScreenState[] = [
  {
    name: 'away-advice',
    hasLargeTextCheck: true,
    reachState: openAwayAdvice,
    expectedText: 'away.remind',
  },
  {
    name: 'away-soiled-item',
    async reachState(app) {
      await app.submitTriage({ stainId: 'vomit', material: 'cotton' });
      await app.pressRow('away.question');
    },
    expectedText: 'away.remind',
  },
  {
    name: 'away-from-entry',
    async reachState(app) {
      await app.selectSearchResult('coffee');
      await app.pressRow('away.question');
      await app.pressButton('away.changeTime');
    },
    getExpectedElement: app => app.getControl('radiogroup', 'away.reminderTime'),
  },
  { name: 'away-reminder-set', reachState: setAwayReminder, expectedText: 'away.reminderSet' },
  {
    name: 'away-reminder-late',
    query: 'deny=alarms',
    reachState: setAwayReminder,
    expectedText: 'reminder.mayBeLate',
  },
  {
    name: 'away-reminder-denied',
    query: 'deny=notifications',
    reachState: setAwayReminder,
    expectedText: 'away.denied',
  },
];
