import type { z } from 'zod';
import { FIELD_LIMITS } from './limits';

type Range = { min: number; max: number };

const figure = (value: number) => value.toLocaleString('en-US');

/** What can be wrong with one field, with the sentence that API clients get for it. */
const SENTENCES = {
  required: () => 'This is required.',
  invalid: () => 'This value is not valid.',
  too_short: ({ min }) => `Use at least ${min} characters.`,
  too_long: ({ max }) => `Use at most ${max} characters.`,
  bad_characters: () => 'This text holds a NUL byte or broken Unicode.',
  not_whole_number: () => 'Give a whole number.',
  out_of_range: ({ min, max }) => `Give a number from ${figure(min)} to ${figure(max)}.`,
  not_a_price: () => 'Give the price as text with at most two decimals, such as "45.00".',
  price_too_low: () => 'The price must be above 0.',
  price_too_high: ({ max }) => `The price must be at most ${figure(max)}.`,
  photo_required: () => 'Add at least one photo',
  too_many_photos: ({ max }) => `Use at most ${max} photos.`,
  unknown_photo: () => 'A photo has not been uploaded by this supplier.',
  unknown_site: () => 'This supplier has no such site.',
  unknown_country: () => 'Give a two-letter ISO country code.',
  not_writable: () => 'A client cannot set this field.',
} satisfies Record<string, (range: Range) => string>;

export type Problem = keyof typeof SENTENCES;

/** The first problem of each field that has one. */
export type Problems = Record<string, Problem>;

const isProblem = (text: string): text is Problem => Object.keys(SENTENCES).includes(text);

export const hasProblems = (problems: Problems) => Object.keys(problems).length > 0;

/** The bounds that a message about this field quotes. */
export function limitsOf(field: string): Range {
  const limits: Partial<Record<string, Range>> = FIELD_LIMITS;
  return limits[field] ?? { min: 0, max: 0 };
}

function messagesByField(error: z.ZodError): [string, string][] {
  const found = new Map<string, string>();
  for (const issue of error.issues) {
    if (issue.code === 'unrecognized_keys') {
      for (const key of issue.keys) found.set([...issue.path, key].join('.'), 'not_writable');
    } else if (!found.has(issue.path.join('.'))) {
      found.set(issue.path.join('.'), issue.message);
    }
  }
  return [...found];
}

/** Reads a failed check as codes, by top-level field, for a form to translate. */
export function problemsOf(error: z.ZodError): Problems {
  return Object.fromEntries(
    messagesByField(error).map(([path, message]) => [
      path.split('.')[0] || 'payload',
      isProblem(message) ? message : 'invalid',
    ]),
  );
}

const describe = (entries: [string, string][]): Record<string, string> =>
  Object.fromEntries(
    entries.map(([field, message]) => [
      field || 'body',
      isProblem(message) ? SENTENCES[message](limitsOf(field)) : message,
    ]),
  );

/** The `fields` of an API error, from problems that the rules found. */
export const describeProblems = (problems: Problems) => describe(Object.entries(problems));

/** The `fields` of an API error, from a request that failed its schema. */
export const describeIssues = (error: z.ZodError) => describe(messagesByField(error));
