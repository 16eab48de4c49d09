import type { TFunction } from 'i18next';
import type { Language } from '@/interfaces/locale.interface';
import type { ItemCode, WarningCode } from '@/stains/interfaces/codes.interface';
import type { Guide, Step, UnitSystem } from '@/stains/interfaces/guide.interface';
import { isFlammableSolvent, isMildestDetergent } from './agent.rule';
import { addIgnitionWarning } from './fabric.rule';
import { formatSupplyLabel } from './supply-label.rule';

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
  /** The result of buildBranches. */
  branches: Record<string, Step[]>;
  warnings: WarningCode[];
}

/** The app warns of a solvent once it is used. Text cannot, so it warns in advance. */
function listSharedWarnings({ guide, warnings, item }: SharedGuide): WarningCode[] {
  const usesSolvent = guide.steps.some(step => isFlammableSolvent(step.cleaningAgent));
  return usesSolvent ? addIgnitionWarning(warnings, item) : warnings;
}

function formatTestFailure(t: TFunction, { cleaningAgent }: Step): string {
  if (cleaningAgent === null) {
    return t('share.testFailed.water');
  }
  return t(`share.testFailed.${isMildestDetergent(cleaningAgent) ? 'mildest' : 'other'}`);
}

/** Returns the text for each answer of step that changes the next step. */
function listAnswerLines({ t, language }: TextFormat, step: Step, steps: Step[]): string[] {
  if (step.requiresSpotTest) {
    return [formatTestFailure(t, step)];
  }
  if (step.checkLabels !== null) {
    const answer = step.checkLabels.yes[language];
    return [t('share.goToBranch', { answer, stepNumber: steps.indexOf(step) + 1 })];
  }
  const closingIndex = steps.findIndex(({ section }) => section === 'closing');
  const skipsSteps = closingIndex > steps.indexOf(step) + 1;
  return step.kind === 'check' && skipsSteps
    ? [t('share.stainGone', { stepNumber: closingIndex + 1 })]
    : [];
}

function listStepLines(format: TextFormat, step: Step, steps: Step[], numberPrefix = ''): string[] {
  const { t, language, unitSystem } = format;
  return [
    `${numberPrefix}${steps.indexOf(step) + 1}. ${step.title[language]}`,
    ...step.warnings.map(warning => t('share.warning', { text: warning[language] })),
    ...step.amounts.map(amount => `• ${amount.label[language]}: ${amount[unitSystem][language]}`),
    step.text[language],
    ...listAnswerLines(format, step, steps),
    ...step.stopConditions.map(condition => `${condition.text[language]}.`),
  ];
}

/** Numbers the branch of step 3 as 3.1, 3.2 and so on. */
function listBranchParagraphs(format: TextFormat, { guide, branches }: SharedGuide): string[][] {
  return guide.steps.flatMap(({ id, checkLabels }, index) => {
    if (checkLabels === null) {
      return [];
    }
    const stepNumber = index + 1;
    return [
      [format.t('share.branch', { answer: checkLabels.yes[format.language], stepNumber })],
      ...branches[id].map(step => listStepLines(format, step, branches[id], `${stepNumber}.`)),
    ];
  });
}

/** Returns a guide as plain text that can be followed without the app. */
export function formatGuideText(format: TextFormat, sharedGuide: SharedGuide): string {
  const { t, language } = format;
  const { title, answerLabels, guide } = sharedGuide;
  const supplyLines = guide.supplies.map(supply =>
    t(supply.optional ? 'share.optionalSupply' : 'share.supply', {
      name: formatSupplyLabel(supply, language),
    })
  );
  const paragraphs = [
    [title, t('share.fittedTo', { answers: answerLabels.join(', ') })],
    [t('share.immediateAction', { text: guide.immediateAction[language] })],
    listSharedWarnings(sharedGuide).map(code =>
      t('share.warning', { text: t(`warnings.${code}`) })
    ),
    supplyLines.length > 0 ? [t('share.supplies'), ...supplyLines] : [],
    ...guide.steps.map(step => listStepLines(format, step, guide.steps)),
    ...listBranchParagraphs(format, sharedGuide),
    [t('share.disclaimer')],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
