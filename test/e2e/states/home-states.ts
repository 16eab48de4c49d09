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
    reachState: app => app.openTab('tabs.history'),
    expectedText: 'errors.storageTitle',
  },
  { name: 'start-render-error', query: 'fault=render', expectedText: 'errors.renderTitle' },
  { name: 'home-first-run', isMainFlow: true, expectedText: 'home.title' },
  {
    name: 'home-timer-running',
    query: 'sample=6',
    reachState: app =>
      app.page
        .getByText(/^\d+:\d\d$/)
        .first()
        .waitFor(),
    expectedText: 'home.latestCases',
  },
  {
    name: 'home-timer-ready',
    query: 'sample=6',
    reachState: app => app.page.clock.fastForward('30:00'),
    expectedText: 'timer.ready',
  },
  { name: 'home-database-error', query: 'fault=database', expectedText: 'common.retry' },
  {
    name: 'home-search-results',
    async reachState(app) {
      await app.typeQuery(app.getText('home.commonStains.cooking_oil'));
      await app.getRow(app.getStainTitle('cooking_oil')).waitFor();
    },
    expectedText: 'app.name',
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
