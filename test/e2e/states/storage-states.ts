import { expect, type Locator } from '@playwright/test';
import type { PreviewDriver } from '../support/preview-driver';
import type { ScreenState } from './screen-state';

function getSecondFailureText(app: PreviewDriver): Locator {
  const text = app.getText('common.attemptFailed').replace('{{attemptNumber}}', '2');
  return app.page.getByText(text);
}

export const STORAGE_STATES: ScreenState[] = [
  {
    name: 'storage-unreadable-home',
    query: 'sample=6&fault=row',
    expectedText: 'caseDetail.unreadableRow',
  },
  {
    name: 'storage-unreadable-history',
    query: 'sample=6&fault=row',
    reachState: app => app.openTab('tabs.history'),
    // Home shows only the first of the two unreadable cases.
    getExpectedElement: app =>
      app.page.getByText(app.getText('caseDetail.unreadableRow')).filter({ visible: true }).nth(1),
  },
  {
    name: 'storage-unreadable-case',
    query: 'sample=6&fault=row&tap=sample-1',
    expectedText: 'caseDetail.delete',
  },
  {
    name: 'storage-paging-error',
    query: 'sample=21&fault=paging',
    async reachState(app) {
      await app.openTab('tabs.history');
      await app.getRow(app.getStainTitle('red_wine')).hover();
      await expect(async () => {
        await app.page.mouse.wheel(0, 2000);
        await expect(app.getControl('button', 'common.retry')).toBeInViewport({ timeout: 500 });
      }).toPass();
    },
    expectedText: 'history.loadFailed',
  },
  {
    name: 'storage-read-retry-failed',
    query: 'fault=database',
    async reachState(app) {
      await app.openTab('tabs.favourites');
      await app.pressButton('common.retry');
    },
    getExpectedElement: getSecondFailureText,
  },
  {
    name: 'storage-save-retry-failed',
    query: 'fault=write',
    async reachState(app) {
      await app.submitTriage({ stainId: 'red_wine', material: 'linen' });
      await app.pressButton('unsaved.retry');
    },
    getExpectedElement: getSecondFailureText,
  },
  {
    name: 'storage-below-limit',
    query: 'sample=500',
    async reachState(app) {
      await app.submitTriage({ stainId: 'coffee', material: 'cotton' });
      await app.pressButton('unsaved.openHistory');
      await app.pressStainRow('cooking_oil');
      await app.pressButton('caseDetail.delete');
      await app.pressButton('caseDetail.deleteConfirm');
      await app.getVisibleText('common.all').waitFor();
      await app.pressButton('common.back');
    },
    expectedText: 'unsaved.belowLimitText',
  },
  {
    name: 'storage-settings-error',
    query: 'fault=database',
    reachState: app => app.pressButton('settings.title'),
    expectedText: 'settings.dataUnreadable',
  },
];
