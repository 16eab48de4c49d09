import type { ScreenState } from './screen-state';

export const TRIAGE_STATES: ScreenState[] = [
  {
    name: 'triage-empty',
    isMainFlow: true,
    reachState: app => app.pressButton('common.newStain'),
    expectedText: 'triage.causeQuestion',
  },
  {
    name: 'triage-prefilled',
    hasLargeTextCheck: true,
    async reachState(app) {
      await app.pressRow('home.commonStains.red_wine');
      await app.pressButton('entry.start');
    },
    expectedText: 'triage.change',
  },
  {
    name: 'triage-cause-chosen',
    hasLargeTextCheck: true,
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
    hasLargeTextCheck: true,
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
    expectedText: 'items.down',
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
    hasLargeTextCheck: true,
    reachState: app => app.submitTriage({ stainId: 'coffee' }),
    expectedText: 'triage.missing.material',
  },
  {
    name: 'triage-treated',
    hasLargeTextCheck: true,
    reachState: app =>
      app.fillTriage({ stainId: 'coffee', material: 'cotton', treatedWith: 'bleach' }),
    getExpectedElement: app => app.getCheckedControl('checkbox', 'treated.bleach'),
  },
  {
    name: 'triage-missing-product',
    reachState: app =>
      app.submitTriage({
        stainId: 'coffee',
        material: 'cotton',
        switches: ['triage.treatedSwitch'],
      }),
    expectedText: 'triage.missing.treated',
  },
  {
    name: 'triage-exposure-notice',
    hasLargeTextCheck: true,
    async reachState(app) {
      await app.pressButton('common.newStain');
      await app.pressButton('exposure.question');
    },
    expectedText: 'exposure.call',
  },
];
