import type { HeaderField } from './header';
import { type DecimalMark, findDecimalMarks } from './numberText';
import type { CsvTable } from './readTable';

const NUMERIC_FIELDS: HeaderField[] = [
  'quantity',
  'estCost',
  'unitCost',
  'leadTimeDays',
  'leadTimeWeeks',
];

// Spreadsheets separate with semicolons in the regions that write a decimal comma.
const MARK_BY_DELIMITER: Partial<Record<string, DecimalMark>> = { ',': '.', ';': ',' };

function findMarks({ records, columnIndexes }: CsvTable, fields: HeaderField[]): DecimalMark[] {
  const indexes = fields.flatMap(field => columnIndexes[field] ?? []);
  return findDecimalMarks(records.flatMap(({ cells }) => indexes.map(index => cells[index] ?? '')));
}

/**
 * Decides how `1,250` or `3.000` reads in the column of `field`: by that column's other numbers,
 * else by the file's, else by the delimiter. Returns null when they conflict or show nothing.
 */
export function inferDecimalMark(table: CsvTable, field: HeaderField): DecimalMark | null {
  const columnMarks = findMarks(table, [field]);
  const [mark, conflictingMark] =
    columnMarks.length > 0 ? columnMarks : findMarks(table, NUMERIC_FIELDS);
  return conflictingMark ? null : (mark ?? MARK_BY_DELIMITER[table.delimiter] ?? null);
}
