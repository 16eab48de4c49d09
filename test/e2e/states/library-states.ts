import type { ScreenState } from './screen-state';
import { SEARCH_QUERIES } from './search-queries';

export const LIBRARY_STATES: ScreenState[] = [
  {
    name: 'library-all',
    query: 'sample=6',
    isMainFlow: true,
    reachState: app => app.openTab('tabs.library'),
    expectedText: 'library.anyFabric',
  },
  {
    name: 'library-fabric-sheet',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.pressButton('library.anyFabric');
    },
    expectedText: 'triage.materialQuestion',
  },
  {
    name: 'library-filtered',
    query: 'sample=6',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.pressButton('library.anyFabric');
      await app.selectRadio('materials.wool');
      await app.selectRadio('causes.drink');
      await app.getRow(app.getStainTitle('adjika')).waitFor({ state: 'detached' });
    },
    expectedText: 'materials.wool',
  },
  {
    name: 'library-search-other-cause',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.selectRadio('causes.food');
      await app.typeQuery(app.getText('home.commonStains.cooking_oil'));
      await app
        .getRow(app.getStainTitle('cooking_oil'))
        .getByText(app.getText('causes.grease'), { exact: true })
        .waitFor();
    },
    expectedText: 'causes.food',
  },
  {
    name: 'library-search-no-safe-method',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.pressButton('library.anyFabric');
      await app.selectRadio('materials.silk');
      await app.typeQuery(app.getText('causes.rust'));
    },
    expectedText: 'stop.titles.no_safe_guide',
  },
  {
    name: 'library-search-exposure',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.typeQuery(SEARCH_QUERIES.exposure[app.language]);
    },
    expectedText: 'exposure.noticeTitle',
  },
  {
    name: 'library-no-results',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.typeQuery('12345');
    },
    expectedText: 'search.noResultsTitle',
  },
  {
    name: 'entry',
    isMainFlow: true,
    reachState: app => app.pressRow('home.commonStains.coffee'),
    expectedText: 'entry.overline',
  },
  {
    name: 'entry-steps',
    async reachState(app) {
      await app.pressRow('home.commonStains.coffee');
      await app.scrollToText('entry.previewHint');
    },
    expectedText: 'entry.previewHint',
  },
  {
    name: 'entry-no-guide',
    async reachState(app) {
      await app.selectSearchResult('ballpoint_ink');
      await app.pressRow('entry.change');
      await app.selectRadio('materials.silk');
    },
    expectedText: 'stop.titles.no_safe_guide',
  },
  {
    name: 'entry-stop',
    reachState: app => app.selectSearchResult('petrol'),
    expectedText: 'exposure.notice',
  },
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
    },
    expectedText: 'favourites.swipeHint',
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
