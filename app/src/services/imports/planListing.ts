import {
  canAct,
  editListing,
  fingerprint,
  needsNewApproval,
  type Baseline,
  type Listing,
  type ListingEdit,
} from '@stockbed/domain';
import { advance, baselineOf, differencesOf, scopeOf } from './differences';
import type {
  AbsenceAnswer,
  ClashAnswer,
  Comparison,
  Decisions,
  Difference,
  ImportLine,
  ImportPlan,
} from './types';

/** A plan in the making. Each function here adds one listing's part to it. */
export interface Planning {
  plan: ImportPlan;
  comparison: Comparison;
  decisions: Decisions;
}

const ABSENCE_EDITS: Record<AbsenceAnswer, ListingEdit> = {
  keep: {},
  zero: { quantity: 0 },
  takeDown: { action: 'takeDown' },
};

const isClash = ({ changedIn }: Difference) => changedIn === 'both' || changedIn === 'unknown';

function settle(clashes: Difference[], answer: ClashAnswer = 'app'): Difference[] {
  if (answer !== 'both') return answer === 'file' ? clashes : [];
  return clashes.flatMap((clash) => (clash.merge ? { ...clash, inFile: clash.merge.result } : []));
}

function remember(
  { plan: { memory }, comparison }: Planning,
  id: string,
  line: ImportLine,
  cells: Baseline,
) {
  if (line.listingId) memory.exports[id] = { stamp: line.stamp, cells };
  else memory.lines[id] = { key: line.key, sheet: comparison.sheet, cells };
}

function refusalOf({ siteIds }: Comparison, listing: Listing, edit: ListingEdit) {
  const hasSite = (id: string) => siteIds.includes(id);
  const ruling = editListing(listing, edit, { now: listing.updatedAt, hasSite });
  return ruling.ok ? undefined : ruling.refusal;
}

/** Adds the edit to the plan, or gives the reason why the rules refuse it. */
export function update({ plan, comparison }: Planning, listing: Listing, edit: ListingEdit) {
  if (Object.keys(edit).length === 0) return undefined;
  const refusal = refusalOf(comparison, listing, edit);
  if (refusal) return refusal;
  plan.changes.push({ kind: 'update', seen: listing, edit: { ...edit, stockReason: 'import' } });
  if (needsNewApproval(listing, edit)) plan.backToReview++;
  return undefined;
}

export function planAbsence(
  { plan, comparison, decisions }: Planning,
  listing: Listing,
  isBlank: boolean,
): ListingEdit {
  const wanted = decisions.absences[listing.id] ?? 'keep';
  const answer = wanted === 'takeDown' && !canAct(listing.status, wanted) ? 'keep' : wanted;
  plan.groups.absent.push({ listing, isBlank, answer });

  const known = plan.memory.lines[listing.id];
  const isExport = comparison.lines[0]?.listingId !== undefined;
  if (known && !isExport) {
    // The file is taken to say 0, so that its line is news when it returns with the old figure.
    const cells = answer === 'zero' ? { ...known.cells, quantity: fingerprint(0) } : known.cells;
    plan.memory.lines[listing.id] = { ...known, sheet: comparison.sheet, cells };
  }
  return answer === 'zero' && listing.quantity === 0 ? {} : ABSENCE_EDITS[answer];
}

function planRelist(planning: Planning, listing: Listing, edit: ListingEdit): ListingEdit {
  const quantity = edit.quantity ?? listing.quantity;
  if (!quantity || refusalOf(planning.comparison, listing, { ...edit, action: 'relist' }))
    return {};
  const answer = planning.decisions.relists[listing.id] ?? false;
  planning.plan.groups.relist.push({ listing, quantity, answer });
  return answer ? { action: 'relist' } : {};
}

/** What follows from the line's quantity beyond the figure itself. */
function planStock(planning: Planning, line: ImportLine, listing: Listing, edit: ListingEdit) {
  const { quantity } = line.fields;
  if (listing.status === 'withdrawn') return quantity ? planRelist(planning, listing, edit) : {};
  const isBlank = planning.comparison.hasQuantities && quantity === undefined;
  return isBlank && listing.quantity !== null ? planAbsence(planning, listing, true) : {};
}

export function planMatch(planning: Planning, line: ImportLine, listing: Listing) {
  const { plan, comparison, decisions } = planning;
  const baseline = baselineOf(line, listing, comparison.memory);
  const differences = differencesOf(line, listing, baseline);
  const news = differences.filter(({ changedIn }) => changedIn !== 'app');
  for (const scope of new Set(news.map(({ field }) => scopeOf(field)))) plan.offered[scope]++;

  const isTaken = { quantities: true, prices: decisions.prices, details: decisions.details };
  const wanted = news.filter(({ field }) => isTaken[scopeOf(field)]);
  const clashes = wanted.filter(isClash);
  const answer = decisions.clashes[line.key];
  if (clashes.length > 0) plan.groups.clash.push({ line, listing, differences: clashes, answer });

  const applied = [...wanted.filter((cell) => !isClash(cell)), ...settle(clashes, answer)];
  const edit: ListingEdit = Object.fromEntries(applied.map(({ field, inFile }) => [field, inFile]));
  const putOff = news.filter((cell) => !wanted.includes(cell) || (isClash(cell) && !answer));
  remember(planning, listing.id, line, advance(baseline, line, putOff));

  const refusal = update(planning, listing, {
    ...edit,
    ...planStock(planning, line, listing, edit),
  });
  if (refusal) remember(planning, listing.id, line, baseline);
  else if (applied.length > 0) plan.groups.changed.push({ line, listing, differences: applied });
  else if (clashes.length === 0) plan.groups.unchanged.push({ line, listing, differences });
  return refusal;
}

export function planAddition(planning: Planning, line: ImportLine, isAdded: boolean) {
  const { plan, comparison } = planning;
  plan.groups.new.push({ line, isAdded });
  if (!isAdded) return;
  const id = comparison.idFor(line);
  const edit: ListingEdit = {
    ...line.fields,
    locationId: line.siteId ?? null,
    stockReason: 'import',
  };
  plan.changes.push({ kind: 'create', id, edit });
  remember(planning, id, line, advance({}, line, []));
}
