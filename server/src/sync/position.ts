import { z } from 'zod';
import { encodeCursor, readCursor } from '../http/paging';

export interface Position {
  epoch: string;
  /** The last change that the phone has. */
  seq: number;
  /** Where its present pull began. */
  from: number;
}

// Every pull carries a cursor each way, so it holds no field names.
const cursorSchema = z
  .tuple([z.string(), z.int().min(0), z.int().min(0)])
  .transform(([epoch, seq, from]): Position => ({ epoch, seq, from }));

export const positionOf = (since: string | undefined) => readCursor(cursorSchema, since, 'since');

export const cursorAt = ({ epoch, seq, from }: Position) => encodeCursor([epoch, seq, from]);
