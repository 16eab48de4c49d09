import type { PreviewDriver } from '../support/preview-driver';
import type { ScreenState } from './screen-state';

async function openHazardQuestion(app: PreviewDriver) {
  await app.pressButton('common.newStain');
  await app.pressRow('triage.unknownStain');
}

async function openColorQuestion(app: PreviewDriver) {
  await openHazardQuestion(app);
  await app.pressButton('observations.noHazard');
}

async function openTextureQuestion(app: PreviewDriver) {
  await openColorQuestion(app);
  await app.selectRadio('observations.colors.yellow');
}

async function openContextQuestion(app: PreviewDriver) {
  await openTextureQuestion(app);
  await app.selectRadio('observations.textures.flat');
}

async function openSuggestions(app: PreviewDriver) {
  await openContextQuestion(app);
  await app.selectRadio('observations.contexts.collar_underarm');
}

export const TRIAGE_STATES: ScreenState[] = [
  {
    name: 'triage-empty',
    isMainFlow: true,
    reachState: app => app.pressButton('common.newStain'),
    expectedText: 'triage.causeQuestion',
  },
  {
    name: 'triage-prefilled',
    isMainFlow: true,
    async reachState(app) {
      await app.pressRow('home.commonStains.red_wine');
      await app.pressButton('entry.start');
    },
    expectedText: 'triage.change',
  },
  {
    name: 'triage-cause-chosen',
    isMainFlow: true,
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.selectRadio('causes.drink');
    },
    expectedText: 'triage.specificStain',
  },
  {
    name: 'triage-fabric-chosen',
    isMainFlow: true,
    reachState: app => app.fillTriage({ stainId: 'red_wine', material: 'cotton', color: 'white' }),
    getExpectedElement: app =>
      app.page.getByRole('button', { name: app.getText('triage.changeLabels.material') }),
  },
  {
    name: 'triage-fabric-reopened',
    async reachState(app) {
      await app.fillTriage({ stainId: 'red_wine', material: 'polycotton', color: 'colored' });
      await app.pressControl(app.getVisibleText('triage.change'));
    },
    expectedText: 'triage.readLabel',
  },
  {
    name: 'triage-carpet',
    isMainFlow: true,
    reachState: app => app.fillTriage({ stainId: 'red_wine', item: 'carpet' }),
    expectedText: 'triage.fabricHints.carpet',
  },
  {
    name: 'triage-sofa',
    reachState: app => app.fillTriage({ stainId: 'coffee', item: 'upholstery' }),
    expectedText: 'triage.fabricHints.upholstery',
  },
  {
    name: 'triage-item-sheet',
    async reachState(app) {
      await app.fillTriage({ stainId: 'coffee' });
      await app.selectRadio('triage.itemGroups.other');
    },
    expectedText: 'triage.itemSheetTitle',
  },
  {
    name: 'triage-rare-item',
    reachState: app => app.fillTriage({ stainId: 'coffee', item: 'down' }),
    expectedText: 'itemExamples.down',
  },
  {
    name: 'triage-whole-load',
    reachState: app => app.fillTriage({ stainId: 'dye_run_load' }),
    expectedText: 'triage.fabricHints.load',
  },
  {
    name: 'triage-searching',
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.typeQuery(app.getText('home.commonStains.coffee'));
      await app.getRow(app.getStainTitle('coffee')).waitFor();
      await app.pressButton('triage.submit');
    },
    expectedText: 'triage.missing.search',
  },
  {
    name: 'triage-missing-answer',
    isMainFlow: true,
    reachState: app => app.submitTriage({ stainId: 'coffee' }),
    expectedText: 'triage.missing.material',
  },
  {
    name: 'triage-treated',
    isMainFlow: true,
    reachState: app =>
      app.fillTriage({ stainId: 'coffee', material: 'cotton', treatedWith: 'bleach' }),
    getExpectedElement: app => app.getCheckedControl('checkbox', 'treated.bleach'),
  },
  {
    name: 'triage-exposure-notice',
    isMainFlow: true,
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.pressButton('exposure.question');
    },
    expectedText: 'exposure.call',
  },
  {
    name: 'triage-case-limit',
    query: 'sample=500',
    reachState: app => app.submitTriage({ stainId: 'coffee', material: 'cotton' }),
    expectedText: 'unsaved.deleteOld',
  },
  {
    name: 'triage-case-limit-sheet',
    query: 'sample=500',
    async reachState(app) {
      await app.submitTriage({ stainId: 'coffee', material: 'cotton' });
      await app.pressButton('unsaved.deleteOld');
    },
    expectedText: 'unsaved.confirmTitle',
  },
  {
    name: 'triage-case-limit-exposure',
    query: 'sample=500',
    async reachState(app) {
      await openHazardQuestion(app);
      await app.pressRow('observations.hazards.skin');
    },
    expectedText: 'unsaved.withdrawExposure',
  },
  {
    name: 'care-label-empty',
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.pressButton('triage.readLabel');
    },
    expectedText: 'careLabel.locations.garment',
  },
  {
    name: 'care-label-stop',
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.pressButton('triage.readLabel');
      await app.toggleCheckbox('careLabel.fibres.suede');
    },
    expectedText: 'careLabel.reasons.specialist_material',
  },
  {
    name: 'care-label-guide',
    async reachState(app) {
      await app.fillTriage({ stainId: 'coffee' });
      await app.pressButton('triage.readLabel');
      await app.toggleCheckbox('careLabel.fibres.cotton');
      await app.toggleCheckbox('careLabel.fibres.elastane');
    },
    expectedText: 'careLabel.results.guide',
  },
  {
    name: 'care-label-applied',
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.pressButton('triage.readLabel');
      await app.toggleCheckbox('careLabel.fibres.cotton');
      await app.toggleCheckbox('careLabel.fibres.viscose');
      await app.pressButton('careLabel.apply');
    },
    expectedText: 'careLabel.clear',
  },
  {
    name: 'observations-hazard',
    reachState: openHazardQuestion,
    expectedText: 'observations.questions.hazard',
  },
  {
    name: 'observations-color',
    reachState: openColorQuestion,
    expectedText: 'observations.questions.color',
  },
  {
    name: 'observations-texture',
    reachState: openTextureQuestion,
    expectedText: 'observations.questions.texture',
  },
  {
    name: 'observations-context',
    reachState: openContextQuestion,
    expectedText: 'observations.questions.context',
  },
  {
    name: 'observations-result',
    reachState: openSuggestions,
    expectedText: 'observations.questions.result',
  },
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
  {
    name: 'immediate-action-not-saved',
    query: 'fault=write',
    reachState: app => app.submitTriage({ stainId: 'red_wine', material: 'linen' }),
    expectedText: 'unsaved.failedText',
  },
];
