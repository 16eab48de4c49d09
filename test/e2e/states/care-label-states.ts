import type { ScreenState } from './screen-state';

export const CARE_LABEL_STATES: ScreenState[] = [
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
];
