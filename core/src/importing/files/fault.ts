export type FileFaultCode =
  | 'empty'
  | 'damaged'
  | 'too_large'
  | 'too_many_rows'
  | 'too_many_recordings'
  | 'inner_zip'
  | 'other_spreadsheet'
  | 'other_format'
  | 'newer_export';

/** Why a file cannot be read. The app has words for each code. */
export class FileFault extends Error {
  constructor(readonly code: FileFaultCode) {
    super(code);
  }
}
