import type { SqlRow } from '@/interfaces/sql.interface';
import {
  CASE_STATES,
  OUTCOMES,
  SPOT_TEST_RESULTS,
  type Case,
  type CaseSummary,
} from '@/stains/interfaces/case.interface';
import {
  CAUSE_CODES,
  MATERIAL_CODES,
  STOP_REASONS,
  TREATED_CODES,
} from '@/stains/interfaces/codes.interface';
import {
  readBoolean,
  readCode,
  readJson,
  readNullableCode,
  readNullableText,
  readNumber,
  readText,
} from './sql-row';
import { readTimer } from './timer-row';

export const SUMMARY_COLUMNS =
  'id, created_at, stain_id, stain_titles_json, material, state, outcome, current_step_index, step_count';

function readCommonFields(row: SqlRow): Omit<CaseSummary, 'stepCount' | 'timer'> {
  return {
    id: readText(row, 'id'),
    createdAt: readText(row, 'created_at'),
    stainId: readText(row, 'stain_id'),
    stainTitles: readJson(row, 'stain_titles_json'),
    material: readCode(row, 'material', MATERIAL_CODES),
    state: readCode(row, 'state', CASE_STATES),
    outcome: readNullableCode(row, 'outcome', OUTCOMES),
    currentStepIndex: readNumber(row, 'current_step_index'),
  };
}

/** row holds SUMMARY_COLUMNS and the left-joined TIMER_COLUMNS. */
export function readCaseSummary(row: SqlRow): CaseSummary {
  return {
    ...readCommonFields(row),
    stepCount: readNumber(row, 'step_count'),
    timer: row.case_id === null ? null : readTimer(row),
  };
}

export function readCase(row: SqlRow): Case {
  return {
    ...readCommonFields(row),
    updatedAt: readText(row, 'updated_at'),
    lastActiveAt: readText(row, 'last_active_at'),
    cause: readCode(row, 'cause', CAUSE_CODES),
    dryCleanOnly: readBoolean(row, 'dry_clean_only'),
    delicate: readBoolean(row, 'delicate'),
    fresh: readBoolean(row, 'fresh'),
    treatedWith: readNullableCode(row, 'treated_with', TREATED_CODES),
    heatExposed: readBoolean(row, 'heat_exposed'),
    previousCaseId: readNullableText(row, 'previous_case_id'),
    guideId: readNullableText(row, 'guide_id'),
    guide: row.guide_json === null ? null : readJson(row, 'guide_json'),
    usesAlternative: readBoolean(row, 'uses_alternative'),
    warnings: readJson(row, 'warnings_json'),
    completedStepIds: readJson(row, 'completed_step_ids_json'),
    usedAgents: readJson(row, 'used_agents_json'),
    spotTest: readCode(row, 'spot_test', SPOT_TEST_RESULTS),
    stopReason: readNullableCode(row, 'stop_reason', STOP_REASONS),
    note: readText(row, 'note'),
    photoUri: readNullableText(row, 'photo_file_name'),
  };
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
