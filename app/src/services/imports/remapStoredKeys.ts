import { groupBy, hasOwnCommonName, omitCommonName } from './lines';
import type { ImportLine, ImportMemory } from './types';

/** Pairs keys that are equal except that only one has a common name. Ambiguous keys are omitted. */
function findKeyReplacements(obsoleteKeys: string[], newKeys: string[]): Map<string, string> {
  const replacements = new Map<string, string>();
  const newKeysByPlant = groupBy(newKeys, omitCommonName);
  for (const [plant, [obsoleteKey, secondObsoleteKey]] of groupBy(obsoleteKeys, omitCommonName)) {
    const [newKey, secondNewKey] = newKeysByPlant.get(plant) ?? [];
    if (!obsoleteKey || !newKey || secondObsoleteKey || secondNewKey) continue;
    if (hasOwnCommonName(obsoleteKey) && hasOwnCommonName(newKey)) continue;
    replacements.set(obsoleteKey, newKey);
  }
  return replacements;
}

/**
 * A line's key changes when the line gains or loses its common name between two imports.
 * Returns `memory` with each such key replaced by the current key from `lines`.
 */
export function remapStoredKeys(memory: ImportMemory, lines: ImportLine[]): ImportMemory {
  const importedKeys = Object.values(memory.lines).flatMap((stored) => stored?.key ?? []);
  const storedKeys = new Set([...importedKeys, ...memory.leftOut]);
  const currentKeys = new Set(lines.map((line) => line.key));
  const replacements = findKeyReplacements(
    [...storedKeys].filter((key) => !currentKeys.has(key)),
    [...currentKeys].filter((key) => !storedKeys.has(key)),
  );
  const getCurrentKey = (key: string) => replacements.get(key) ?? key;

  const remappedLines: ImportMemory['lines'] = {};
  for (const [listingId, stored] of Object.entries(memory.lines)) {
    if (stored) remappedLines[listingId] = { ...stored, key: getCurrentKey(stored.key) };
  }
  return { ...memory, lines: remappedLines, leftOut: memory.leftOut.map(getCurrentKey) };
}
