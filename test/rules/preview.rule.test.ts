import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { buildPreviewDraft, evaluatePreview } from '@/stains/rules/preview.rule';
import { buildCareLabel } from '../support/answer-builders';
import { buildContent } from '../support/content-builders';

test.each<[Partial<TriageDraft>, TriageDraft['material']]>([
  [{}, 'cotton'],
  [{ material: 'silk' }, 'silk'],
  [{ item: 'waterproof' }, 'polyester'],
  [{ item: 'carpet' }, null],
  [{ careLabel: buildCareLabel({ fibres: ['wool'] }) }, null],
])('previews choices=%j on material=%s', (choices, expectedMaterial) => {
  expect(buildPreviewDraft('coffee', choices).material).toBe(expectedMaterial);
});

test('excludes missingAgents from the previewed guide', () => {
  const result = evaluatePreview(buildContent(), buildPreviewDraft('coffee'), ['dish_soap']);

  expect(result).toMatchObject({
    guide: { substitutions: [{ excludedAgent: 'dish_soap', substitute: null }] },
  });
});
