import type { AttemptHistory } from '@/stains/interfaces/case.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { buildCaseInput } from '@/stains/rules/draft-submission.rule';
import { FIRST_ATTEMPT } from '@/stains/rules/new-case.rule';
import { buildCareLabel } from '../support/answer-builders';
import { buildTriageDraft } from '../support/case-builders';
import { buildContent } from '../support/content-builders';

type DraftFields = Partial<TriageDraft>;

const HISTORY: AttemptHistory = {
  ...FIRST_ATTEMPT,
  attemptNumber: 2,
  previousAgents: ['dish_soap'],
  previousFailedAgents: ['oxygen_bleach'],
};
const WOOL_LABEL = buildCareLabel({ fibres: ['wool'] });

/** The previous attempt is coffee on cotton with previousFields. */
function buildNextInput(previousFields: DraftFields, changes: DraftFields) {
  const prefill = buildTriageDraft(previousFields);
  return buildCaseInput(buildContent(), {
    caseId: 'next',
    origin: { prefill, previousAttempt: { caseId: 'previous', history: HISTORY } },
    draft: { ...prefill, ...changes },
  });
}

test.each<[DraftFields, DraftFields]>([
  [{}, {}],
  [{}, { color: 'white', delicate: true, fresh: false }],
  [{}, { item: 'washable' }],
  [{}, { material: 'polycotton' }],
  [{}, { material: 'unknown' }],
  [{}, { careLabel: WOOL_LABEL }],
  [{ material: 'unknown' }, { careLabel: WOOL_LABEL }],
  [{ material: 'blend' }, { material: 'linen' }],
  [
    { material: null, careLabel: WOOL_LABEL },
    { material: 'wool', careLabel: null },
  ],
  [{ stainId: 'general_drink' }, { stainId: 'coffee' }],
  [{ stainId: 'general_other' }, { stainId: 'coffee' }],
])('stays linked when %j gets the detail %j', (previousFields, changes) => {
  expect(buildNextInput(previousFields, changes)).toMatchObject({
    previousCaseId: 'previous',
    history: HISTORY,
  });
});

test.each<[DraftFields, DraftFields]>([
  [{}, { material: 'wool' }],
  [{}, { item: 'carpet' }],
  [{ material: null, careLabel: WOOL_LABEL }, { careLabel: buildCareLabel({ fibres: ['linen'] }) }],
])('starts an unlinked first attempt when %j changes to %j', (previousFields, changes) => {
  expect(buildNextInput(previousFields, changes)).toMatchObject({
    previousCaseId: null,
    history: FIRST_ATTEMPT,
  });
});

test('keeps only the failed agents for another stain on the same item', () => {
  expect(buildNextInput({}, { stainId: 'general_grease' })).toMatchObject({
    previousCaseId: null,
    history: { ...FIRST_ATTEMPT, previousFailedAgents: ['oxygen_bleach'] },
  });
});

test('applies the overrides to the input', () => {
  const input = buildCaseInput(buildContent(), {
    caseId: 'next',
    origin: {},
    draft: buildTriageDraft(),
    overrides: { stainId: 'mildew', humanExposure: true },
  });

  expect(input).toMatchObject({ humanExposure: true, draft: { stainId: 'mildew' } });
});
