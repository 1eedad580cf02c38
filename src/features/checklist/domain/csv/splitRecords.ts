import Papa from 'papaparse';

export interface CsvRecord {
  rowNumber: number;
  cells: string[];
  hasUnbalancedQuote: boolean;
}

/**
 * Returns the first `maximumCount` records that are not blank, with trimmed cells.
 * `text` has `\n` line endings.
 */
export function splitRecords(text: string, delimiter: string, maximumCount: number): CsvRecord[] {
  const options = { delimiter, newline: '\n' } as const;
  const records: CsvRecord[] = [];
  let rowNumber = 0;
  let recordStart = 0;

  function addRecord(rawCells: string[], hasUnbalancedQuote: boolean): void {
    rowNumber += 1;
    const cells = rawCells.map(cell => cell.trim());
    if (cells.some(Boolean)) {
      records.push({ rowNumber, cells, hasUnbalancedQuote });
    }
  }

  // A stray quote makes papaparse read the following lines into one cell. Parsing each of those
  // lines separately limits the error to the line that has the quote.
  function addLines(source: string): void {
    for (const line of source.replace(/\n$/, '').split('\n')) {
      const { data, errors } = Papa.parse<string[]>(line, options);
      addRecord(data[0] ?? [], errors.length > 0);
    }
  }

  Papa.parse<string[]>(text, {
    ...options,
    step: ({ data, errors, meta }, parser) => {
      if (errors.length === 0) {
        addRecord(data, false);
      } else {
        addLines(text.slice(recordStart, meta.cursor));
      }
      recordStart = meta.cursor;
      if (records.length >= maximumCount) {
        parser.abort();
      }
    },
  });
  return records.slice(0, maximumCount);
}
