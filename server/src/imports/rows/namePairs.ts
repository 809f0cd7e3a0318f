import type { SkipCode } from '@stockbed/domain';
import type { Column } from '../layout/column';
import type { Line } from '../sheet';
import { classifyPair, detectConventions, isNonHeading } from './continuations';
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

/** Merges the pairs of a table-wide layout first, then classifies each remaining entry. */
export function findNamePairs(columns: Column[], lines: Line[]): NamePairs {
  const { entries, inlineHeadings, remarks } = readNameEntries(columns, lines);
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

  const conventions = detectConventions(entries, inlineHeadings);
  for (const entry of entries) {
    if (conventions.hasCommonNamePlants && isNonHeading(entry, conventions)) {
      result.nonHeadingLines.add(entry.line);
    }
    if (!entry.previous || result.names.has(entry.line)) continue;
    const pair = createPair(entry.previous, entry);
    const relation = classifyPair(pair, conventions);
    // A flag on a blank entry also covers its pair with the next plant.
    const isAlreadyFlagged =
      result.ambiguousLines.has(pair.upper.line) && isBlank(pair.upper) && !isBlank(entry);
    if (relation === 'continuation' && !result.names.has(pair.upper.line)) {
      mergePair(result, pair);
    } else if (relation !== 'separate' && !isAlreadyFlagged) {
      result.ambiguousLines.add(entry.line);
      if (isNonHeading(entry, conventions)) result.nonHeadingLines.add(entry.line);
    }
  }
  return result;
}
