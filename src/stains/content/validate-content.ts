import {
  createMemberCheck,
  createNonEmptyArrayCheck,
  formatMismatch,
  isObject,
  type Check,
} from '@/helpers/value-checks.helper';
import { CAUSE_CODES } from '@/stains/interfaces/codes.interface';
import type { Content, ContentResult, Stage } from '@/stains/interfaces/content.interface';
import { getGeneralStainId, isGeneralStain } from '@/stains/rules/stain.rule';
import { checkProducts } from './product-checks';
import {
  checkAvoidance,
  checkAwayAdvice,
  checkId,
  checkImmediateAction,
  checkLocalText,
  checkStopCondition,
  checkSupply,
  createStainCheck,
  type ReferenceChecks,
} from './record-checks';
import { createSharedStepsCheck, createStepCheck, createTreatmentCheck } from './treatment-checks';

type RawContent = Partial<Record<keyof Content, unknown>>;

function getRawId(record: unknown): unknown {
  return isObject(record) ? record.id : undefined;
}

function createKeyCheck(raw: RawContent, name: keyof Content): Check {
  const table = raw[name];
  return createMemberCheck(isObject(table) ? Object.keys(table) : [], `an id in ${name}`);
}

function createReferenceChecks(raw: RawContent): ReferenceChecks {
  return {
    treatment: createKeyCheck(raw, 'treatments'),
    step: createKeyCheck(raw, 'steps'),
    stepList: createKeyCheck(raw, 'stepLists'),
    awayAdvice: createKeyCheck(raw, 'awayAdvice'),
    immediateAction: createKeyCheck(raw, 'immediateActions'),
    avoidance: createKeyCheck(raw, 'avoidances'),
    supply: createKeyCheck(raw, 'supplies'),
    warning: createKeyCheck(raw, 'warnings'),
    stopCondition: createKeyCheck(raw, 'stopConditions'),
  };
}

function listStainErrors(stains: unknown, checkStain: Check): string[] {
  if (!Array.isArray(stains)) {
    return [`stains${formatMismatch('an array', stains)}`];
  }
  const errors: string[] = [];
  stains.forEach((stain: unknown, index) => {
    const error = checkStain(stain);
    if (error !== null) {
      errors.push(`stains[${getRawId(stain) ?? index}]${error}`);
    }
  });
  return errors;
}

function listTableErrors(raw: RawContent, name: keyof Content, checkRecord: Check): string[] {
  const table = raw[name];
  if (!isObject(table)) {
    return [`${name}${formatMismatch('an object', table)}`];
  }
  const errors: string[] = [];
  for (const id in table) {
    const error = checkId(id) ?? checkRecord(table[id]);
    if (error !== null) {
      errors.push(`${name}[${id}]${error}`);
    }
  }
  return errors;
}

/** Returns the first type or reference error of each record. */
function listSchemaErrors(raw: RawContent): string[] {
  const references = createReferenceChecks(raw);
  const sharedStepsError = createSharedStepsCheck(references)(raw.sharedSteps);
  const productsError = checkProducts(raw.products);
  return [
    ...listStainErrors(raw.stains, createStainCheck(references)),
    ...listTableErrors(raw, 'treatments', createTreatmentCheck(references)),
    ...(sharedStepsError === null ? [] : [`sharedSteps${sharedStepsError}`]),
    ...listTableErrors(raw, 'steps', createStepCheck(references)),
    ...listTableErrors(raw, 'stepLists', createNonEmptyArrayCheck(references.step)),
    ...listTableErrors(raw, 'immediateActions', checkImmediateAction),
    ...listTableErrors(raw, 'awayAdvice', checkAwayAdvice),
    ...listTableErrors(raw, 'avoidances', checkAvoidance),
    ...listTableErrors(raw, 'supplies', checkSupply),
    ...listTableErrors(raw, 'warnings', checkLocalText),
    ...listTableErrors(raw, 'stopConditions', checkStopCondition),
    ...(productsError === null ? [] : [`products${productsError}`]),
  ];
}

function listDuplicateIdErrors(path: string, records: { id: string }[]): string[] {
  const errors: string[] = [];
  const seenIds = new Set<string>();
  for (const { id } of records) {
    if (seenIds.has(id)) {
      errors.push(`${path}[${id}].id${formatMismatch('a unique id', id)}`);
    }
    seenIds.add(id);
  }
  return errors;
}

function listStageErrors(path: string, stages: Stage[]): string[] {
  const prerequisiteErrors = stages.flatMap(({ id, requires }, index) =>
    requires === undefined || stages.slice(0, index).some(stage => stage.id === requires)
      ? []
      : `${path}[${id}].requires${formatMismatch('the id of an earlier stage', requires)}`
  );
  return [...listDuplicateIdErrors(path, stages), ...prerequisiteErrors];
}

/** A guide id is a stain id and a variant id, so both must be unambiguous. */
function listIdErrors(content: Content): string[] {
  const { rinseOnly } = content.sharedSteps;
  const errors = listDuplicateIdErrors('stains', content.stains);
  for (const { id, variants } of Object.values(content.treatments)) {
    errors.push(
      ...listDuplicateIdErrors(`treatments[${id}].variants`, [rinseOnly, ...variants]),
      ...variants.flatMap(variant =>
        listStageErrors(`treatments[${id}].variants[${variant.id}].stages`, variant.stages)
      )
    );
  }
  return errors;
}

function listMissingGeneralStainErrors(content: Content): string[] {
  const causes = content.stains.filter(isGeneralStain).map(stain => stain.cause);
  return CAUSE_CODES.filter(cause => !causes.includes(cause)).map(
    cause => `stains[${getGeneralStainId(cause)}]: expected an entry with cause=${cause}`
  );
}

/** Checks that raw has the shape of Content and that every id that it refers to exists. */
export function validateContent(raw: unknown): ContentResult {
  if (!isObject(raw)) {
    return { status: 'invalid', errors: [`content${formatMismatch('an object', raw)}`] };
  }
  const schemaErrors = listSchemaErrors(raw);
  if (schemaErrors.length > 0) {
    return { status: 'invalid', errors: schemaErrors };
  }
  // listSchemaErrors has checked every field of Content.
  const content = raw as unknown as Content;
  const errors = [...listIdErrors(content), ...listMissingGeneralStainErrors(content)];
  return errors.length > 0 ? { status: 'invalid', errors } : { status: 'valid', content };
}
