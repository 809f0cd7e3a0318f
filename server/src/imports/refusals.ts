import { IMPORT_LIMITS, type FileRefusal } from '@stockbed/domain';

const { maxBytes, maxRows, maxColumns } = IMPORT_LIMITS;

const SENTENCES: Record<FileRefusal, string> = {
  file_too_large: `The file is over ${maxBytes / 1024 ** 2} MB. Remove its pictures, or save the sheet as CSV.`,
  too_many_rows: `The sheet has more than ${maxRows.toLocaleString('en-US')} rows. Split it into smaller files.`,
  too_many_columns: `The sheet has more than ${maxColumns} columns. Delete those that are not about stock.`,
  unpacks_too_large: 'The workbook unpacks to something too large to read. Save the sheet as CSV.',
  locked: 'The workbook is locked with a password. Save a copy without one.',
  pdf: 'This is a PDF. Send the spreadsheet that it was made from, as xlsx, xls or CSV.',
  not_a_spreadsheet: 'This is not a spreadsheet. Send an xlsx, xls, CSV or TSV file.',
  damaged: 'The file is damaged or is not a workbook. Open it and save it again as xlsx or CSV.',
  unclosed_quote: 'A cell opens a quotation mark and does not close it. Mend it, or save as xlsx.',
  empty: 'The file is empty. Choose the one that holds the stock list.',
  no_such_sheet: 'The file has no sheet of that name. Leave the choice out to list its sheets.',
};

/** A file that cannot be read at all. The message names the cause and what to do. */
export class RefusedFile extends Error {
  constructor(
    readonly reason: FileRefusal,
    readonly line?: number,
  ) {
    super(line === undefined ? SENTENCES[reason] : `Line ${line}: ${SENTENCES[reason]}`);
  }
}
