import type { SqlRow } from '@/interfaces/sql.interface';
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
  MATERIAL_CODES,
  STOP_REASONS,
  TREATED_CODES,
} from '@/stains/interfaces/codes.interface';
import type { CaseReference } from '@/stains/interfaces/repository.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import {
  checkAgents,
  checkGuide,
  checkLocalText,
  checkStepIds,
  checkWarnings,
} from './json-column-checks';
import {
  createColumnError,
  readBoolean,
  readCode,
  readJson,
  readNullableCode,
  readNullableText,
  readText,
  readTimestamp,
  readUnsignedInteger,
} from './sql-row';
import { readTimer } from './timer-row';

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
  if (row.step_count !== stepCount) {
    throw createColumnError(row, 'step_count', String(stepCount));
  }
  if (currentStepIndex > stepCount) {
    throw createColumnError(row, 'current_step_index', `at most ${stepCount}`);
  }
}

/** Throws InvalidRowError if any column is invalid. */
export function readCase(row: SqlRow): Case {
  const stainCase: Case = {
    id: readText(row, 'id'),
    createdAt: readTimestamp(row, 'created_at'),
    updatedAt: readTimestamp(row, 'updated_at'),
    lastActiveAt: readTimestamp(row, 'last_active_at'),
    stainId: readText(row, 'stain_id'),
    stainTitles: readJson(row, 'stain_titles_json', checkLocalText),
    cause: readCode(row, 'cause', CAUSE_CODES),
    material: readCode(row, 'material', MATERIAL_CODES),
    dryCleanOnly: readBoolean(row, 'dry_clean_only'),
    delicate: readBoolean(row, 'delicate'),
    fresh: readBoolean(row, 'fresh'),
    treatedWith: readNullableCode(row, 'treated_with', TREATED_CODES),
    heatExposed: readBoolean(row, 'heat_exposed'),
    previousCaseId: readNullableText(row, 'previous_case_id'),
    state: readCode(row, 'state', CASE_STATES),
    guideId: readNullableText(row, 'guide_id'),
    guide: row.guide_json === null ? null : readJson(row, 'guide_json', checkGuide),
    usesAlternative: readBoolean(row, 'uses_alternative'),
    warnings: readJson(row, 'warnings_json', checkWarnings),
    currentStepIndex: readUnsignedInteger(row, 'current_step_index'),
    completedStepIds: readJson(row, 'completed_step_ids_json', checkStepIds),
    usedAgents: readJson(row, 'used_agents_json', checkAgents),
    spotTest: readCode(row, 'spot_test', SPOT_TEST_RESULTS),
    stopReason: readNullableCode(row, 'stop_reason', STOP_REASONS),
    outcome: readNullableCode(row, 'outcome', OUTCOMES),
    note: readText(row, 'note'),
    photoUri: readNullableText(row, 'photo_file_name'),
  };
  assertConsistentProgress(row, stainCase);
  return stainCase;
}

export function summarizeCase(stainCase: Case, timer: Timer | null): CaseSummary {
  return {
    id: stainCase.id,
    createdAt: stainCase.createdAt,
    stainId: stainCase.stainId,
    stainTitles: stainCase.stainTitles,
    material: stainCase.material,
    state: stainCase.state,
    outcome: stainCase.outcome,
    currentStepIndex: stainCase.currentStepIndex,
    stepCount: stainCase.guide?.steps.length ?? 0,
    timer,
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

/** The columns that a transition can change. */
export function buildProgressRow(stainCase: Case): SqlRow {
  const { guide } = stainCase;
  return {
    updated_at: stainCase.updatedAt,
    last_active_at: stainCase.lastActiveAt,
    state: stainCase.state,
    guide_id: stainCase.guideId,
    guide_json: guide === null ? null : JSON.stringify(guide),
    step_count: guide === null ? 0 : guide.steps.length,
    uses_alternative: Number(stainCase.usesAlternative),
    warnings_json: JSON.stringify(stainCase.warnings),
    current_step_index: stainCase.currentStepIndex,
    completed_step_ids_json: JSON.stringify(stainCase.completedStepIds),
    used_agents_json: JSON.stringify(stainCase.usedAgents),
    spot_test: stainCase.spotTest,
    stop_reason: stainCase.stopReason,
    outcome: stainCase.outcome,
  };
}

/** Every column except note, which needs its own placeholder. */
export function buildCaseRow(stainCase: Case): SqlRow {
  return {
    id: stainCase.id,
    created_at: stainCase.createdAt,
    previous_case_id: stainCase.previousCaseId,
    stain_id: stainCase.stainId,
    stain_titles_json: JSON.stringify(stainCase.stainTitles),
    cause: stainCase.cause,
    material: stainCase.material,
    dry_clean_only: Number(stainCase.dryCleanOnly),
    delicate: Number(stainCase.delicate),
    fresh: Number(stainCase.fresh),
    treated_with: stainCase.treatedWith,
    heat_exposed: Number(stainCase.heatExposed),
    photo_file_name: stainCase.photoUri,
    ...buildProgressRow(stainCase),
  };
}
