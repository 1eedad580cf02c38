import { type ColumnIndexes, matchHeader } from './header';
import { type CsvRecord, splitRecords } from './splitRecords';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_RECORD_COUNT = 50;
const HEADER_SEARCH_CHARACTER_COUNT = 20_000;

// Excel reads this line as an instruction and does not show it as a row.
const SEPARATOR_LINE_PATTERN = /^"?sep=."?\n/i;

// A list copied from a chat or a README keeps the Markdown fences around it.
const CODE_FENCE_PATTERN = /^```\w*$/;

const LINE_NUMBER_PATTERN = /^[\d.]+$/;

interface CsvHeader {
  delimiter: string;
  header: CsvRecord;
  columnIndexes: ColumnIndexes;
}

export interface CsvTable extends CsvHeader {
  records: CsvRecord[];
}

/** The header and the delimiter are the pair that names the most columns; the earliest wins a tie. */
function findHeader(text: string): CsvHeader | null {
  const opening = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  let best: CsvHeader | null = null;
  let bestColumnCount = 0;
  for (const delimiter of DELIMITERS) {
    for (const header of splitRecords(opening, delimiter, HEADER_SEARCH_RECORD_COUNT)) {
      const columnIndexes = matchHeader(header.cells);
      const columnCount = Object.keys(columnIndexes).length;
      if (columnCount > bestColumnCount) {
        best = { delimiter, header, columnIndexes };
        bestColumnCount = columnCount;
      }
    }
  }
  return best;
}

function isDataRecord({ rowNumber, cells }: CsvRecord, header: CsvRecord): boolean {
  const isRepeatedHeader = header.cells.every((heading, index) => heading === (cells[index] ?? ''));
  const isCodeFence = cells.length === 1 && CODE_FENCE_PATTERN.test(cells[0] ?? '');
  return rowNumber > header.rowNumber && !isRepeatedHeader && !isCodeFence;
}

/** A contractor's estimate often numbers its lines under `Item` and names them under `Description`. */
function skipLineNumberColumn(table: CsvTable): CsvTable {
  const nameIndex = table.columnIndexes.name ?? 0;
  const columnIndexes = matchHeader(
    table.header.cells.map((cell, index) => (index === nameIndex ? '' : cell)),
  );
  const numberedRecords = table.records.filter(({ cells }) =>
    LINE_NUMBER_PATTERN.test(cells[nameIndex] ?? ''),
  );
  const isLineNumberColumn = numberedRecords.length > table.records.length / 2;
  return isLineNumberColumn && columnIndexes.name !== undefined
    ? { ...table, columnIndexes }
    : table;
}

/** Returns null when no row names a `name` column. Reading stops soon after `maximumRowCount` rows. */
export function readTable(source: string, maximumRowCount: number): CsvTable | null {
  // The server cannot store the NUL character.
  const text = source
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .replace(SEPARATOR_LINE_PATTERN, '');
  const match = findHeader(text);
  if (!match) {
    return null;
  }
  const { delimiter, header } = match;
  // The factor leaves room for title rows and repeated headers, which do not count as rows.
  const records = splitRecords(text, delimiter, 2 * maximumRowCount).filter(record =>
    isDataRecord(record, header),
  );
  return skipLineNumberColumn({ ...match, records });
}
