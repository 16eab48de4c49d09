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

export const OBSERVATION_STATES: ScreenState[] = [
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
];
