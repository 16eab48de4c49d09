import { formatMismatch, isObject, type Check } from '@/helpers/value-checks.helper';
import type { SqlRow } from '@/interfaces/sql.interface';
import {
  MATERIAL_CODES,
  TREATED_CODES,
  type CleaningAgent,
  type MaterialCode,
  type TreatedCode,
} from '@/stains/interfaces/codes.interface';
import { readEntity, type ColumnMap } from '../column-map';
import { checkAgents, checkIds } from '../json-column-checks';
import {
  createCodeReader,
  createJsonReader,
  createNullableReader,
  readBoolean,
  readNullableText,
  readText,
  readTimestamp,
  readUnsignedInteger,
} from '../sql-row';
import type { Version1Guide } from './version-2-guide';

/** The fields of a version 1 case from which migration 2 derives the new columns. */
export interface Version1Case {
  id: string;
  lastActiveAt: string;
  previousCaseId: string | null;
  stainId: string;
  material: MaterialCode;
  dryCleanOnly: boolean;
  delicate: boolean;
  fresh: boolean;
  treatedWith: TreatedCode | null;
  heatExposed: boolean;
  guide: Version1Guide | null;
  /** True when guide replaced the guide in which a spot test failed. */
  usesAlternative: boolean;
  currentStepIndex: number;
  completedStepIds: string[];
  /** Includes the agents of a replaced guide, of reopened steps and of the step that was stopped. */
  usedAgents: CleaningAgent[];
  spotTest: string;
  stopReason: string | null;
  outcome: string | null;
}

/** convertGuide throws for some invalid fields, and readCase rejects the others. */
const checkObject: Check = value => (isObject(value) ? null : formatMismatch('an object', value));

const VERSION_1_COLUMNS: ColumnMap<Version1Case> = {
  id: ['id', readText],
  lastActiveAt: ['last_active_at', readTimestamp],
  previousCaseId: ['previous_case_id', readNullableText],
  stainId: ['stain_id', readText],
  material: ['material', createCodeReader(MATERIAL_CODES)],
  dryCleanOnly: ['dry_clean_only', readBoolean],
  delicate: ['delicate', readBoolean],
  fresh: ['fresh', readBoolean],
  treatedWith: ['treated_with', createNullableReader(createCodeReader(TREATED_CODES))],
  heatExposed: ['heat_exposed', readBoolean],
  guide: ['guide_json', createNullableReader(createJsonReader(checkObject))],
  usesAlternative: ['uses_alternative', readBoolean],
  currentStepIndex: ['current_step_index', readUnsignedInteger],
  completedStepIds: ['completed_step_ids_json', createJsonReader(checkIds)],
  usedAgents: ['used_agents_json', createJsonReader(checkAgents)],
  spotTest: ['spot_test', readText],
  stopReason: ['stop_reason', readNullableText],
  outcome: ['outcome', readNullableText],
};

export function readVersion1Case(row: SqlRow): Version1Case {
  return readEntity(row, VERSION_1_COLUMNS);
}
