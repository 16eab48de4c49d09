import type { ScreenState } from './screen-state';

export const HISTORY_STATES: ScreenState[] = [
  {
    name: 'history-empty',
    reachState: app => app.openTab('tabs.history'),
    expectedText: 'history.empty',
  },
  {
    name: 'history-list',
    query: 'sample=12',
    isMainFlow: true,
    reachState: app => app.openTab('tabs.history'),
    expectedText: 'common.all',
  },
  {
    name: 'history-filter-triage',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio('states.triage');
    },
    expectedText: 'tabs.history',
  },
  {
    name: 'history-filter-paused',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio('states.paused');
    },
    expectedText: 'tabs.history',
  },
  {
    name: 'history-filter-in-progress',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio('states.in_progress');
    },
    expectedText: 'tabs.history',
  },
  {
    name: 'history-filter-completed',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio('states.completed');
    },
    expectedText: 'tabs.history',
  },
  {
    name: 'history-filter-stopped',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio('states.stopped');
    },
    expectedText: 'tabs.history',
  },
  {
    name: 'history-no-match',
    query: 'sample=1',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio('states.paused');
    },
    expectedText: 'history.showAll',
  },
  {
    name: 'case-in-progress',
    query: 'sample=6',
    isMainFlow: true,
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.pressStainRow('red_wine');
    },
    expectedText: 'caseDetail.resume',
  },
  {
    name: 'case-triage',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.pressStainRow('coffee');
    },
    expectedText: 'triage.submit',
  },
  {
    name: 'case-paused',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.pressStainRow('ballpoint_ink');
    },
    expectedText: 'caseDetail.resume',
  },
  {
    name: 'case-completed',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.pressStainRow('cooking_oil');
    },
    expectedText: 'caseDetail.advice',
  },
  {
    name: 'case-stopped',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.pressStainRow('general_mold');
    },
    expectedText: 'stop.titles.mold',
  },
  {
    name: 'case-delete-sheet',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.pressStainRow('coffee');
      await app.pressButton('caseDetail.delete');
    },
    expectedText: 'caseDetail.deleteText',
  },
  { name: 'case-missing', query: 'tap=deleted-case', expectedText: 'caseDetail.missingTitle' },
];
