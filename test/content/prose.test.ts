import { LANGUAGES, type Language, type LocalText } from '@/interfaces/locale.interface';
import { content, stepRecords, treatments } from './support/bundled-content';
import {
  listDurationsInSeconds,
  listNamedAgents,
  listTemperaturesInCelsius,
  matchesAnyLanguage,
  namesAnyAgent,
  type LocalPattern,
} from './support/prose';
import { listViolations } from './support/violations';

const BANNED_AGENT_PATTERN: LocalPattern = {
  en: /chlorine(?!-free)|ammonia|petrol\b|gasoline|white spirit|turpentine|thinner|\bsalt\b|\ban iron\b|\biron (it|the|over|through)|ironing/i,
  ru: /хлор(?!гексидин|офилл)|белизн|нашатыр|аммиак|бензин|уайт-спирит|скипидар|(?<![а-яё])соль|утю[гж]|прогла[дж]/i,
};
const NEGATION_PATTERN: LocalPattern = {
  en: /\b(no|not|never|without|avoid|away)\b|n[’']t\b/i,
  ru: /(?<![а-яё])(не|ни|нет|без|нельзя|никогда|никак\S+|вдали|подальше)(?![а-яё])/i,
};
const IMPERATIVE_PATTERN: LocalPattern = {
  en: /(^|[,:] |then |so )(use|try|apply|add|pour|sprinkle|soak|dab|wipe|treat|iron)\b/i,
  ru: /используйте|попробуйте|нанесите|добавьте|залейте|сыпьте|мочите|протрите|обработайте|прогладьте/i,
};
const WATER_PATTERN: LocalPattern = {
  en: /water|rins|flush|\bsoak (it|the)|dampen|moisten/i,
  ru: /(?<![а-яё])(вод(а|ы|е|у|ой)(?![а-яё])|смойте|смочите|намочите|замочите)|пол[оа]с[кн]|полощ|промо[йе]|промы/i,
};

function listTableTexts(name: string, table: Record<string, LocalText>) {
  return Object.entries(table).map(([id, text]) => ({ id: `${name}[${id}]`, text }));
}

const immediateActions = listTableTexts('immediateActions', content.immediateActions);

/** The texts that tell the user what to do or to fetch. */
const instructions = [
  ...immediateActions,
  ...listTableTexts('supplies', content.supplies),
  ...stepRecords.map(({ id, title }) => ({ id: `steps[${id}].title`, text: title })),
  ...stepRecords.map(({ id, text }) => ({ id: `steps[${id}].text`, text })),
];

const allTexts = [
  ...instructions,
  ...listTableTexts('avoidances', content.avoidances),
  ...listTableTexts('warnings', content.warnings),
  ...Object.entries(content.stopConditions).map(([id, { text }]) => ({ id, text })),
  ...content.stains.map(({ id, advice }) => ({ id: `stains[${id}].advice`, text: advice })),
  ...treatments.map(({ id, expectedOutcome }) => ({ id, text: expectedOutcome })),
];

/** Returns the sentences of text that contain no negation. */
function listAffirmativeSentences(text: LocalText, language: Language): string[] {
  return text[language]
    .split(/[.!?;]\s/)
    .filter(sentence => !NEGATION_PATTERN[language].test(sentence));
}

describe.each(LANGUAGES)('%s prose', language => {
  test('a step names its cleaningAgent', () => {
    const violations = listViolations(
      stepRecords,
      ({ text, cleaningAgent }) =>
        cleaningAgent !== null && !listNamedAgents(text, language).includes(cleaningAgent)
    );

    expect(violations).toEqual([]);
  });

  test('an apply, spot_test or wash step names no agent other than its cleaningAgent', () => {
    const steps = stepRecords.filter(step => ['apply', 'spot_test', 'wash'].includes(step.kind));

    const violations = listViolations(steps, step =>
      [step.title, step.text]
        .flatMap(text => listNamedAgents(text, language))
        .some(agent => agent !== step.cleaningAgent)
    );

    expect(violations).toEqual([]);
  });

  test('a timed step states the duration of its timer', () => {
    const violations = listViolations(
      stepRecords,
      ({ text, timerSeconds }) =>
        timerSeconds !== null && !listDurationsInSeconds(text[language]).includes(timerSeconds)
    );

    expect(violations).toEqual([]);
  });

  test('an apply or spot_test step states no duration other than its timer', () => {
    const steps = stepRecords.filter(step => step.kind === 'apply' || step.kind === 'spot_test');

    const violations = listViolations(steps, ({ text, timerSeconds }) =>
      listDurationsInSeconds(text[language]).some(seconds => seconds !== timerSeconds)
    );

    expect(violations).toEqual([]);
  });

  test('an instruction names chlorine, ammonia, fuel, salt or an iron only to forbid it', () => {
    const violations = listViolations(instructions, ({ text }) =>
      listAffirmativeSentences(text, language).some(sentence =>
        BANNED_AGENT_PATTERN[language].test(sentence)
      )
    );

    expect(violations).toEqual([]);
  });

  test('no advice, warning or outcome tells the user to apply a banned agent', () => {
    const violations = listViolations(allTexts, ({ text }) =>
      listAffirmativeSentences(text, language)
        .filter(sentence => IMPERATIVE_PATTERN[language].test(sentence))
        .some(sentence => BANNED_AGENT_PATTERN[language].test(sentence))
    );

    expect(violations).toEqual([]);
  });
});

test('a step that states more than 30 °C has usesHeat', () => {
  const violations = listViolations(
    stepRecords,
    ({ text, usesHeat }) =>
      !usesHeat && listTemperaturesInCelsius(text).some(celsius => celsius > 30)
  );

  expect(violations).toEqual([]);
});

test('no step states more than 40 °C', () => {
  const violations = listViolations(stepRecords, ({ text }) =>
    listTemperaturesInCelsius(text).some(celsius => celsius > 40)
  );

  expect(violations).toEqual([]);
});

test('a first action names no water and no rinse', () => {
  expect(
    listViolations(immediateActions, ({ text }) => matchesAnyLanguage(text, WATER_PATTERN))
  ).toEqual([]);
});

test('a first action names no cleaning agent', () => {
  expect(listViolations(immediateActions, ({ text }) => namesAnyAgent(text))).toEqual([]);
});

test('Cyrillic letters occur in every Russian text and in no English text', () => {
  const cyrillicPattern = /[а-яё]/i;

  const violations = listViolations(
    allTexts,
    ({ text }) => cyrillicPattern.test(text.en) || !cyrillicPattern.test(text.ru)
  );

  expect(violations).toEqual([]);
});
