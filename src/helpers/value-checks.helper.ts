/**
 * Returns null if value is valid. Otherwise returns the first error, as the path below value and a
 * message: `.titles.ru: expected a non-empty string, received ""`. Each level prepends its path
 * segment on failure, so valid content builds no strings.
 */
export type Check = (value: unknown) => string | null;

const MAX_PRINTED_VALUE_LENGTH = 80;

export function formatMismatch(expected: string, value: unknown): string {
  const printedValue = String(JSON.stringify(value)).slice(0, MAX_PRINTED_VALUE_LENGTH);
  return `: expected ${expected}, received ${printedValue}`;
}

/** Removes the printed value from the result of a Check, for input that can hold user text. */
export function omitReceivedValue(mismatch: string): string {
  return mismatch.split(', received ')[0];
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const checkBoolean: Check = value =>
  typeof value === 'boolean' ? null : formatMismatch('a boolean', value);

export const checkText: Check = value =>
  typeof value === 'string' && value !== '' ? null : formatMismatch('a non-empty string', value);

export const checkPositiveInteger: Check = value =>
  typeof value === 'number' && Number.isInteger(value) && value > 0
    ? null
    : formatMismatch('a positive integer', value);

export function createPatternCheck(pattern: RegExp, expected: string): Check {
  return value =>
    typeof value === 'string' && pattern.test(value) ? null : formatMismatch(expected, value);
}

export function createMemberCheck(members: readonly unknown[], expected: string): Check {
  const memberSet = new Set(members);
  return value => (memberSet.has(value) ? null : formatMismatch(expected, value));
}

export function allowNull(check: Check): Check {
  return value => (value === null ? null : check(value));
}

export function allowUndefined(check: Check): Check {
  return value => (value === undefined ? null : check(value));
}

export function createArrayCheck(checkItem: Check): Check {
  return value => {
    if (!Array.isArray(value)) {
      return formatMismatch('an array', value);
    }
    for (let index = 0; index < value.length; index += 1) {
      const error = checkItem(value[index]);
      if (error !== null) {
        return `[${index}]${error}`;
      }
    }
    return null;
  };
}

export function createNonEmptyArrayCheck(checkItem: Check): Check {
  const checkArray = createArrayCheck(checkItem);
  return value =>
    Array.isArray(value) && value.length > 0
      ? checkArray(value)
      : formatMismatch('a non-empty array', value);
}

/** Rejects fields that fieldChecks does not list, which catches a misspelt optional field. */
export function createObjectCheck<T>(fieldChecks: Record<keyof T, Check>): Check {
  const fields = Object.keys(fieldChecks);
  const checks = Object.values<Check>(fieldChecks);
  return value => {
    if (!isObject(value)) {
      return formatMismatch('an object', value);
    }
    for (let index = 0; index < fields.length; index += 1) {
      const error = checks[index](value[fields[index]]);
      if (error !== null) {
        return `.${fields[index]}${error}`;
      }
    }
    for (const field in value) {
      if (!(field in fieldChecks)) {
        return `.${field}${formatMismatch('no such field', value[field])}`;
      }
    }
    return null;
  };
}
