import { expect } from '@playwright/test';
import type { ScreenState } from './screen-state';
import { SEARCH_QUERIES } from './search-queries';

export const HOME_STATES: ScreenState[] = [
  {
    name: 'start-invalid-content',
    query: 'sample=6&fault=content',
    expectedText: 'errors.contentTitle',
  },
  {
    name: 'start-invalid-content-history',
    query: 'sample=6&fault=content',
    reachState: app => app.pressButton('tabs.history'),
    expectedText: 'time.yesterday',
  },
  {
    name: 'start-database-error',
    query: 'fault=database',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.getControl('button', 'common.retry').waitFor();
    },
    // Home shows the same message, so the page heading identifies the state.
    getExpectedElement: app => app.getControl('heading', 'tabs.history'),
  },
  { name: 'start-render-error', query: 'fault=render', expectedText: 'errors.renderTitle' },
  { name: 'home-first-run', isMainFlow: true, expectedText: 'home.title' },
  {
    name: 'home-timer-running',
    query: 'sample=6',
    getExpectedElement: app => app.page.getByText(/^\d+:\d\d$/),
  },
  {
    name: 'home-timer-ready',
    query: 'sample=6',
    reachState: app => app.page.clock.fastForward('30:00'),
    expectedText: 'timer.ready',
  },
  {
    name: 'home-paused-soak-overdue',
    query: 'sample=1&tap=sample-0',
    async reachState(app) {
      await app.startSoak();
      await app.pressButton('timer.pause');
      await app.pressButton('common.back');
      await app.page.clock.fastForward('09:00:00');
      await expect(app.getVisibleText('timer.overdue')).toBeInViewport({ ratio: 1 });
    },
    expectedText: 'timer.overdue',
  },
  {
    name: 'home-older-soak-overdue',
    // The three timers are newer cases than sample-0.
    query: 'sample=1&timers=3&tap=sample-0',
    async reachState(app) {
      await app.startSoak();
      await app.pressButton('common.back');
      await app.page.clock.fastForward('09:00:00');
      await expect(app.getVisibleText('timer.overdue')).toBeInViewport({ ratio: 1 });
    },
    expectedText: 'timer.overdue',
  },
  { name: 'home-database-error', query: 'fault=database', expectedText: 'common.retry' },
  {
    name: 'home-search-results',
    reachState: app => app.typeQuery(app.getText('home.commonStains.cooking_oil')),
    getExpectedElement: app => app.getRow(app.getStainTitle('motor_oil')),
  },
  {
    name: 'home-search-exposure',
    reachState: app => app.typeQuery(SEARCH_QUERIES.exposure[app.language]),
    expectedText: 'exposure.noticeTitle',
  },
  {
    name: 'home-search-hazard-remedy',
    reachState: app => app.typeQuery(SEARCH_QUERIES.hazardRemedy[app.language]),
    expectedText: 'library.stopKinds.hazard',
  },
  {
    name: 'triage-search-exposure',
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.getVisibleText('triage.causeQuestion').waitFor();
      await app.typeQuery(SEARCH_QUERIES.exposure[app.language]);
    },
    expectedText: 'exposure.noticeTitle',
  },
  {
    name: 'home-no-results',
    reachState: app => app.typeQuery('12345'),
    expectedText: 'search.noResultsTitle',
  },
  {
    name: 'home-query-too-long',
    reachState: app => app.typeQuery('coffee '.repeat(50)),
    expectedText: 'search.tooLong',
  },
];
