import Papa from 'papaparse';

import { memoize } from '@/shared/domain/memoize';
import { fromMilliunits, getCurrencyDecimals, roundToCurrency } from '@/shared/domain/money';

import {
  type ChecklistCsvError,
  type ChecklistCsvResult,
  type ChecklistCsvValues,
  CSV_COLUMNS,
} from './csv/csvTypes';
import { decodeText } from './csv/decodeText';
import { FORMULA_PATTERN } from './csv/formulaEscape';
import type { HeaderField } from './csv/header';
import { inferDecimalMark } from './csv/inferDecimalMark';
import { readRow } from './csv/readRow';
import { type CsvTable, readTable } from './csv/readTable';

export type {
  ChecklistCsvError,
  ChecklistCsvResult,
  ChecklistCsvRow,
  ChecklistCsvValues,
} from './csv/csvTypes';

export const MAX_CSV_BYTES = 5 * 1024 * 1024;
export const MAX_CSV_ROWS = 5000;

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';

function refuseFile(error: ChecklistCsvError): ChecklistCsvResult {
  return { rows: [], errors: [error], ignoredHeadings: [] };
}

function listIgnoredHeadings({ header, columnIndexes }: CsvTable): string[] {
  const usedIndexes = Object.values(columnIndexes);
  return header.cells.filter((heading, index) => heading !== '' && !usedIndexes.includes(index));
}

/**
 * Reads the valid rows of a checklist and reports each other row once. A file that cannot be read
 * at all gives no rows and one error. Costs are rounded to the decimals of `currency`.
 */
export function parseChecklistCsv(bytes: Uint8Array, currency: string): ChecklistCsvResult {
  if (bytes.length > MAX_CSV_BYTES) {
    return refuseFile({ rowNumber: 1, reason: 'fileTooLarge', limit: MAX_CSV_BYTES });
  }
  const table = readTable(decodeText(bytes), MAX_CSV_ROWS);
  if (!table) {
    return refuseFile({ rowNumber: 1, reason: 'missingHeader' });
  }
  const firstExcessRecord = table.records[MAX_CSV_ROWS];
  if (firstExcessRecord) {
    return refuseFile({
      rowNumber: firstExcessRecord.rowNumber,
      reason: 'tooManyRows',
      limit: MAX_CSV_ROWS,
    });
  }

  const getDecimalMark = memoize((field: HeaderField) => inferDecimalMark(table, field));
  const result: ChecklistCsvResult = {
    rows: [],
    errors: [],
    ignoredHeadings: listIgnoredHeadings(table),
  };
  for (const record of table.records) {
    const outcome = readRow(record, { table, currency, getDecimalMark });
    if ('reason' in outcome) {
      result.errors.push(outcome);
    } else {
      result.rows.push(outcome);
    }
  }
  return result;
}

/** Returns text that `parseChecklistCsv` reads back unchanged once it is encoded as UTF-8. */
export function serializeChecklistCsv(
  rows: readonly ChecklistCsvValues[],
  currency: string,
): string {
  const decimalCount = getCurrencyDecimals(currency);
  const records = rows.map(row => {
    const estCost = fromMilliunits(roundToCurrency(row.estCost, currency)).toFixed(decimalCount);
    return CSV_COLUMNS.map(column => (column === 'estCost' ? estCost : row[column]));
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse([[...CSV_COLUMNS], ...records], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
