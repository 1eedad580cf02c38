import type { Item } from '@/shared/domain/entities';

export const CSV_COLUMNS = [
  'name',
  'category',
  'quantity',
  'unit',
  'phase',
  'room',
  'leadTimeDays',
  'estCost',
  'status',
] as const;

export type CsvColumn = (typeof CSV_COLUMNS)[number];

export interface ChecklistCsvValues extends Pick<
  Item,
  'name' | 'category' | 'quantity' | 'unit' | 'estCost' | 'status'
> {
  phase: string | null;
  room: string | null;
  /** Null stands for the category's default. */
  leadTimeDays: number | null;
}

export interface ChecklistCsvRow extends ChecklistCsvValues {
  /** The number that a spreadsheet shows: title, header and blank rows count, quoted newlines do not. */
  rowNumber: number;
}

export type CsvFileErrorReason = 'fileTooLarge' | 'tooManyRows' | 'missingHeader';

export type CsvRowErrorReason =
  | 'missingName'
  | 'tooLong'
  | 'notNumber'
  | 'ambiguousNumber'
  | 'negativeNumber'
  | 'tooLarge'
  | 'notWholeDays'
  | 'conflictingUnit'
  | 'unknownStatus'
  | 'extraCells'
  | 'unbalancedQuote'
  | 'totalRow';

export interface ChecklistCsvError {
  rowNumber: number;
  reason: CsvFileErrorReason | CsvRowErrorReason;
  column?: CsvColumn;
  /** The text of the cell in `column`. */
  value?: string;
  /** The text of the row's name cell. */
  name?: string;
  /** The maximum that was exceeded. */
  limit?: number;
}

export interface ChecklistCsvResult {
  rows: ChecklistCsvRow[];
  errors: ChecklistCsvError[];
  /** The headings of the columns that were not read. */
  ignoredHeadings: string[];
}

/** Thrown while a cell is read, and reported as the error of its row. */
export class CsvCellError extends Error {
  constructor(
    readonly column: CsvColumn,
    readonly reason: CsvRowErrorReason,
    readonly limit?: number,
  ) {
    super(`Invalid cell: column=${column}, reason=${reason}`);
  }
}
