import {
  documentFileName,
  type AvailabilityQuery,
  type InventoryExportQuery,
  type LabelOrder,
  type Language,
} from '@stockbed/domain';
import type { Transport } from '../api/transport';

export type DocumentOrder =
  | ({ kind: 'availability' } & AvailabilityQuery)
  | ({ kind: 'inventory' } & InventoryExportQuery)
  | ({ kind: 'labels'; format: 'pdf' } & LabelOrder);

/** A long list with photos is some megabytes, and the signal may be weak. */
const TIMEOUT_MS = 10 * 60_000;

/** Has the server make a file from what it holds, and gives the file ready to share. */
export async function downloadDocument(
  transport: Transport,
  { kind, ...choices }: DocumentOrder,
  { nurseryName, ...naming }: { nurseryName: string; language: Language; date: string },
  signal: AbortSignal,
) {
  const request = { ...choices, ...naming };
  const file = await transport.file({
    url: `/exports/${kind}`,
    ...(kind === 'labels' ? { method: 'post', data: request } : { params: request }),
    timeout: TIMEOUT_MS,
    signal,
  });
  return { ...file, name: documentFileName({ ...request, kind, nurseryName }) };
}
