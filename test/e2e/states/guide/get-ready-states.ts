import { CLEANING_AGENTS } from '@/stains/interfaces/codes.interface';
import type { PreviewDriver } from '../../support/preview-driver';
import type { ScreenState } from '../screen-state';
import { WINE_ON_WHITE_COTTON } from './guide-inputs';

async function openGetReady(app: PreviewDriver, input = WINE_ON_WHITE_COTTON): Promise<void> {
  await app.submitTriage(input);
  await app.pressButton('immediateAction.start');
}

function markFirstProductMissing(app: PreviewDriver): Promise<void> {
  const name = app.getText('supplies.markMissing');
  return app.pressControl(app.page.getByRole('button', { name }).first());
}

export const GET_READY_STATES: ScreenState[] = [
  {
    name: 'guide-get-ready',
    isMainFlow: true,
    async reachState(app) {
      await openGetReady(app);
      await app.getVisibleText('guide.getReady').waitFor();
      await app.pressControl(app.page.getByRole('checkbox').first());
    },
    getExpectedElement: app => app.page.getByRole('checkbox', { checked: true }),
  },
  {
    name: 'guide-plan',
    hasLargeTextCheck: true,
    reachState: openGetReady,
    expectedText: 'plan.reasons.white',
  },
  {
    name: 'guide-optional-supplies',
    reachState: openGetReady,
    getExpectedElement: app => app.getControl('checkbox', 'agents.alcohol'),
  },
  {
    name: 'guide-get-ready-warnings',
    reachState: app =>
      openGetReady(app, { stainId: 'cooking_oil', material: 'polyester', treatedWith: 'salt' }),
    expectedText: 'warnings.rinse_first',
  },
  {
    name: 'guide-unknown-fabric',
    reachState: app => openGetReady(app, { stainId: 'red_wine', item: 'upholstery' }),
    expectedText: 'immediateAction.chooseFabric',
  },
  {
    name: 'guide-substitutes',
    hasLargeTextCheck: true,
    async reachState(app) {
      await openGetReady(app);
      await markFirstProductMissing(app);
    },
    expectedText: 'supplies.otherSubstitutes',
  },
  {
    name: 'guide-no-product',
    query: CLEANING_AGENTS.map(agent => `missing=${agent}`).join('&'),
    reachState: openGetReady,
    expectedText: 'supplies.noProductText',
  },
];
