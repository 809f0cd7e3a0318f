import { FIELD_LIMITS } from '../limits';

/** Cuts text to at most `length` UTF-16 units, never inside a character. */
export const shorten = (text: string, length: number) =>
  text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();

/** The common name of a plant whose line gives only its botanical name. */
export const standInName = (botanicalName: string) =>
  shorten(botanicalName, FIELD_LIMITS.commonName.max);
