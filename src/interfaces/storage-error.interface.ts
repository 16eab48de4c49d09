/** Opening or migrating the database failed, so no row can be read or written. */
export class DatabaseOpenError extends Error {
  name = 'DatabaseOpenError';
}

/** One row failed validation. Other rows are unaffected. */
export class InvalidRowError extends Error {
  name = 'InvalidRowError';
}
