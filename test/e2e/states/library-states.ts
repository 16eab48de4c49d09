import type { ProductId } from '@/stains/interfaces/product.interface';
import { getBundledContent } from '../../../dev/bundled-content';
import type { PreviewDriver } from '../support/preview-driver';
import type { ScreenState } from './screen-state';
import { SEARCH_QUERIES } from './search-queries';

async function openProduct(app: PreviewDriver, productId: ProductId): Promise<void> {
  const title = getBundledContent().products[productId].titles[app.language];
  await app.typeQuery(title);
  await app.pressControl(app.getRow(title));
}

export const LIBRARY_STATES: ScreenState[] = [
  {
    name: 'library-all',
    query: 'sample=6',
    isMainFlow: true,
    reachState: app => app.openTab('tabs.library'),
    expectedText: 'library.commonStains',
  },
  {
    name: 'library-problems',
    hasLargeTextCheck: true,
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.pressRow('library.allProblems');
    },
    expectedText: 'library.problems.washed_nappy',
  },
  {
    name: 'library-products',
    hasLargeTextCheck: true,
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.pressRow('library.allProducts');
    },
    expectedText: 'library.unusedProducts',
  },
  {
    name: 'library-alphabetical',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.scrollToText('library.allStains');
    },
    expectedText: 'library.allStains',
  },
  {
    name: 'library-search-product',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.typeQuery(SEARCH_QUERIES.bleach[app.language]);
    },
    expectedText: 'product.whyUnused',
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
      await app.getVisibleText('triage.materialQuestion').waitFor({ state: 'detached' });
      await app.getControl('button', 'materials.wool').waitFor();
      await app.selectRadio('causes.drink');
      await app.getVisibleText('library.commonStains').waitFor({ state: 'detached' });
      await app.getRow(app.getStainTitle('blood')).waitFor({ state: 'hidden' });
    },
    getExpectedElement: app => app.getRow(app.getStainTitle('cocoa')),
  },
  {
    name: 'library-search-other-cause',
    async reachState(app) {
      await app.openTab('tabs.library');
      await app.selectRadio('causes.food');
      await app.typeQuery(app.getText('home.commonStains.cooking_oil'));
    },
    getExpectedElement: app =>
      app
        .getRow(app.getStainTitle('cooking_oil'))
        .getByText(app.getText('causes.grease'), { exact: true }),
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
    name: 'entry-item',
    async reachState(app) {
      await app.typeQuery(SEARCH_QUERIES.bloodOnMattress[app.language]);
      await app.getVisibleText('home.title').waitFor({ state: 'detached' });
      await app.pressStainRow('blood');
      await app.scrollToText('items.mattress');
    },
    expectedText: 'items.mattress',
  },
  {
    name: 'entry-fabric',
    async reachState(app) {
      await app.typeQuery(SEARCH_QUERIES.wineOnWoolRug[app.language]);
      await app.getVisibleText('home.title').waitFor({ state: 'detached' });
      await app.pressStainRow('red_wine');
    },
    expectedText: 'entry.start',
  },
  {
    name: 'entry-item-sheet',
    async reachState(app) {
      await app.pressRow('home.commonStains.coffee');
      await app.pressRow('items.washable');
    },
    expectedText: 'items.carpet',
  },
  {
    name: 'entry-missing-product',
    async reachState(app) {
      const { supplies } = getBundledContent();
      await app.pressRow('home.commonStains.coffee');
      await app.pressControl(app.getRow(supplies.oxygen_bleach[app.language]));
      await app.toggleSwitch('product.available');
      await app.getVisibleText('product.missingHint').waitFor();
      await app.pressButton('common.back');
      await app.scrollToText('entry.missingSupplies');
    },
    expectedText: 'entry.missingSupplies',
  },
  {
    name: 'product',
    hasLargeTextCheck: true,
    reachState: app => openProduct(app, 'oxygen_bleach'),
    expectedText: 'product.available',
  },
  {
    name: 'product-limits',
    async reachState(app) {
      await openProduct(app, 'oxygen_bleach');
      await app.scrollToText('product.limits.dryCleanOnly');
    },
    expectedText: 'product.never',
  },
  {
    name: 'product-substitutes',
    async reachState(app) {
      await openProduct(app, 'alcohol');
      await app.scrollToText('product.substitutes');
    },
    expectedText: 'product.substitutes',
  },
  {
    name: 'product-unused',
    reachState: app => openProduct(app, 'chlorine_bleach'),
    expectedText: 'product.howToRecognize',
  },
  {
    name: 'entry-no-guide',
    async reachState(app) {
      await app.selectSearchResult('ballpoint_ink');
      await app.pressRow('entry.otherFabrics');
      await app.selectRadio('materials.silk');
    },
    expectedText: 'stop.titles.no_safe_guide',
  },
  {
    name: 'entry-stop',
    reachState: app => app.selectSearchResult('petrol'),
    expectedText: 'exposure.notice',
  },
];
