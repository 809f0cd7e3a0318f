import { idSchema } from '@stockbed/domain';
import type { Context } from 'hono';
import { z } from 'zod';
import { HttpError } from '../http/errors';

/** A form as it is shown again: what was typed, and why it was turned down. */
export interface FormState {
  typed?: Partial<Record<string, string>>;
  refusal?: HttpError;
}

/** The desk's forms are all URL-encoded. Any other body reads as a form with nothing filled in. */
export const readForm = async (c: Context) =>
  Object.fromEntries(new URLSearchParams(await c.req.text()));

/** Gives the error that the API would have answered with, for a page to show in its form. */
export async function refusalOf(work: () => Promise<unknown>): Promise<HttpError | undefined> {
  try {
    await work();
  } catch (error) {
    if (error instanceof HttpError) return error;
    throw error;
  }
}

const optionalId = idSchema.optional().catch(undefined);
const count = z.coerce.number().int().min(0).catch(0);

/** A mangled address shows the page without the part that makes no sense. */
const querySchema = z.object({
  /** Narrows every page to one nursery. */
  nursery: optionalId,
  /** The listing on which a decision has just been made. */
  decided: optionalId,
  /** How a batch of price changes went. */
  approved: count,
  outdated: count,
  cursor: z.string().optional(),
});

export const readQuery = (c: Context) => querySchema.parse(c.req.query());
