import type { TFunction } from 'i18next';
import type { Language } from '@/interfaces/locale.interface';
import type { ItemCode, WarningCode } from '@/stains/interfaces/codes.interface';
import type { Guide, Step, UnitSystem } from '@/stains/interfaces/guide.interface';
import { isFlammableSolvent, isMildestDetergent } from './agent.rule';
import { isFurnishing } from './fabric.rule';

interface TextFormat {
  t: TFunction;
  language: Language;
  unitSystem: UnitSystem;
}

interface SharedGuide {
  title: string;
  /** The answers that the guide was fitted to. */
  answerLabels: string[];
  item: ItemCode;
  guide: Guide;
  warnings: WarningCode[];
}

/** The app warns of a solvent once it is used. Text cannot, so it warns in advance. */
function listSharedWarnings({ guide, warnings, item }: SharedGuide): WarningCode[] {
  const usesSolvent = guide.steps.some(step => isFlammableSolvent(step.cleaningAgent));
  return usesSolvent && !isFurnishing(item)
    ? [...new Set<WarningCode>([...warnings, 'dryer_ignition'])]
    : warnings;
}

function formatTestFailure(t: TFunction, { cleaningAgent }: Step): string {
  if (cleaningAgent === null) {
    return t('share.testFailed.water');
  }
  return t(`share.testFailed.${isMildestDetergent(cleaningAgent) ? 'mildest' : 'other'}`);
}

/** Returns the text for each answer of step that changes the next step. */
function listAnswerLines(t: TFunction, step: Step, steps: Step[]): string[] {
  if (step.requiresSpotTest) {
    return [formatTestFailure(t, step)];
  }
  const closingIndex = steps.findIndex(({ section }) => section === 'closing');
  const skipsSteps = closingIndex > steps.indexOf(step) + 1;
  return step.kind === 'check' && step.checkLabels === null && skipsSteps
    ? [t('share.stainGone', { stepNumber: closingIndex + 1 })]
    : [];
}

function listStepLines(
  { t, language, unitSystem }: TextFormat,
  step: Step,
  steps: Step[]
): string[] {
  return [
    `${steps.indexOf(step) + 1}. ${step.title[language]}`,
    ...step.warnings.map(warning => t('share.warning', { text: warning[language] })),
    ...step.amounts.map(amount => `• ${amount.label[language]}: ${amount[unitSystem][language]}`),
    step.text[language],
    ...listAnswerLines(t, step, steps),
    ...step.stopConditions.map(condition => `${condition.text[language]}.`),
  ];
}

/** Returns a guide as plain text that can be followed without the app. */
export function formatGuideText(format: TextFormat, sharedGuide: SharedGuide): string {
  const { t, language } = format;
  const { title, answerLabels, guide } = sharedGuide;
  const supplyLines = guide.supplies.map(supply =>
    t(supply.optional ? 'share.optionalSupply' : 'share.supply', { name: supply[language] })
  );
  const paragraphs = [
    [title, t('share.fittedTo', { answers: answerLabels.join(', ') })],
    [t('share.firstAction', { text: guide.immediateAction[language] })],
    listSharedWarnings(sharedGuide).map(code =>
      t('share.warning', { text: t(`warnings.${code}`) })
    ),
    supplyLines.length > 0 ? [t('share.supplies'), ...supplyLines] : [],
    ...guide.steps.map(step => listStepLines(format, step, guide.steps)),
    [t('share.disclaimer')],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
