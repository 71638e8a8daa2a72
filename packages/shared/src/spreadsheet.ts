import Papa from 'papaparse';

export type Cell = string | number | boolean | null | undefined;

/** Excel reads UTF-8, and so any script, only after this mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet would run such text. It gets an apostrophe in front, which keeps it text. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

export const csvRows = (rows: Cell[][]): string => (rows.length ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '');

export const csvHeader = (names: string[]): string => BYTE_ORDER_MARK + csvRows([names]);
