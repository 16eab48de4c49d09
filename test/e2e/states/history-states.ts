import { CASE_STATES, type CaseState } from '@/stains/interfaces/case.interface';
import type { ScreenState } from './screen-state';

function buildFilterState(caseState: CaseState): ScreenState {
  return {
    name: `history-filter-${caseState.replace('_', '-')}`,
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio(`states.${caseState}`);
    },
    getExpectedElement: app => app.getCheckedControl('radio', `states.${caseState}`),
  };
}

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
    getExpectedElement: app => app.getControl('heading', 'time.today'),
  },
  {
    name: 'history-second-attempt',
    query: 'sample=8',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio('states.completed');
    },
    getExpectedElement: app =>
      app.page.getByText(app.getText('history.attempt').replace('{{attemptNumber}}', '2')),
  },
  {
    name: 'home-soak-overdue',
    query: 'sample=6&tap=sample-0',
    hasLargeTextCheck: true,
    async reachState(app) {
      await app.startSoak();
      await app.pressButton('common.back');
      await app.page.clock.fastForward('09:00:00');
    },
    expectedText: 'timer.overdue',
  },
  ...CASE_STATES.map(buildFilterState),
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
    hasLargeTextCheck: true,
    reachState: app => app.openCaseDetail('red_wine'),
    expectedText: 'caseDetail.resume',
  },
  {
    name: 'case-triage',
    query: 'sample=6',
    reachState: app => app.openCaseDetail('coffee'),
    expectedText: 'triage.submit',
  },
  {
    name: 'case-paused',
    query: 'sample=6',
    reachState: app => app.openCaseDetail('ballpoint_ink'),
    expectedText: 'caseDetail.resume',
  },
  {
    name: 'case-completed',
    query: 'sample=6',
    reachState: app => app.openCaseDetail('cooking_oil'),
    expectedText: 'caseDetail.advice',
  },
  {
    name: 'case-stopped',
    query: 'sample=6',
    reachState: app => app.openCaseDetail('general_mold'),
    expectedText: 'stop.titles.mold',
  },
  {
    name: 'case-delete-sheet',
    query: 'sample=6',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.pressButton('caseDetail.delete');
    },
    expectedText: 'caseDetail.deleteText',
  },
  { name: 'case-missing', query: 'tap=deleted-case', expectedText: 'caseDetail.missingTitle' },
];
