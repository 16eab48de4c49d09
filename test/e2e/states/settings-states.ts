import type { ScreenState } from './screen-state';

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings-not-requested',
    query: 'sample=6',
    hasLargeTextCheck: true,
    reachState: app => app.pressButton('settings.title'),
    expectedText: 'settings.permission.not_requested',
  },
  {
    name: 'settings-missing-products',
    query: 'sample=6&missing=oxygen_bleach&missing=alcohol&missing=glycerin',
    hasLargeTextCheck: true,
    reachState: app => app.pressButton('settings.title'),
    expectedText: 'settings.restoreProduct',
  },
  {
    name: 'settings-unit-override',
    query: 'region=GB',
    async reachState(app) {
      await app.pressButton('settings.title');
      await app.selectRadio('settings.unitSystems.us');
    },
    expectedText: 'settings.unitSources.override',
  },
  {
    name: 'settings-granted',
    query: 'sample=6&tap=sample-0',
    async reachState(app) {
      await app.toggleSwitch('reminder.toggle');
      await app.pressButton('common.back');
      await app.pressButton('settings.title');
    },
    expectedText: 'settings.permission.granted',
  },
  {
    name: 'settings-denied',
    query: 'sample=6&tap=sample-0&deny=notifications',
    async reachState(app) {
      await app.toggleSwitch('reminder.toggle');
      await app.pressButton('common.back');
      await app.pressButton('settings.title');
    },
    expectedText: 'settings.permission.denied',
  },
  {
    name: 'settings-delete-sheet',
    query: 'sample=6',
    async reachState(app) {
      await app.pressButton('settings.title');
      await app.pressButton('settings.deleteAll');
    },
    expectedText: 'settings.deleteText',
  },
  {
    name: 'settings-deleted',
    query: 'sample=6',
    async reachState(app) {
      await app.pressButton('settings.title');
      await app.pressButton('settings.deleteAll');
      await app.pressButton('settings.deleteConfirm');
    },
    expectedText: 'settings.deleted',
  },
];
