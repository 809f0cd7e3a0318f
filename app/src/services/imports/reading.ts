import {
  FILE_REFUSALS,
  fold,
  IMPORT_LIMITS,
  importPreviewSchema,
  type ColumnChoice,
  type FileRefusal,
  type ImportChoices,
  type ImportPreview,
} from '@stockbed/domain';
import type { ScratchKey, Services } from '..';
import { ApiFailureError, contentRefusalOf } from '../api/failure';
import type { Placement } from './placement';

/** Long enough to send the largest file on a weak signal. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export interface PickedFile {
  name: string;
  size: number;
  file: Blob;
}

/** A file as the server read it, with the user's corrections to that reading. */
export interface Reading {
  picked: PickedFile;
  preview: ImportPreview;
  corrections: ColumnChoice[];
  placement: Placement;
}

/** Without its digits a title stays the same from week to week, as `Available 4/15` does not. */
const layoutOf = ({ columns }: ImportPreview) =>
  columns.map(({ index, title }) => index + fold(title).replace(/\d/g, '')).join('|');

const sheetKey = ({ sheets }: ImportPreview): ScratchKey => `import:sheet:${sheets.join('|')}`;

const columnsKey = (preview: ImportPreview): ScratchKey => `import:columns:${layoutOf(preview)}`;

/** Sheets of one layout share their columns, but each may be about another site. */
const placementKey = (preview: ImportPreview): ScratchKey =>
  `import:placement:${layoutOf(preview)}:${preview.sheets.length > 1 ? preview.sheet : ''}`;

/** What to store so that the next file of this layout is read the same way. */
export const habitsOf = ({ preview, corrections, placement }: Reading) => ({
  [sheetKey(preview)]: preview.sheets.length > 1 ? preview.sheet : null,
  [columnsKey(preview)]: corrections.length > 0 ? corrections : null,
  [placementKey(preview)]: placement,
});

/** Why the file itself was turned down, when that is what went wrong. */
export const fileRefusalOf = (error: unknown): FileRefusal | undefined =>
  FILE_REFUSALS.find((reason) => reason === contentRefusalOf(error)?.reason);

function requestPreview({ api }: Services, { file, size }: PickedFile, choices: ImportChoices) {
  if (size > IMPORT_LIMITS.maxBytes) {
    // The server's answer is known, so the upload is spared.
    const error = {
      code: 'too_large',
      message: 'The file is too large.',
      reason: 'file_too_large',
    } as const;
    throw new ApiFailureError({ kind: 'refused', retry: false, status: 413, error });
  }
  const data = new FormData();
  data.append('file', file);
  if (choices.sheet !== undefined) data.append('sheet', choices.sheet);
  if (choices.columns) data.append('columns', JSON.stringify(choices.columns));
  const call = { method: 'POST', url: '/imports/preview', data, timeout: UPLOAD_TIMEOUT_MS };
  return api.transport.json(call, importPreviewSchema);
}

/** Reads the sheet again with other corrections. */
export async function correctReading(
  services: Services,
  reading: Reading,
  corrections: ColumnChoice[],
): Promise<Reading> {
  const choices = { sheet: reading.preview.sheet, columns: corrections };
  return {
    ...reading,
    corrections,
    preview: await requestPreview(services, reading.picked, choices),
  };
}

/** Reads a file as one like it was last imported: the same sheet, columns and locations. */
export async function readFile(
  services: Services,
  picked: PickedFile,
  sheet?: string,
): Promise<Reading> {
  const preview = await requestPreview(services, picked, { sheet });
  const lastSheet = sheet ?? (await services.scratch.get<string>(sheetKey(preview)));
  if (lastSheet && lastSheet !== preview.sheet) return readFile(services, picked, lastSheet);

  const corrections = await services.scratch.get<ColumnChoice[]>(columnsKey(preview));
  const placement = await services.scratch.get<Placement>(placementKey(preview));
  const reading = { picked, preview, corrections: [], placement: placement ?? { byName: {} } };
  return corrections ? correctReading(services, reading, corrections) : reading;
}
