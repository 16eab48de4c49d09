import type { ScreenState } from '../screen-state';
import { RUNNING_TIMER_QUERY } from './guide-inputs';

export const TIMER_STATES: ScreenState[] = [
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
    hasLargeTextCheck: true,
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
    hasLargeTextCheck: true,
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
