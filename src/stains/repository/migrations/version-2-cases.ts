import type { Logger } from '@/interfaces/logger.interface';
import type { SqlRow, SqlStatement } from '@/interfaces/sql.interface';
import type { AttemptHistory } from '@/stains/interfaces/case.interface';
import type { TreatedProduct } from '@/stains/interfaces/codes.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { buildIdCondition } from '../case-statements';
import { tryReadRow } from '../sql-row';
import { buildUpdateStatement } from '../sql-statements';
import { readVersion1Case, type Version1Case } from './version-1-case';
import { convertGuide } from './version-2-guide';
import { buildLog } from './version-2-log';

/** Version 1 could not skip an agent, and offered no attempt after a failed test. */
type History = Omit<AttemptHistory, 'previousFailedAgents' | 'previousSkippedAgents'>;

const EMPTY_HISTORY: History = {
  attemptNumber: 1,
  previousAgents: [],
  previousProducts: [],
  unchangedCount: 0,
};

function listTreatedProducts({ treatedWith }: Version1Case): TreatedProduct[] {
  return treatedWith === null ? [] : [treatedWith];
}

/** An answer that version 1 may have filled in with a default becomes null. */
function buildGivenAnswers(oldCase: Version1Case): TriageDraft {
  const { stainId, material } = oldCase;
  // Triage accepted a missing stain or fabric only when a stop was certain.
  const mayLackAnswers = oldCase.guide === null && oldCase.stopReason !== null;
  return {
    stainId: mayLackAnswers && stainId === 'general_other' ? null : stainId,
    item: null,
    material: mayLackAnswers && material === 'unknown' ? null : material,
    color: null,
    careLabel: null,
    dryCleanOnly: oldCase.dryCleanOnly,
    delicate: oldCase.delicate,
    fresh: oldCase.fresh ? null : false,
    treated: oldCase.treatedWith !== null,
    treatedProducts: listTreatedProducts(oldCase),
    heatExposed: oldCase.heatExposed,
  };
}

function getNextUnchangedCount({ guide, outcome }: Version1Case, unchangedCount: number): number {
  const isRinseOnly = guide?.conditions.treated !== undefined;
  if (outcome === null || isRinseOnly) {
    return unchangedCount;
  }
  return outcome === 'unchanged' ? unchangedCount + 1 : 0;
}

/** Returns the history of a case that follows oldCase. A case without a guide was no attempt. */
function buildNextHistory(oldCase: Version1Case, history: History): History {
  return {
    attemptNumber: history.attemptNumber + (oldCase.guide === null ? 0 : 1),
    previousAgents: [...new Set([...history.previousAgents, ...oldCase.usedAgents])],
    previousProducts: [...new Set([...history.previousProducts, ...listTreatedProducts(oldCase)])],
    unchangedCount: getNextUnchangedCount(oldCase, history.unchangedCount),
  };
}

/** Assumes that a timer without ends_at was paused at last_active_at. */
function getTimerStartTime(row: SqlRow, durationSeconds: number): string {
  const endMs =
    row.ends_at === null
      ? Date.parse(String(row.last_active_at)) + Number(row.remaining_seconds) * 1000
      : Date.parse(String(row.ends_at));
  return new Date(endMs - durationSeconds * 1000).toISOString();
}

/** rows are the cases in insertion order, each left-joined with its timer. Skips an invalid row. */
export function buildCaseConversions(rows: SqlRow[], logger: Logger): SqlStatement[] {
  const historyByPreviousCaseId = new Map<string | null, History>([[null, EMPTY_HISTORY]]);

  function convertRow(row: SqlRow): SqlStatement[] {
    const oldCase = readVersion1Case(row);
    const guide = oldCase.guide && convertGuide(oldCase.guide);
    const steps = guide?.steps ?? [];
    const step = steps.at(oldCase.currentStepIndex);
    const hasTimer = step?.id === row.step_id && Number.isInteger(step.timerSeconds);
    const isTimerStarted =
      hasTimer && (row.ends_at !== null || row.remaining_seconds !== step.timerSeconds);
    // Of a deleted previous case, only its existence is known.
    const history = historyByPreviousCaseId.get(oldCase.previousCaseId) ?? {
      ...EMPTY_HISTORY,
      attemptNumber: 2,
    };
    historyByPreviousCaseId.set(oldCase.id, buildNextHistory(oldCase, history));

    const caseRow = {
      given_answers_json: JSON.stringify(buildGivenAnswers(oldCase)),
      treated_products_json: JSON.stringify(listTreatedProducts(oldCase)),
      human_exposure: Number(oldCase.stopReason === 'human_exposure'),
      attempt_number: history.attemptNumber,
      unchanged_count: history.unchangedCount,
      previous_agents_json: JSON.stringify(history.previousAgents),
      previous_products_json: JSON.stringify(history.previousProducts),
      log_json: JSON.stringify(buildLog(oldCase, steps, isTimerStarted)),
      guide_json: guide && JSON.stringify(guide),
    };
    const statements = [buildUpdateStatement('cases', caseRow, buildIdCondition(oldCase.id))];
    if (hasTimer) {
      const soakStartedAt =
        isTimerStarted && step.maxTimerSeconds !== null
          ? getTimerStartTime(row, step.maxTimerSeconds)
          : null;
      statements.push({
        sql: `UPDATE timers SET duration_seconds = ?, max_duration_seconds = ?, soak_started_at = ?
          WHERE case_id = ?`,
        parameters: [step.timerSeconds, step.maxTimerSeconds, soakStartedAt, oldCase.id],
      });
    }
    return statements;
  }

  return rows.flatMap(row => tryReadRow(row, convertRow, logger) ?? []);
}
