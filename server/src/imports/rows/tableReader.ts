import {
  FIELD_LIMITS,
  PRICE_ROLES,
  QUANTITY_ROLES,
  SIZE_ROLES,
  type ImportRow,
  type SkipCode,
} from '@stockbed/domain';
import { isGroupName } from '../cells/categories';
import { isOnlySize } from '../cells/names';
import { isNote, isTotal } from '../cells/remarks';
import { withRole, type Column } from '../layout/column';
import { textOf, type Line } from '../sheet';
import { applyPossibleHeading, nextHeading, sizeInHeading, type Heading } from './headings';
import { kindOfLoneText } from './loneText';
import { continuing, isRestOfName, nameOf, readPlant, underGenus, type Plant } from './plants';
import { listingIdOn, readRow } from './readRow';
import { filledOn, offersOn, type Table } from './table';

/** Reads one table from top to bottom, remembering what headings and earlier lines have said. */
export class TableReader {
  private readonly sizeColumns: Column[];
  private readonly stockColumns: Column[];
  private heading: Heading;
  private above?: Plant;

  /** `ofSheet` is what the sheet's name says, which holds wherever no heading says otherwise. */
  constructor(
    private readonly table: Table,
    private readonly ofSheet: Heading,
  ) {
    const { columns } = table;
    this.heading = ofSheet;
    this.sizeColumns = withRole(columns, ...SIZE_ROLES);
    this.stockColumns = [
      ...this.sizeColumns,
      ...withRole(columns, ...PRICE_ROLES, ...QUANTITY_ROLES),
    ];
  }

  /** Applies a heading to the lines that follow. */
  enter(text: string) {
    this.above = undefined;
    this.heading = nextHeading(this.heading, text, this.ofSheet);
  }

  /** Returns the rows of `line`, its skip code, or undefined if it is blank in this table. */
  readLine(line: Line, next?: Line): ImportRow[] | SkipCode | undefined {
    const plant = readPlant(this.table, line);
    if (listingIdOn(this.table, line)) return [readRow(this.table, line, plant)];
    const [firstColumn, secondColumn] = filledOn(line, this.table.columns);
    if (!firstColumn) return undefined;
    const skipCode = this.table.namePairs.skipCodes.get(line);
    if (skipCode) return skipCode;

    const text = textOf(line.cells[firstColumn.index]);
    const name = nameOf(plant);
    const hasSize = this.hasSize(line, plant);
    if (!(name && hasSize) && (isTotal(text) || isTotal(name) || this.sumsGroup(line, name))) {
      this.above = undefined;
      return 'total';
    }

    // A size-only line is a heading if the next line has no size.
    const isSizeOnlyLine =
      !secondColumn && !this.sizeColumns.includes(firstColumn) && sizeInHeading(text);
    if (isSizeOnlyLine && next && !this.hasSize(next, readPlant(this.table, next))) {
      this.enter(text);
      return 'heading';
    }

    const hasNoStock = plant.size === '' && filledOn(line, this.stockColumns).length === 0;
    if (
      hasNoStock &&
      name &&
      !isGroupName(text) &&
      !isNote(text) &&
      next &&
      this.isSizeOnly(next)
    ) {
      this.above = this.complete(plant);
      return 'heading';
    }

    const isHeadingCandidate = secondColumn
      ? hasNoStock && isGroupName(text) && firstColumn.role !== 'category'
      : isGroupName(text) || (plant.size === '' && !isOnlySize(text) && !this.isUnderGenus(name));
    const textSkipCode =
      isHeadingCandidate &&
      kindOfLoneText(text, firstColumn, next ? nameOf(readPlant(this.table, next)) : '');
    if (textSkipCode && !this.table.namePairs.nonHeadingLines.has(line)) {
      if (textSkipCode === 'heading') this.enter(text);
      return textSkipCode;
    }
    if (textSkipCode === 'heading' && plant.isAmbiguous) {
      this.heading = applyPossibleHeading(this.heading, text, this.ofSheet);
    }
    return name || hasSize ? this.rowsOf(line, this.complete(plant)) : 'no_name';
  }

  private hasSize(line: Line, plant: Plant): boolean {
    return plant.size !== '' || filledOn(line, this.sizeColumns).length > 0;
  }

  /** Under plants that have sizes, `Shade trees | 50` is their subtotal. */
  private sumsGroup(line: Line, name: string): boolean {
    const [first, second] = filledOn(line, this.stockColumns);
    const isCountAlone = !second && (first?.role === 'quantity' || first?.role === 'onHand');
    return isCountAlone && this.sizeColumns.length > 0 && !!this.above && isGroupName(name);
  }

  private isUnderGenus(name: string): boolean {
    const { genus } = this.heading;
    return genus !== undefined && isRestOfName(genus, name) && !isNote(name);
  }

  private isSizeOnly(line: Line): boolean {
    const plant = readPlant(this.table, line);
    return !nameOf(plant) && this.hasSize(line, plant);
  }

  private complete(plant: Plant): Plant {
    const named = this.heading.genus ? underGenus(this.heading.genus, plant) : plant;
    return this.above ? continuing(this.above, named) : named;
  }

  private rowsOf(line: Line, plant: Plant): ImportRow[] | SkipCode {
    if (nameOf(plant).length < FIELD_LIMITS.commonName.min) return 'no_name';
    this.above = plant;
    const isSized = this.hasSize(line, plant) || this.table.offers.some(({ size }) => size);
    const headed = {
      ...plant,
      category: plant.category ?? this.heading.category,
      size: isSized ? plant.size : (this.heading.size ?? ''),
      price: this.heading.price,
      site: this.heading.site,
    };
    const offers = offersOn(this.table, line);
    return (offers.length > 0 ? offers : [{}]).map((offer) =>
      readRow(this.table, line, headed, offer),
    );
  }
}
