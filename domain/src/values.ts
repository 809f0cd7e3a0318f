import { z } from 'zod';
import type { Problem } from './problems';

/** Names the problem that a failed check stands for. */
export const asProblem = (problem: Problem) => ({ error: problem });

export const missingOr = (problem: Problem) => ({
  error: (issue: { input?: unknown }): Problem => (issue.input == null ? 'required' : problem),
});

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const isStorable = (value: string) => !UNSTORABLE.test(value);

export const idSchema = z.uuid(missingOr('invalid')).toLowerCase();

export const timestampSchema = z.iso.datetime();

export const versionSchema = z.int32().min(0);

export const trimmedText = (max: number) =>
  z
    .string(missingOr('invalid'))
    .trim()
    .max(max, asProblem('too_long'))
    .refine(isStorable, asProblem('bad_characters'));

export const requiredText = (max: number) => trimmedText(max).min(1, asProblem('required'));

/** Blank text is stored as null, so that clearing a field twice is no change. */
export const optionalText = (max: number) =>
  trimmedText(max)
    .nullable()
    .overwrite((value) => value || null);

export const wholeNumber = ({ min, max }: { min: number; max: number }) =>
  z
    .int(missingOr('not_whole_number'))
    .min(min, asProblem('out_of_range'))
    .max(max, asProblem('out_of_range'));

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
