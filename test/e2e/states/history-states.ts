import { expect } from '@playwright/test';
import { CASE_STATES, type CaseState } from '@/stains/interfaces/case.interface';
import type { ScreenState } from './screen-state';

function buildFilterState(caseState: CaseState): ScreenState {
  return {
    name: `history-filter-${caseState.replace('_', '-')}`,
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.selectRadio(`states.${caseState}`);
      await expect(app.getControl('radio', `states.${caseState}`)).toBeChecked();
    },
    expectedText: 'tabs.history',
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
    expectedText: 'common.all',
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
    isMainFlow: true,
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
