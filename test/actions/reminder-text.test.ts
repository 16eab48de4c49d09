import { buildReminderText } from '@/stains/actions/shared/reminder-text';
import type { Case } from '@/stains/interfaces/case.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getBundledContent } from '../../dev/bundled-content';
import { buildCase, buildStep, buildStoredGuide, buildTriageDraft } from '../support/case-builders';

function buildSoakingCase(answers: Partial<TriageDraft> = {}): Case {
  const title = { en: 'Soak in oxygen bleach', ru: 'Замочите с отбеливателем' };
  return buildCase({
    state: 'in_progress',
    guide: buildStoredGuide({ steps: [buildStep('apply', { title })] }),
    givenAnswers: buildTriageDraft(answers),
  });
}

test.each([
  ['en', 'Time’s up · White cotton', 'The timer for “Soak in oxygen bleach” has ended.'],
  ['ru', 'Время вышло · Белый хлопок', 'Сработал таймер шага «Замочите с отбеливателем».'],
] as const)('names the fabric and the step in %s', (language, title, body) => {
  expect(buildReminderText(buildSoakingCase({ color: 'white' }), language)).toMatchObject({
    title,
    body,
  });
});

test('names the item', () => {
  const stainCase = buildSoakingCase({ item: 'carpet', material: 'wool' });

  expect(buildReminderText(stainCase, 'en').title).toBe('Time’s up · Wool carpet');
});

test('names no fabric that the user did not give', () => {
  expect(buildReminderText(buildSoakingCase({ material: null }), 'en').title).toBe('Time’s up');
});

test('asks whether the user is home before the guide has started', () => {
  expect(buildReminderText(buildCase(), 'en').title).toBe('Back home? · Cotton');
});

test.each([buildCase(), buildSoakingCase()])(
  'omits the stain and the note in state $state',
  stainCase => {
    const text = buildReminderText({ ...stainCase, note: 'Private' }, 'en');

    expect(JSON.stringify(text)).not.toMatch(/coffee|private/i);
  }
);

test('no title of a timed step names a stain', () => {
  const stainPattern =
    /\b(oil|greas|paint|smell|dye|blood|urine)|жир|краск|красител|запах|кров|моч[аи](?![а-я])/i;
  const timedSteps = Object.values(getBundledContent().steps).filter(
    step => step.timerSeconds !== null
  );

  expect(
    timedSteps
      .flatMap(({ title }) => [title.en, title.ru])
      .filter(title => stainPattern.test(title))
  ).toEqual([]);
});
