export const MEGABYTE = 1024 * 1024;

/** Of all the tables of one import. Ten years of daily sport on Strava are a fifth of it. */
export const IMPORT_ROWS_MAX = 20_000;

/** Of a table as text, and of a workbook once it is unpacked. */
export const TABLE_MAX_BYTES = 20 * MEGABYTE;

/** Further columns are not read. Strava's table has about a hundred. */
export const COLUMNS_MAX = 150;

/** The rest of a cell or a line is not read. A note has a quarter of it at most. */
export const CELL_MAX_LENGTH = 2000;
