import { expect } from '@playwright/test';
import type { ScreenState } from './screen-state';

export const FAVOURITE_STATES: ScreenState[] = [
  {
    name: 'favourites-empty',
    reachState: app => app.openTab('tabs.favourites'),
    expectedText: 'favourites.empty',
  },
  {
    name: 'favourites-list',
    query: 'sample=6',
    reachState: app => app.openTab('tabs.favourites'),
    expectedText: 'favourites.swipeHint',
  },
  {
    name: 'favourites-mid-swipe',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.favourites');
      await app.dragRowLeft('coffee', 150);
      // The label of the action is always rendered, so the offset of the row proves the swipe.
      const row = app.getRow(app.getStainTitle('coffee'));
      await expect.poll(async () => (await row.boundingBox())?.x).toBeLessThan(-50);
    },
    expectedText: 'favourites.swipeAction',
  },
  {
    name: 'favourites-undo',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.favourites');
      await app.dragRowLeft('coffee', 220);
      await app.page.mouse.up();
    },
    expectedText: 'favourites.undo',
  },
  {
    name: 'favourites-unavailable',
    query: 'sample=6&fault=update',
    reachState: app => app.openTab('tabs.favourites'),
    expectedText: 'favourites.unavailableTitle',
  },
];
