import type { SkipCode } from '@stockbed/domain';
import type { Column } from '../layout/column';
import type { Line } from '../sheet';
import {
  detectConventions,
  isCertainContinuation,
  isNonHeading,
  isPossibleContinuation,
} from './continuations';
import { hasSameSize, isBlank, readNameEntries } from './nameEntries';
import { createPair, findAlternatingPairs, findLayoutPairs, type Pair } from './pairedLayout';

/** The lines of a table that continue, or may continue, the plant on an adjacent line. */
export interface NamePairs {
  /** Both names, keyed by each of the two lines of a merged pair. */
  names: Map<Line, { botanicalName: string; commonName: string }>;
  /** Continuation lines that produce no row. */
  skipCodes: Map<Line, SkipCode>;
  /** Lines that are either a separate plant or a continuation of the previous one. */
  ambiguousLines: Set<Line>;
  /** Lines that must not be read as headings, even if they hold only a name. */
  nonHeadingLines: Set<Line>;
}

function mergePair(result: NamePairs, { upper, lower, botanical, common }: Pair) {
  for (const { line } of [upper, lower]) {
    result.names.set(line, { botanicalName: botanical.text, commonName: common.text });
    result.nonHeadingLines.add(line);
    result.ambiguousLines.delete(line);
  }
  const redundant = [upper, lower].find(({ isNameOnly }) => isNameOnly);
  if (redundant) result.skipCodes.set(redundant.line, 'other_name');
}

function flagPair(result: NamePairs, { upper, lower }: Pair) {
  // A flag on a blank entry also covers its pair with the next plant.
  const isAlreadyFlagged =
    result.ambiguousLines.has(upper.line) && isBlank(upper) && !isBlank(lower);
  if (!isAlreadyFlagged) result.ambiguousLines.add(lower.line);
}

/** Merges the pairs of a table-wide layout first, then classifies each remaining entry. */
export function findNamePairs(columns: Column[], lines: Line[]): NamePairs {
  const { entries, headings, remarks } = readNameEntries(columns, lines);
  const result: NamePairs = {
    names: new Map(),
    skipCodes: new Map(remarks),
    ambiguousLines: new Set(),
    nonHeadingLines: new Set(),
  };

  for (const { lower } of findAlternatingPairs(entries)) result.ambiguousLines.add(lower.line);
  for (const pair of findLayoutPairs(columns, entries)) {
    if (hasSameSize(pair.upper, pair.lower)) result.ambiguousLines.add(pair.lower.line);
    else mergePair(result, pair);
  }

  const conventions = detectConventions(entries, headings);
  for (const lower of entries) {
    const upper = lower.previous;
    if (!upper || lower.isMultiColumn || result.names.has(lower.line)) continue;
    const pair = createPair(upper, lower);
    if (isCertainContinuation(pair, conventions) && !result.names.has(upper.line)) {
      mergePair(result, pair);
    } else if (isPossibleContinuation(pair, conventions)) {
      flagPair(result, pair);
    }
  }

  for (const entry of entries) {
    const mayBePlant = result.ambiguousLines.has(entry.line) || conventions.hasCommonNamePlants;
    if (mayBePlant && isNonHeading(entry, conventions)) result.nonHeadingLines.add(entry.line);
  }
  return result;
}
