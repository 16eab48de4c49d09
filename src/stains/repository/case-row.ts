import type { SqlRow } from '@/interfaces/sql.interface';
import { checkLocalText } from '@/stains/content/record-checks';
import {
  CASE_STATES,
  OUTCOMES,
  SPOT_TEST_RESULTS,
  type Case,
  type CaseState,
  type CaseSummary,
} from '@/stains/interfaces/case.interface';
import {
  CAUSE_CODES,
  COLOR_CODES,
  ITEM_CODES,
  MATERIAL_CODES,
  STOP_REASONS,
  TREATED_CODES,
} from '@/stains/interfaces/codes.interface';
import type { CaseProgress, CaseReference } from '@/stains/interfaces/repository.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findLaterSoak, findUnrinsedSoak } from '@/stains/rules/case-timer.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { countPlannedSteps } from '@/stains/rules/guide-steps.rule';
import { readEntity, type ColumnMap } from './column-map';
import {
  checkAgents,
  checkDraft,
  checkGuide,
  checkIds,
  checkFibres,
  checkLog,
  checkTreatedProducts,
  checkWarnings,
} from './json-column-checks';
import {
  createCodeReader,
  createColumnError,
  createJsonReader,
  createNullableReader,
  readBoolean,
  readNullableText,
  readText,
  readTimestamp,
  readUnsignedInteger,
} from './sql-row';
import { readTimer } from './timer-row';

export const PROGRESS_COLUMNS: ColumnMap<CaseProgress> = {
  updatedAt: ['updated_at', readTimestamp],
  lastActiveAt: ['last_active_at', readTimestamp],
  state: ['state', createCodeReader(CASE_STATES)],
  guideId: ['guide_id', readNullableText],
  guide: ['guide_json', createNullableReader(createJsonReader(checkGuide))],
  warnings: ['warnings_json', createJsonReader(checkWarnings)],
  currentStepIndex: ['current_step_index', readUnsignedInteger],
  log: ['log_json', createJsonReader(checkLog)],
  missingAgents: ['missing_agents_json', createJsonReader(checkAgents)],
  checkedSupplyIds: ['checked_supply_ids_json', createJsonReader(checkIds)],
  awayReminderAt: ['away_reminder_at', createNullableReader(readTimestamp)],
  humanExposure: ['human_exposure', readBoolean],
  spotTest: ['spot_test', createCodeReader(SPOT_TEST_RESULTS)],
  stopReason: ['stop_reason', createNullableReader(createCodeReader(STOP_REASONS))],
  outcome: ['outcome', createNullableReader(createCodeReader(OUTCOMES))],
};

export const CASE_COLUMNS: ColumnMap<Case> = {
  id: ['id', readText],
  createdAt: ['created_at', readTimestamp],
  stainId: ['stain_id', readText],
  stainTitles: ['stain_titles_json', createJsonReader(checkLocalText)],
  cause: ['cause', createCodeReader(CAUSE_CODES)],
  givenAnswers: ['given_answers_json', createJsonReader(checkDraft)],
  item: ['item', createCodeReader(ITEM_CODES)],
  material: ['material', createCodeReader(MATERIAL_CODES)],
  fibres: ['fibres_json', createJsonReader(checkFibres)],
  color: ['color', createNullableReader(createCodeReader(COLOR_CODES))],
  dryCleanOnly: ['dry_clean_only', readBoolean],
  delicate: ['delicate', readBoolean],
  fresh: ['fresh', readBoolean],
  treatedWith: ['treated_with', createNullableReader(createCodeReader(TREATED_CODES))],
  treatedProducts: ['treated_products_json', createJsonReader(checkTreatedProducts)],
  heatExposed: ['heat_exposed', readBoolean],
  previousCaseId: ['previous_case_id', readNullableText],
  attemptNumber: ['attempt_number', readUnsignedInteger],
  previousAgents: ['previous_agents_json', createJsonReader(checkAgents)],
  previousFailedAgents: ['previous_failed_agents_json', createJsonReader(checkAgents)],
  previousSkippedAgents: ['previous_skipped_agents_json', createJsonReader(checkAgents)],
  previousProducts: ['previous_products_json', createJsonReader(checkTreatedProducts)],
  unchangedCount: ['unchanged_count', readUnsignedInteger],
  note: ['note', readText],
  photoUri: ['photo_file_name', readNullableText],
  ...PROGRESS_COLUMNS,
};

/** A page is derived from these columns, so a null would show a final case as an open one. */
const REQUIRED_COLUMN_BY_STATE: Partial<Record<CaseState, string>> = {
  in_progress: 'guide_json',
  completed: 'outcome',
  stopped: 'stop_reason',
};

function assertConsistentProgress(row: SqlRow, { state, guide, currentStepIndex }: Case): void {
  const requiredColumn = REQUIRED_COLUMN_BY_STATE[state];
  if (requiredColumn !== undefined && row[requiredColumn] === null) {
    throw createColumnError(row, requiredColumn, `non-null in state ${state}`);
  }
  const stepCount = guide?.steps.length ?? 0;
  if (currentStepIndex > stepCount) {
    throw createColumnError(row, 'current_step_index', `at most ${stepCount}`);
  }
}

/** Throws InvalidRowError if any column is invalid. */
export function readCase(row: SqlRow): Case {
  const stainCase = readEntity(row, CASE_COLUMNS);
  assertConsistentProgress(row, stainCase);
  return stainCase;
}

export function summarizeCase(stainCase: Case, timer: Timer | null): CaseSummary {
  return {
    id: stainCase.id,
    createdAt: stainCase.createdAt,
    stainId: stainCase.stainId,
    stainTitles: stainCase.stainTitles,
    givenAnswers: stainCase.givenAnswers,
    attemptNumber: stainCase.attemptNumber,
    state: stainCase.state,
    outcome: stainCase.outcome,
    currentStepIndex: stainCase.currentStepIndex,
    stepCount: countPlannedSteps(stainCase.guide?.steps ?? [], stainCase.currentStepIndex),
    timer:
      timer?.stepId === findCurrentStep(stainCase)?.id ? timer : findLaterSoak(stainCase, timer),
    unrinsedSoak: findUnrinsedSoak(stainCase, timer),
    isStopUndone: stainCase.log.at(-1)?.type === 'stop_undone',
  };
}

/** Validates the whole case and its left-joined timer, so that a list agrees with Case detail. */
export function readCaseSummary(row: SqlRow): CaseSummary {
  return summarizeCase(readCase(row), row.case_id === null ? null : readTimer(row));
}

/** Never throws, so that an unreadable case can be deleted with its photo. */
export function readCaseReference({ id, photo_file_name: fileName }: SqlRow): CaseReference {
  return { id: String(id), photoUri: fileName === null ? null : String(fileName) };
}
