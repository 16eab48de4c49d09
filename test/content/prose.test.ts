import { LANGUAGES } from '@/interfaces/locale.interface';
import { content, stepRecords } from './support/bundled-content';
import {
  affirmsPattern,
  listAffirmativeSentences,
  listDurationsInSeconds,
  listNamedAgents,
  listTemperaturesInCelsius,
  namesAnyAgent,
  type LocalPattern,
} from './support/prose';
import {
  allTexts,
  furnishingTexts,
  immediateActions,
  instructions,
  listStepTexts,
} from './support/texts';
import { listViolations } from './support/violations';

const BANNED_AGENT_PATTERN: LocalPattern = {
  en: /chlorine(?!-free)|ammonia|petrol\b|gasoline|white spirit|turpentine|thinner|\bsalt\b|\ban iron\b|\biron (it|the|over|through)|ironing/i,
  ru: /хлор(?!гексидин|офилл)|белизн|нашатыр|аммиак|бензин|уайт-спирит|скипидар|(?<![а-яё])соль|утю[гж]|прогла[дж]/i,
};
const IMPERATIVE_PATTERN: LocalPattern = {
  en: /(^|[,:] |then |so )(use|try|apply|add|pour|sprinkle|soak|dab|wipe|treat|iron)\b/i,
  ru: /используйте|попробуйте|нанесите|добавьте|залейте|сыпьте|мочите|протрите|обработайте|прогладьте/i,
};
const WATER_PATTERN: LocalPattern = {
  en: /water|rins|flush|\bsoak (it|the)|dampen|moisten/i,
  ru: /(?<![а-яё])(вод(а|ы|е|у|ой)(?![а-яё])|смойте|смочите|намочите|замочите)|пол[оа]с[кн]|полощ|промо[йе]|промы/i,
};
const SKIN_PATTERN: LocalPattern = { en: /skin|eyes/i, ru: /кож|глаз/i };
const LABEL_PATTERN: LocalPattern = { en: /label/i, ru: /ярлы[кч]/i };
const GARMENT_ONLY_PATTERN: LocalPattern = {
  en: /take (it|the item) off|(^|, |then |and )(re|machine-|hand-)?wash (it|the item)(?! off)|launder it|dry cleaner/i,
  ru: /снимите (её|вещь)|(по|пере|вы)стирайте (её|вещь)|(отнесите|несите|сдайте|отдайте)[^.]* в химчистку/i,
};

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

  test('a soak states its maximum', () => {
    const violations = listViolations(
      stepRecords,
      ({ text, maxTimerSeconds }) =>
        maxTimerSeconds !== undefined &&
        !listDurationsInSeconds(text[language]).includes(maxTimerSeconds)
    );

    expect(violations).toEqual([]);
  });

  test('an apply or spot_test step states no duration other than its timer and maximum', () => {
    const steps = stepRecords.filter(step => step.kind === 'apply' || step.kind === 'spot_test');

    const violations = listViolations(steps, ({ text, timerSeconds, maxTimerSeconds }) =>
      listDurationsInSeconds(text[language]).some(
        seconds => seconds !== timerSeconds && seconds !== maxTimerSeconds
      )
    );

    expect(violations).toEqual([]);
  });

  test('a step that uses heat defers to the care label', () => {
    const violations = listViolations(
      stepRecords.filter(step => step.usesHeat),
      step => !listStepTexts(step).some(text => LABEL_PATTERN[language].test(text[language]))
    );

    expect(violations).toEqual([]);
  });

  test('a first action names water only for skin or eyes', () => {
    const violations = listViolations(immediateActions, ({ text }) =>
      text[language]
        .split(/[.;]\s/)
        .some(
          sentence =>
            WATER_PATTERN[language].test(sentence) && !SKIN_PATTERN[language].test(sentence)
        )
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
    stepRecords.filter(step => !step.usesHeat),
    step =>
      listStepTexts(step)
        .flatMap(listTemperaturesInCelsius)
        .some(celsius => celsius > 30)
  );

  expect(violations).toEqual([]);
});

test('no step states more than 60 °C', () => {
  const violations = listViolations(stepRecords, step =>
    listStepTexts(step)
      .flatMap(listTemperaturesInCelsius)
      .some(celsius => celsius > 60)
  );

  expect(violations).toEqual([]);
});

test('no text says to take a furnishing off, wash it or take it to a dry cleaner', () => {
  expect(
    listViolations(furnishingTexts, ({ text }) => affirmsPattern(text, GARMENT_ONLY_PATTERN))
  ).toEqual([]);
});

describe('away advice for a fabric that water can mark', () => {
  /** Drying paint, hair dye and spilled bleach do more harm than water. */
  const URGENT_IDS = ['flush_now', 'rinse_spill'];
  const texts = Object.entries(content.awayAdvice).map(([id, advice]) => ({
    id,
    text: (advice.withoutWater ?? advice).text,
  }));

  test('recommends no water unless the spill is urgent', () => {
    const violations = listViolations(
      texts.filter(({ id }) => !URGENT_IDS.includes(id)),
      ({ text }) => affirmsPattern(text, WATER_PATTERN)
    );

    expect(violations).toEqual([]);
  });

  test('limits the water for an urgent spill to a washable item', () => {
    const violations = listViolations(
      texts.filter(({ id }) => URGENT_IDS.includes(id)),
      ({ text }) => !/\nWashable.*\?.*\nOtherwise use no water/.test(text.en)
    );

    expect(violations).toEqual([]);
  });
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

test('no text has two consecutive spaces', () => {
  expect(listViolations(allTexts, ({ text }) => / {2}/.test(text.en + text.ru))).toEqual([]);
});
