import type { CareLabel } from '@/stains/interfaces/care-label.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { applyCareLabel } from '@/stains/rules/labelled-draft.rule';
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

test('replaces the picked fabric when a ticked fibre is more sensitive', () => {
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

test('keeps the picked fabric when no fibre is ticked', () => {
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
