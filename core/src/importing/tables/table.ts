import { shiftDay } from '../../days';

/** A sheet, a CSV file or a list. A list has one cell a row. */
export interface Table {
  file: string;
  sheet?: string;
  /** Its workbook hides it. */
  isHidden?: boolean;
  /** Its workbook counts days from 1904, as older Macs did. */
  from1904?: boolean;
  /** Trimmed text. Blank rows are kept, so that each has the number that its file shows. */
  rows: string[][];
}

/** The day that a spreadsheet stores as this number. */
export function dayOfSerial(serial: number, from1904 = false): string {
  return shiftDay(from1904 ? '1904-01-01' : '1899-12-30', Math.floor(serial));
}
