import { standInName, type Listing, type SheetFields } from '@stockbed/domain';
import {
  comparableCode,
  comparableSize,
  comparableText,
  detailKey,
  groupBy,
  sizeKey,
} from './lines';
import type { ImportLine, ImportMemory, Matches } from './types';

const CULTIVAR_QUOTE = /\s['‘"“]/;

/**
 * Returns the common name if it may be all that identifies the cultivar, as `Red Sunset` does for
 * `Acer rubrum`. Returns '' if `botanicalName` has a cultivar or `commonName` is a copy of it.
 */
function getDistinguishingName({ botanicalName, commonName }: SheetFields): string {
  if (!botanicalName || CULTIVAR_QUOTE.test(botanicalName)) return '';
  return commonName === standInName(botanicalName) ? '' : comparableText(commonName);
}

/** Normalizes the values that `RULES` compare. An empty string means unknown. */
function getTraits(fields: SheetFields, source: { id?: string; key?: string; site?: string }) {
  return {
    id: source.id ?? '',
    key: source.key ?? '',
    site: source.site ?? '',
    sku: comparableCode(fields.sku),
    botanical: comparableText(fields.botanicalName),
    common: comparableText(fields.commonName),
    distinguishingName: getDistinguishingName(fields),
    container: comparableSize(fields.containerSize),
    grade: comparableSize(fields.grade),
    size: sizeKey(fields),
    detail: detailKey(fields),
    height: String(fields.heightCm ?? ''),
    caliper: String(fields.caliperMm ?? ''),
  };
}
type Traits = ReturnType<typeof getTraits>;
type Trait = keyof Traits;

interface Rule {
  /** Equal on both sides, and the first of them known. */
  same: [Trait, ...Trait[]];
  /** Equal wherever both sides know them. */
  agreeing?: Trait[];
}

/** Surest first. Within each way of matching, the finer rule settles what the coarser cannot. */
const RULES: Rule[] = [
  // A row that was copied in the spreadsheet, to make another size, still has the first one's id.
  { same: ['id', 'site', 'common', 'size', 'height'] },
  { same: ['id'] },
  { same: ['key'] },
  { same: ['sku', 'site', 'size', 'detail'], agreeing: ['botanical', 'height'] },
  { same: ['sku', 'site', 'size'] },
  { same: ['sku', 'site'] },
  {
    same: ['common', 'site', 'size', 'detail'],
    agreeing: ['sku', 'botanical', 'height', 'caliper'],
  },
  {
    same: ['botanical', 'site', 'size'],
    agreeing: ['sku', 'distinguishingName', 'height', 'caliper'],
  },
  { same: ['common', 'site', 'size'], agreeing: ['sku', 'botanical', 'height', 'caliper'] },
];

/** What makes a listing worth asking about, for a line that nothing matched. */
const NEAR_MISSES: Rule[] = [
  { same: ['id'] },
  { same: ['sku', 'site'] },
  { same: ['botanical', 'site'], agreeing: ['sku', 'container', 'grade'] },
  { same: ['common', 'site'], agreeing: ['sku', 'botanical', 'container', 'grade'] },
];

const MOST_CANDIDATES = 8;

/** For each line, the listings that fit it by this rule. */
function fitting(rule: Rule, lines: Map<ImportLine, Traits>, listings: Map<Listing, Traits>) {
  const { same, agreeing = [] } = rule;
  const keyOf = (traits: Traits) =>
    traits[same[0]] && same.map((trait) => traits[trait]).join('\n');
  const groups = groupBy(lines.size > 0 ? listings : [], ([, traits]) => keyOf(traits));
  return [...lines].map(([line, own]) => ({
    line,
    fits: (groups.get(keyOf(own)) ?? [])
      .filter(([, other]) =>
        agreeing.every((trait) => !own[trait] || !other[trait] || own[trait] === other[trait]),
      )
      .slice(0, MOST_CANDIDATES)
      .map(([listing]) => listing),
  }));
}

/** A line and a listing match when each is the other's only fit. No listing matches two lines. */
export function matchLines(
  lines: ImportLine[],
  listings: Listing[],
  memory: ImportMemory,
): Matches {
  const openLines = new Map(
    lines.map((line) => [
      line,
      getTraits(line.fields, { id: line.listingId, key: line.key, site: line.siteId }),
    ]),
  );
  const openListings = new Map(
    listings.map((listing) => {
      const { id, locationId } = listing;
      // A draft that has no site yet is taken to stand where the file's stock does.
      const site = locationId ?? lines[0]?.siteId;
      return [listing, getTraits(listing, { id, key: memory.lines[id]?.key, site })];
    }),
  );

  const sure: Matches['sure'] = new Map();
  for (const rule of RULES) {
    const pairs = fitting(rule, openLines, openListings);
    const suitors = groupBy(
      pairs.flatMap(({ fits }) => fits),
      ({ id }) => id,
    );
    for (const { line, fits } of pairs) {
      const [listing, rival] = fits;
      if (!listing || rival || suitors.get(listing.id)?.length !== 1) continue;
      sure.set(line, listing);
      openLines.delete(line);
      openListings.delete(listing);
    }
  }

  const candidates: Matches['candidates'] = new Map();
  for (const { line, fits } of NEAR_MISSES.flatMap((rule) =>
    fitting(rule, openLines, openListings),
  )) {
    candidates.set(line, [...new Set([...(candidates.get(line) ?? []), ...fits])]);
  }
  return { sure, candidates };
}
