import type { Listing } from '@stockbed/domain';
import { groupBy, isRepeat } from './lines';
import { planAbsence, planAddition, planMatch, update, type Planning } from './planListing';
import type { Comparison, Decisions, ImportLine, ImportPlan } from './types';

export const NO_DECISIONS: Decisions = {
  prices: false,
  details: false,
  matches: {},
  additions: {},
  clashes: {},
  absences: {},
  relists: {},
};

/** What the user says that an unmatched line is. Undefined while they have yet to say. */
function ask(planning: Planning, line: ImportLine, claimed: Set<Listing>, wasLeftOut: boolean) {
  const possible = planning.comparison.matches.candidates.get(line) ?? [];
  if (possible.length === 0 && !isRepeat(line)) return 'new';
  const candidates = possible.filter((listing) => !claimed.has(listing));
  const said = planning.decisions.matches[line.key] ?? (wasLeftOut ? 'out' : undefined);
  const choice = said === 'new' || said === 'out' ? said : candidates.find(({ id }) => id === said);
  planning.plan.groups.unsure.push({ line, candidates, answer: choice && said });
  return choice;
}

/** The rows of this nursery's own export whose listings have been deleted since. */
function deletedSinceExport({ lines, listings }: Comparison): Set<ImportLine> {
  const ids = new Set(listings.map(({ id }) => id));
  const exported = lines.filter(({ listingId }) => listingId);
  const gone = exported.filter(({ listingId = '' }) => !ids.has(listingId));
  return new Set(gone.length < exported.length ? gone : []);
}

/** The file's sheets about other plants. One whose plants are mostly here too is an earlier week's. */
function companionSheets({ listings, memory, sheet, sheets }: Comparison, claimed: Set<Listing>) {
  const bySheet = groupBy(listings, ({ id }) => memory.lines[id]?.sheet);
  return sheets.filter((name) => {
    const listed = bySheet.get(name) ?? [];
    return (
      name !== sheet && listed.filter((listing) => claimed.has(listing)).length < listed.length / 2
    );
  });
}

/** A sheet answers for the listings at its own sites, except those that another sheet lists. */
function planMissing(planning: Planning, claimed: Set<Listing>) {
  const { lines, listings, memory } = planning.comparison;
  const companions = companionSheets(planning.comparison, claimed);
  const sites = new Set(lines.flatMap(({ siteId }) => siteId ?? []));
  const inQuestion = new Set(
    planning.plan.groups.unsure.flatMap(({ candidates, answer }) => (answer ? [] : candidates)),
  );
  const isExpected = ({ id, locationId, status }: Listing) =>
    status !== 'withdrawn' &&
    sites.has(locationId ?? '') &&
    !companions.includes(memory.lines[id]?.sheet ?? '');
  for (const listing of listings.filter(isExpected)) {
    if (claimed.has(listing) || inQuestion.has(listing)) continue;
    update(planning, listing, planAbsence(planning, listing, false));
  }
}

const emptyPlan = ({ skipped, memory }: Comparison): ImportPlan => ({
  groups: {
    unsure: [],
    clash: [],
    changed: [],
    new: [],
    absent: [],
    relist: [],
    problem: [],
    unchanged: [],
    skipped,
  },
  changes: [],
  memory: { lines: { ...memory.lines }, exports: { ...memory.exports }, leftOut: [] },
  offered: { quantities: 0, prices: 0, details: 0 },
  backToReview: 0,
});

/** Everything that importing the file would do, given the user's decisions. It writes nothing. */
export function planImport(comparison: Comparison, decisions: Decisions): ImportPlan {
  const plan = emptyPlan(comparison);
  const planning = { plan, comparison, decisions };
  const claimed = new Set<Listing>();
  const leftOut = new Set(comparison.memory.leftOut);
  const deleted = deletedSinceExport(comparison);

  for (const line of comparison.lines) {
    const wasLeftOut = leftOut.delete(line.key) || deleted.has(line);
    const match = comparison.matches.sure.get(line) ?? ask(planning, line, claimed, wasLeftOut);
    const isAdded =
      decisions.additions[line.key] ?? (!wasLeftOut || decisions.matches[line.key] === 'new');
    if (match === 'new') planAddition(planning, line, isAdded);
    if (match === 'out' || (match === 'new' && !isAdded)) leftOut.add(line.key);

    const listing = typeof match === 'object' ? match : undefined;
    if (listing) claimed.add(listing);
    const refusal = listing && planMatch(planning, line, listing);
    if (refusal || line.problems.length > 0) plan.groups.problem.push({ line, refusal });
  }
  planMissing(planning, claimed);
  plan.memory.leftOut = [...leftOut];
  return plan;
}
