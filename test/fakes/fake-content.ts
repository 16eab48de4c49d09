import type { Content, Treatment } from '@/stains/interfaces/content.interface';
import {
  buildContent,
  buildStain,
  buildStepRecord,
  buildStopStain,
  buildTreatment,
  buildVariant,
} from '../support/content-builders';

/**
 * coffee: the guide `coffee.standard`, whose safe alternative `coffee.water_only` also starts with
 * water_test. cooking_oil: flammable and without an alternative. mildew: a stop entry.
 */
export const FAKE_CONTENT = buildContent({
  stains: [
    buildStain(),
    buildStain({ id: 'cooking_oil', cause: 'grease', treatmentId: 'food_oil' }),
    buildStopStain(),
  ],
  treatments: {
    tannin: buildTreatment({
      variants: [
        buildVariant({
          stepIds: [
            'water_test',
            'dish_soap',
            'soap_rinse',
            'check',
            'vinegar_test',
            'vinegar',
            'vinegar_rinse',
            'wash',
            'dry',
          ],
          alternativeId: 'water_only',
        }),
      ],
    }),
    food_oil: buildTreatment({
      id: 'food_oil',
      flammableResidue: true,
      variants: [buildVariant({ stepIds: ['water_test', 'dish_soap', 'rinse', 'dry'] })],
    }),
  },
  steps: {
    water_test: buildStepRecord('spot_test'),
    dish_soap: buildStepRecord('apply', 'dish_soap', { timerSeconds: 300 }),
    soap_rinse: buildStepRecord('rinse'),
    check: buildStepRecord('check'),
    vinegar_test: buildStepRecord('spot_test', 'vinegar'),
    vinegar: buildStepRecord('apply', 'vinegar', { timerSeconds: 600 }),
    vinegar_rinse: buildStepRecord('rinse'),
    rinse: buildStepRecord('rinse'),
    remover_rinse: buildStepRecord('rinse'),
    cover_remover_rinse: buildStepRecord('rinse'),
    wash: buildStepRecord('wash', 'laundry_detergent'),
    dry: buildStepRecord('dry'),
  },
});

/** Returns FAKE_CONTENT after an app update that changed the treatment of coffee. */
export function buildUpdatedContent(overrides: Partial<Treatment> = {}): Content {
  const tannin = { ...FAKE_CONTENT.treatments.tannin, version: 2, ...overrides };
  return { ...FAKE_CONTENT, treatments: { ...FAKE_CONTENT.treatments, tannin } };
}
