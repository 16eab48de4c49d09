import type { CareLabel } from '@/stains/interfaces/care-label.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { applyCareLabel } from '@/stains/rules/effective-draft.rule';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { buildCareLabel } from '../support/content-builders';

const content = getBundledContent();

function combineAnswers(draft: Partial<TriageDraft>, label: Partial<CareLabel>) {
  return applyCareLabel(content, { ...EMPTY_DRAFT, ...draft }, buildCareLabel(label));
}

test('has no result for an empty label', () => {
  expect(combineAnswers({ material: 'wool' }, {}).labelResult).toBeNull();
});

test.each(['dryCleanOnly', 'delicate'] as const)('never turns %s off', field => {
  expect(combineAnswers({ [field]: true }, { fibres: ['wool'] }).draft[field]).toBe(true);
});

test('replaces the material of the draft when the label lists a more sensitive fibre', () => {
  const { draft } = combineAnswers({ material: 'cotton' }, { fibres: ['cotton', 'acetate'] });

  expect(draft.material).toBe('blend');
});

test.each(['denim', 'upholstery_removable_cover'] as const)(
  'keeps %s for cotton with polyester',
  material => {
    const { draft } = combineAnswers({ material }, { fibres: ['cotton', 'polyester'] });

    expect(draft.material).toBe(material);
  }
);

test('treats denim with polyamide as a blend', () => {
  const { labelResult } = combineAnswers(
    { material: 'denim' },
    { fibres: ['cotton', 'polyamide'] }
  );

  expect(labelResult).toMatchObject({
    material: 'blend',
    reason: 'sensitive_fibre',
    decidingFibre: 'polyamide',
  });
});

test('keeps the material of the draft when the label lists no fibre', () => {
  const { draft } = combineAnswers({ material: 'silk' }, { washInstruction: 'hand_wash' });

  expect(draft.material).toBe('silk');
});

test('names elastane when it rules out an acetone guide', () => {
  const { labelResult } = combineAnswers(
    { stainId: 'nail_polish' },
    { fibres: ['cotton', 'elastane'] }
  );

  expect(labelResult).toMatchObject({ material: 'blend', decidingFibre: 'elastane' });
});

test('keeps the reason of a stop when the material falls back to blend', () => {
  const { labelResult } = combineAnswers(
    { material: 'denim' },
    { fibres: ['polyamide'], washInstruction: 'do_not_wash' }
  );

  expect(labelResult).toMatchObject({ material: 'blend', reason: 'do_not_wash' });
});

test.each(['silk', 'wool'] as const)('keeps picked %s when only a lining is ticked', material => {
  expect(combineAnswers({ material }, { fibres: ['polyester'] }).draft.material).toBe(material);
});

test('keeps the stop of delicate wool when the label would give a blend', () => {
  const { draft } = combineAnswers({ material: 'wool', delicate: true }, { fibres: ['acrylic'] });

  expect(draft).toMatchObject({ material: 'wool', delicate: true });
});
