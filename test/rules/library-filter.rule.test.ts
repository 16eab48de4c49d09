import { MATERIAL_CHOICES } from '@/stains/interfaces/triage.interface';
import { filterStains } from '@/stains/rules/library-filter.rule';
import { buildPreviewDraft, evaluatePreview } from '@/stains/rules/preview.rule';
import { content as bundledContent } from '../content/support/bundled-content';
import {
  buildContent,
  buildStages,
  buildStain,
  buildStopStain,
  buildTreatment,
  buildVariant,
} from '../support/content-builders';

const drink = buildStain({ cause: 'drink' });
const hazard = buildStopStain({ cause: 'grease', stopKind: 'hazard' });
const variant = buildVariant({ stages: buildStages(['vinegar']) });
const content = buildContent({
  stains: [drink, hazard],
  treatments: { tannin: buildTreatment({ variants: [variant] }) },
});

test('keeps the entries of the cause', () => {
  expect(filterStains(content, { cause: 'drink', material: null })).toEqual([drink]);
});

test('keeps an entry with a stage that the material allows', () => {
  expect(filterStains(content, { cause: null, material: 'cotton' })).toContain(drink);
});

test('keeps only the stop entry when the material allows no stage', () => {
  expect(filterStains(content, { cause: null, material: 'silk' })).toEqual([hazard]);
});

test.each(MATERIAL_CHOICES)('agrees with the preview of every bundled entry on %s', material => {
  const expectedIds = bundledContent.stains
    .filter(
      ({ id, stopCause }) =>
        stopCause ||
        evaluatePreview(bundledContent, buildPreviewDraft(id, { material })).kind === 'guide'
    )
    .map(({ id }) => id);

  expect(filterStains(bundledContent, { cause: null, material }).map(({ id }) => id)).toEqual(
    expectedIds
  );
});
