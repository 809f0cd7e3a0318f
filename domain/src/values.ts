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

/** Any UUID that PostgreSQL takes, whatever its version bits. */
export const idSchema = z
  .guid({ error: ({ input }) => (input == null ? 'required' : 'Give a UUID.') })
  .toLowerCase();

export const timestampSchema = z.iso.datetime();

export const versionSchema = z.int32().min(0);

export const epochSchema = z.string().max(64).nullish();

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

/** May be left out, and reads null as `blank`: many clients write null for whatever they lack. */
export const nullAs = <Schema extends z.ZodType>(blank: z.input<Schema>, schema: Schema) =>
  z.preprocess((value) => (value === null ? blank : value), schema).optional();

export const wholeNumber = ({ min, max }: { min: number; max: number }) =>
  z
    .int(missingOr('not_whole_number'))
    .min(min, asProblem('out_of_range'))
    .max(max, asProblem('out_of_range'));

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
