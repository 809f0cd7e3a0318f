import type {
  Baseline,
  BaselineField,
  ImportRow,
  Listing,
  Refusal,
  SkippedLine,
} from '@stockbed/domain';
import type { ListingChange } from '../inventory/listingChanges';

/** A row of the file, placed at a site. */
export interface ImportLine extends ImportRow {
  /** Undefined for an exported row whose site is blank or deleted: it stays where it is. */
  siteId: string | undefined;
  /** Unique in the file, and the same for this line in next week's file. */
  key: string;
}

/** What this phone remembers of earlier imports. */
export interface ImportMemory {
  /** By listing id: its line of the nursery's own file, and what that line last said. */
  lines: Partial<Record<string, { key: string; sheet: string; cells: Baseline }>>;
  /**
   * By listing id: what an export with this stamp said when it was last imported. It is kept apart
   * so that importing an export never makes an old figure in the nursery's own file look new.
   */
  exports: Partial<Record<string, { stamp?: string; cells: Baseline }>>;
  /** The keys of lines that the user chose not to add. */
  leftOut: string[];
}

/** How much of the file is taken for listings that exist. Quantities always are. */
export type Scope = 'quantities' | 'prices' | 'details';

/** A cell on which the file and the listing disagree. */
export interface Difference {
  field: BaselineField;
  inApp: string | number | null;
  inFile: string | number;
  /** Where it changed since the line was last imported or exported. */
  changedIn: 'file' | 'app' | 'both' | 'unknown';
  /** For a quantity that changed on both sides: what it was, and the result of both changes. */
  merge?: { was: number; result: number };
}

export type ClashAnswer = 'app' | 'file' | 'both';

export const ABSENCE_ANSWERS = ['keep', 'zero', 'takeDown'] as const;
export type AbsenceAnswer = (typeof ABSENCE_ANSWERS)[number];

/** What the user has said so far. Lines go by key, and listings by id. */
export interface Decisions {
  prices: boolean;
  details: boolean;
  /** A listing's id, `new`, or `out` to leave the line out. */
  matches: Partial<Record<string, string>>;
  additions: Partial<Record<string, boolean>>;
  clashes: Partial<Record<string, ClashAnswer>>;
  absences: Partial<Record<string, AbsenceAnswer>>;
  relists: Partial<Record<string, boolean>>;
}

interface Matched {
  line: ImportLine;
  listing: Listing;
  differences: Difference[];
}

/** What the preview lists. One line can stand in several groups. */
export interface PlanGroups {
  /** No candidates means that the line repeats an earlier one. Unanswered, it is left out. */
  unsure: { line: ImportLine; candidates: Listing[]; answer?: string }[];
  /** Unanswered, the listing keeps its values and the next import asks again. */
  clash: (Matched & { answer?: ClashAnswer })[];
  changed: Matched[];
  new: { line: ImportLine; isAdded: boolean }[];
  absent: { listing: Listing; isBlank: boolean; answer: AbsenceAnswer }[];
  relist: { listing: Listing; quantity: number; answer: boolean }[];
  problem: { line: ImportLine; refusal?: Refusal }[];
  unchanged: Matched[];
  skipped: SkippedLine[];
}

export type PlanGroup = keyof PlanGroups;
export type PlanItem<Group extends PlanGroup> = PlanGroups[Group][number];

export interface Matches {
  sure: Map<ImportLine, Listing>;
  /** For the other lines, the unmatched listings that they might be. */
  candidates: Map<ImportLine, Listing[]>;
}

/** A file laid beside the inventory. It stays the same while the user decides. */
export interface Comparison {
  /** The sheet that was read, and all those in its file. */
  sheet: string;
  sheets: string[];
  lines: ImportLine[];
  skipped: SkippedLine[];
  listings: Listing[];
  siteIds: string[];
  memory: ImportMemory;
  matches: Matches;
  /** False for a price list, which leaves no quantity blank because it has none. */
  hasQuantities: boolean;
  /** The id that a line's listing gets if it is added. */
  idFor(line: ImportLine): string;
}

export interface ImportPlan {
  groups: PlanGroups;
  changes: ListingChange[];
  /** To store in the same transaction as the changes. */
  memory: ImportMemory;
  /** How many listings the file would change in each scope, taken or not. */
  offered: Record<Scope, number>;
  /** How many approved listings buyers will not see until they are approved again. */
  backToReview: number;
}
