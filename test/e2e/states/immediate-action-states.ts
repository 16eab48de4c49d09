import type { ScreenState } from './screen-state';

export const IMMEDIATE_ACTION_STATES: ScreenState[] = [
  {
    name: 'immediate-action',
    isMainFlow: true,
    reachState: app => app.submitTriage({ stainId: 'red_wine', material: 'linen' }),
    expectedText: 'immediateAction.overline',
  },
  {
    name: 'immediate-action-unknown-fabric',
    reachState: app => app.submitTriage({ stainId: 'red_wine', item: 'upholstery' }),
    expectedText: 'immediateAction.chooseFabric',
  },
  {
    name: 'immediate-action-toxic-mixture',
    async reachState(app) {
      await app.fillTriage({ stainId: 'red_wine', material: 'cotton', treatedWith: 'bleach' });
      await app.toggleCheckbox('treated.vinegar');
      await app.pressButton('triage.submit');
    },
    expectedText: 'immediateAction.toxicMixture',
  },
  {
    name: 'immediate-action-warnings',
    reachState: app =>
      app.submitTriage({
        stainId: 'cooking_oil',
        material: 'polyester',
        switches: ['triage.heatSwitch'],
        treatedWith: 'commercial_remover',
      }),
    expectedText: 'warnings.rinse_first',
  },
];
