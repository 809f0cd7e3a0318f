import { notACursor } from '../http/paging';

export interface Position {
  epoch: string;
  /** The last change that the phone has. */
  seq: number;
  /** Where its present pull began. */
  from: number;
}

// Every pull carries a cursor each way, so it is plain text, which is short and compresses.
const CURSOR = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})$/;

export const cursorAt = ({ epoch, seq, from }: Position) => `${epoch}.${seq}.${from}`;

/** No cursor, or an empty one, is the beginning. */
export function positionOf(since: string | undefined): Position | undefined {
  if (!since) return undefined;
  const [, epoch, seq, from] = CURSOR.exec(since) ?? [];
  if (!epoch) throw notACursor('since');
  return { epoch, seq: Number(seq), from: Number(from) };
}
