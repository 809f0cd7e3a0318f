import type { Listing } from '@stockbed/domain';
import { isRepeat } from './lines';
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

/** The listing that the user says the line is, `new`, or undefined while they have not said. */
function ask({ plan, comparison, decisions }: Planning, line: ImportLine, claimed: Set<Listing>) {
  const possible = comparison.matches.candidates.get(line) ?? [];
  if (possible.length === 0 && !isRepeat(line)) return 'new';
  const candidates = possible.filter((listing) => !claimed.has(listing));
  const said = decisions.matches[line.key];
  const choice = said === 'new' ? said : candidates.find(({ id }) => id === said);
  plan.groups.unsure.push({ line, candidates, answer: choice && said });
  return choice;
}

function planMissing(planning: Planning, claimed: Set<Listing>) {
  const { lines, listings } = planning.comparison;
  const sites = new Set(lines.map(({ siteId }) => siteId));
  const inQuestion = new Set(
    planning.plan.groups.unsure.flatMap(({ candidates, answer }) => (answer ? [] : candidates)),
  );
  for (const listing of listings) {
    const isCovered = listing.locationId !== null && sites.has(listing.locationId);
    if (
      !isCovered ||
      listing.status === 'withdrawn' ||
      claimed.has(listing) ||
      inQuestion.has(listing)
    )
      continue;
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

  for (const line of comparison.lines) {
    const match = comparison.matches.sure.get(line) ?? ask(planning, line, claimed);
    if (match === 'new') {
      const isAdded = decisions.additions[line.key] ?? !leftOut.has(line.key);
      planAddition(planning, line, isAdded);
      if (isAdded) leftOut.delete(line.key);
      else leftOut.add(line.key);
    }
    const listing = match === 'new' ? undefined : match;
    if (listing) claimed.add(listing);
    const refusal = listing && planMatch(planning, line, listing);
    if (refusal || line.problems.length > 0) plan.groups.problem.push({ line, refusal });
  }
  planMissing(planning, claimed);
  plan.memory.leftOut = [...leftOut];
  return plan;
}
