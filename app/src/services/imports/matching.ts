import type { Listing, SheetFields } from '@stockbed/domain';
import {
  comparableCode,
  comparableSize,
  comparableText,
  detailKey,
  groupBy,
  sizeKey,
} from './lines';
import type { ImportLine, ImportMemory, Matches } from './types';

/** What a line and a listing are compared by, worked out once. '' is unknown. */
function traitsOf(fields: SheetFields, place: { id?: string; key?: string; site?: string }) {
  return {
    id: place.id ?? '',
    key: place.key ?? '',
    site: place.site ?? '',
    sku: comparableCode(fields.sku),
    botanical: comparableText(fields.botanicalName),
    common: comparableText(fields.commonName),
    container: comparableSize(fields.containerSize),
    grade: comparableSize(fields.grade),
    size: sizeKey(fields),
    detail: detailKey(fields),
    height: String(fields.heightCm ?? ''),
    caliper: String(fields.caliperMm ?? ''),
  };
}
type Traits = ReturnType<typeof traitsOf>;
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
  { same: ['botanical', 'site', 'size'], agreeing: ['sku', 'height', 'caliper'] },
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
      traitsOf(line.fields, { id: line.listingId, key: line.key, site: line.siteId }),
    ]),
  );
  const openListings = new Map(
    listings.map((listing) => {
      const { id, locationId } = listing;
      // A draft that has no site yet is taken to stand where the file's stock does.
      const site = locationId ?? lines[0]?.siteId;
      return [listing, traitsOf(listing, { id, key: memory.lines[id]?.key, site })];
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
