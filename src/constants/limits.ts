export const MAX_CASE_COUNT = 500;

/** Number of final cases that the storage-limit prompt offers to delete. */
export const CASE_CLEANUP_COUNT = 50;

/** Measured in Unicode code points. */
export const MAX_NOTE_LENGTH = 1000;

/** Measured in UTF-16 code units. */
export const MAX_QUERY_LENGTH = 200;

/** Long edge of a stored photo. */
export const MAX_PHOTO_EDGE_PIXELS = 1600;
