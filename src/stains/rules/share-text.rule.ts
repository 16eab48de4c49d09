import type { TFunction } from 'i18next';
import type { Language } from '@/interfaces/locale.interface';
import type { ItemCode, WarningCode } from '@/stains/interfaces/codes.interface';
import type { Guide, Step, UnitSystem } from '@/stains/interfaces/guide.interface';
import { isFlammableSolvent, isMildestDetergent } from './agent.rule';
import { addIgnitionWarning } from './fabric.rule';
import { getRecordId } from './guide/step-ids';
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

function serializeRecordIds(steps: Step[]): string {
  return steps.map(step => getRecordId(step.id)).join();
}

/**
 * Returns the step number of the first check whose branch equals the branch of step, or null
 * if step is not a check or its branch equals the remaining steps.
 */
function findBranchNumber({ guide: { steps }, branches }: SharedGuide, step: Step): number | null {
  if (step.kind !== 'check') {
    return null;
  }
  const recordIds = serializeRecordIds(branches[step.id]);
  if (recordIds === serializeRecordIds(steps.slice(steps.indexOf(step) + 1))) {
    return null;
  }
  const firstIndex = steps.findIndex(
    ({ id, kind }) => kind === 'check' && serializeRecordIds(branches[id]) === recordIds
  );
  return firstIndex + 1;
}

/** Returns the text for each answer of step that changes the next step. */
function listAnswerLines(
  { t, language }: TextFormat,
  sharedGuide: SharedGuide,
  step: Step
): string[] {
  if (step.requiresSpotTest) {
    return [formatTestFailure(t, step)];
  }
  const stepNumber = findBranchNumber(sharedGuide, step);
  if (stepNumber === null) {
    return [];
  }
  return step.checkLabels === null
    ? [t('share.stainGone', { stepNumber })]
    : [t('share.goToBranch', { answer: step.checkLabels.yes[language], stepNumber })];
}

function listStepParagraphs(
  format: TextFormat,
  sharedGuide: SharedGuide,
  steps: Step[],
  numberPrefix = ''
): string[][] {
  const { t, language, unitSystem } = format;
  return steps.map((step, index) => [
    `${numberPrefix}${index + 1}. ${step.title[language]}`,
    ...step.warnings.map(warning => t('share.warning', { text: warning[language] })),
    ...step.amounts.map(amount => `• ${amount.label[language]}: ${amount[unitSystem][language]}`),
    step.text[language],
    ...listAnswerLines(format, sharedGuide, step),
    ...step.stopConditions.map(condition => `${condition.text[language]}.`),
  ]);
}

/** Numbers the branch of step 3 as 3.1, 3.2 and so on. */
function listBranchParagraphs(format: TextFormat, sharedGuide: SharedGuide): string[][] {
  return sharedGuide.guide.steps.flatMap((step, index) => {
    const stepNumber = index + 1;
    if (findBranchNumber(sharedGuide, step) !== stepNumber) {
      return [];
    }
    return [
      [format.t('share.branch')],
      ...listStepParagraphs(format, sharedGuide, sharedGuide.branches[step.id], `${stepNumber}.`),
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
    ...listStepParagraphs(format, sharedGuide, guide.steps),
    ...listBranchParagraphs(format, sharedGuide),
    [t('share.disclaimer')],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
