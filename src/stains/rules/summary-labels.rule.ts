import type { TFunction } from 'i18next';
import { joinPhrases } from '@/helpers/text.helper';
import type { Language } from '@/interfaces/locale.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { listFailedAgents, listInterruptedAgents, mayBeTumbleDried } from './case-log.rule';
import { getTreatedLabel, listGivenFabricLabels } from './labels.rule';
import { buildNextHistory } from './next-attempt.rule';
import { hasFailedWaterTest } from './stop-action.rule';

export interface SummaryRow {
  label: string;
  value: string;
}

export function listFailedProductLabels(t: TFunction, stainCase: Case): string[] {
  const labels = listFailedAgents(stainCase).map(agent => t(`agents.${agent}`));
  return hasFailedWaterTest(stainCase) ? [...labels, t('summary.plainWater')] : labels;
}

function listUsedProductLabels(t: TFunction, stainCase: Case): string[] {
  const { previousProducts, previousAgents } = buildNextHistory(stainCase);
  const labels = [
    ...previousProducts.map(product => getTreatedLabel(t, product)),
    ...previousAgents.map(agent => t(`agents.${agent}`)),
  ];
  const isUnnamed = labels.length === 0 && stainCase.givenAnswers.treated;
  return isUnnamed ? [t('summary.unnamedProduct')] : [...new Set(labels)];
}

/** Returns the agent of the step that was open at a stop, unless the user had gone back to it. */
function listOpenStepAgents(stainCase: Case): CleaningAgent[] {
  const step = stainCase.guide?.steps.at(stainCase.currentStepIndex);
  const agent = step?.requiresSpotTest ? null : step?.cleaningAgent;
  const isReopened = stainCase.log.some(
    ({ type, stepId }) => type === 'step_reopened' && stepId === step?.id
  );
  return !agent || isReopened ? [] : [agent];
}

/** Names the products of applications that a skip or a stop may have left partly done. */
function listUnconfirmedProductLabels(t: TFunction, stainCase: Case): string[] {
  const agents = [
    ...listInterruptedAgents(stainCase, stainCase.log),
    ...listOpenStepAgents(stainCase),
  ];
  const usedAgents = buildNextHistory(stainCase).previousAgents;
  return [...new Set(agents)]
    .filter(agent => !usedAgents.includes(agent))
    .map(agent => t(`agents.${agent}`));
}

function listStainLabels(t: TFunction, language: Language, stainCase: Case): string[] {
  const { stainId, fresh } = stainCase.givenAnswers;
  const labels = stainId === null ? [] : [stainCase.stainTitles[language]];
  return fresh === null ? labels : [...labels, t(fresh ? 'summary.fresh' : 'summary.old')];
}

function listHeatLabels(t: TFunction, stainCase: Case): string[] {
  if (stainCase.givenAnswers.heatExposed) {
    return [t('summary.heated')];
  }
  return mayBeTumbleDried(stainCase) ? [t('summary.possiblyHeated')] : [];
}

/** Reports only what the user said and what the log records, over all attempts. */
export function listSummaryRows(t: TFunction, language: Language, stainCase: Case): SummaryRow[] {
  const { givenAnswers, attemptNumber } = stainCase;
  return [
    { label: t('summary.stain'), values: listStainLabels(t, language, stainCase) },
    { label: t('summary.item'), values: listGivenFabricLabels(t, givenAnswers) },
    { label: t('summary.attempt'), values: attemptNumber > 1 ? [String(attemptNumber)] : [] },
    { label: t('summary.used'), values: listUsedProductLabels(t, stainCase) },
    { label: t('summary.possiblyUsed'), values: listUnconfirmedProductLabels(t, stainCase) },
    { label: t('summary.failed'), values: listFailedProductLabels(t, stainCase) },
    { label: t('summary.heat'), values: listHeatLabels(t, stainCase) },
  ]
    .filter(({ values }) => values.length > 0)
    .map(({ label, values }) => ({ label, value: joinPhrases(values) }));
}
