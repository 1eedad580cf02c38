import type { Item } from '@/shared/domain/entities';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';
import { roundToCurrency, toMilliunits } from '@/shared/domain/money';

import { DEFAULT_UNIT } from '../quantityUnits';
import {
  type ChecklistCsvError,
  type ChecklistCsvRow,
  type ChecklistCsvValues,
  CsvCellError,
  type CsvColumn,
} from './csvTypes';
import { unescapeFormula } from './formulaEscape';
import type { HeaderField } from './header';
import { findCategory, findStatus, findUnit } from './keywords';
import { readCost, readLeadTime, readQuantity } from './numberCells';
import type { DecimalMark } from './numberText';
import type { CsvTable } from './readTable';
import type { CsvRecord } from './splitRecords';

const DEFAULT_QUANTITY = { quantity: 1, unit: '' };
const TOTAL_PATTERN = /^(?:(?:grand|sub|project|estimated)[ -]?)?(?:totals?|sum)(?: cost)?:?$/i;
const GROUP_TOTAL_PATTERN = /\b(?:sub)?total\b/i;

export interface RowContext {
  table: CsvTable;
  currency: string;
  getDecimalMark: (field: HeaderField) => DecimalMark | null;
}

type CellGetter = (field: HeaderField) => string;

function readText(getCell: CellGetter, column: CsvColumn): string {
  const text = unescapeFormula(getCell(column));
  if (text.length > MAX_NAME_LENGTH) {
    throw new CsvCellError(column, 'tooLong', MAX_NAME_LENGTH);
  }
  return text;
}

function readStatus(cell: string): Item['status'] {
  const status = cell ? findStatus(cell) : 'to_order';
  if (!status) {
    throw new CsvCellError('status', 'unknownStatus');
  }
  return status;
}

/** Returns the field that a row's value for `column` comes from. */
function getSourceField(getCell: CellGetter, column: CsvColumn): HeaderField {
  if (column === 'estCost' && !getCell(column)) {
    return 'unitCost';
  }
  return column === 'leadTimeDays' && !getCell(column) ? 'leadTimeWeeks' : column;
}

function readValues(
  getCell: CellGetter,
  { currency, getDecimalMark }: RowContext,
): ChecklistCsvValues {
  const name = readText(getCell, 'name');
  if (!name) {
    throw new CsvCellError('name', 'missingName');
  }

  const { quantity, unit: inlineUnit } = getCell('quantity')
    ? readQuantity(getCell('quantity'), () => getDecimalMark('quantity'))
    : DEFAULT_QUANTITY;
  const unit = readText(getCell, 'unit');
  if (inlineUnit && unit && findUnit(inlineUnit) !== findUnit(unit)) {
    throw new CsvCellError('quantity', 'conflictingUnit');
  }

  const leadTimeField = getSourceField(getCell, 'leadTimeDays');
  const leadTimeUnit = leadTimeField === 'leadTimeWeeks' ? 'weeks' : 'days';
  const costField = getSourceField(getCell, 'estCost');
  const costMultiplier = costField === 'unitCost' ? quantity : 1;
  const cost = readCost(getCell(costField), costMultiplier, currency, () =>
    getDecimalMark(costField),
  );

  return {
    name,
    category: findCategory(getCell('category')) ?? 'other',
    quantity,
    unit: unit || inlineUnit || DEFAULT_UNIT,
    phase: readText(getCell, 'phase') || null,
    room: readText(getCell, 'room') || null,
    leadTimeDays: readLeadTime(getCell(leadTimeField), leadTimeUnit, () =>
      getDecimalMark(leadTimeField),
    ),
    estCost: roundToCurrency(toMilliunits(cost), currency),
    status: readStatus(getCell('status')),
  };
}

function isTotalRow(cells: readonly string[], getCell: CellGetter): boolean {
  const label = getCell('name') || (cells.find(Boolean) ?? '');
  // "Kitchen subtotal" has no quantity, unlike a product such as "Total Wall stucco".
  const hasTotalLabel =
    TOTAL_PATTERN.test(label) || (GROUP_TOTAL_PATTERN.test(label) && !getCell('quantity'));
  return hasTotalLabel && !getCell('status') && !getCell('unit');
}

export function readRow(
  record: CsvRecord,
  context: RowContext,
): ChecklistCsvRow | ChecklistCsvError {
  const { rowNumber, cells } = record;
  const { columnIndexes, header } = context.table;
  const getCell: CellGetter = field => {
    const index = columnIndexes[field];
    return index === undefined ? '' : (cells[index] ?? '');
  };
  const name = getCell('name');

  if (record.hasUnbalancedQuote) {
    return { rowNumber, reason: 'unbalancedQuote' };
  }
  // An unquoted delimiter, as in $1,299.50, has shifted the cells after it into other columns.
  if (cells.slice(header.cells.length).some(Boolean)) {
    return { rowNumber, name, reason: 'extraCells' };
  }
  if (isTotalRow(cells, getCell)) {
    return { rowNumber, name, reason: 'totalRow' };
  }
  try {
    return { rowNumber, ...readValues(getCell, context) };
  } catch (error) {
    if (!(error instanceof CsvCellError)) {
      throw error;
    }
    const { column, reason, limit } = error;
    return {
      rowNumber,
      name,
      reason,
      column,
      value: getCell(getSourceField(getCell, column)),
      limit,
    };
  }
}
