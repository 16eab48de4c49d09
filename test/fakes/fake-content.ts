import type { Content, Treatment } from '@/stains/interfaces/content.interface';
import {
  buildContent,
  buildStages,
  buildStain,
  buildStepRecord,
  buildStopStain,
  buildTreatment,
  buildVariant,
} from '../support/content-builders';

const { steps, stepLists } = buildContent();

/**
 * coffee on cotton: blot, dish_soap, soap_rinse, check, vinegar_test, vinegar, vinegar_rinse, wash,
 * dry. cooking_oil: flammable. mildew: a stop entry.
 */
export const FAKE_CONTENT = buildContent({
  stains: [
    buildStain(),
    buildStain({
      id: 'cooking_oil',
      cause: 'grease',
      treatmentId: 'food_oil',
      flammableResidue: true,
    }),
    buildStopStain(),
  ],
  treatments: {
    tannin: buildTreatment({
      variants: [
        buildVariant({
          opening: [['blot']],
          stages: buildStages(['dish_soap'], ['vinegar', 'oxygen_bleach']),
          closingListIds: ['wash', 'dry'],
        }),
      ],
    }),
    food_oil: buildTreatment({ id: 'food_oil', variants: [buildVariant({ opening: [['blot']] })] }),
  },
  steps: {
    ...steps,
    dish_soap: { ...steps.dish_soap, timerSeconds: 300, followUpListIds: ['soap_rinse', 'check'] },
    soap_rinse: buildStepRecord('rinse'),
    vinegar: {
      ...steps.vinegar,
      timerSeconds: 600,
      maxTimerSeconds: 1800,
      followUpListIds: ['vinegar_rinse'],
    },
    vinegar_rinse: buildStepRecord('rinse'),
  },
  stepLists: { ...stepLists, soap_rinse: ['soap_rinse'], vinegar_rinse: ['vinegar_rinse'] },
});

/** Returns FAKE_CONTENT after an app update that changed the treatment of coffee. */
export function buildUpdatedContent(overrides: Partial<Treatment> = {}): Content {
  const tannin = { ...FAKE_CONTENT.treatments.tannin, version: 2, ...overrides };
  return { ...FAKE_CONTENT, treatments: { ...FAKE_CONTENT.treatments, tannin } };
}
