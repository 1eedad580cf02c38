import type { CsvColumn } from './csvTypes';
import { toKeyword } from './keywords';

/** `unitCost` and `leadTimeWeeks` are converted when a row has no `estCost` or `leadTimeDays`. */
export type HeaderField = CsvColumn | 'unitCost' | 'leadTimeWeeks';

export type ColumnIndexes = Partial<Record<HeaderField, number>>;

// When several headings match one field, the one listed first is read.
const HEADINGS: Record<HeaderField, string[]> = {
  name: [
    'name',
    'itemname',
    'productname',
    'item',
    'product',
    'material',
    'itemdescription',
    'description',
    'items',
    'materials',
  ],
  category: ['category', 'type'],
  quantity: ['quantity', 'qty', 'count'],
  unit: ['unit', 'units', 'uom', 'unitofmeasure'],
  phase: ['phase', 'phasename', 'stage'],
  room: ['room', 'roomname', 'location'],
  leadTimeDays: ['leadtimedays', 'leadtimeindays', 'leaddays', 'leadtime'],
  leadTimeWeeks: ['leadtimeweeks', 'leadtimeinweeks', 'leadtimewks', 'leadweeks'],
  estCost: [
    'estcost',
    'estimatedcost',
    'costestimate',
    'estimate',
    'estimatedprice',
    'totalcost',
    'totalprice',
    'linetotal',
    'total',
    'cost',
    'price',
    'budget',
  ],
  unitCost: ['unitcost', 'unitprice', 'costperunit', 'priceperunit', 'costeach', 'priceeach'],
  status: ['status', 'orderstatus'],
};

const FIELDS = Object.keys(HEADINGS) as HeaderField[];

// A note such as "(optional)" or a currency such as "(USD)" does not change what a column holds.
const HEADING_NOTE_PATTERN = /[([](?:optional|required|[A-Z]{3})[)\]]| [A-Z]{3}$/;

function findColumnIndex(field: HeaderField, cells: readonly string[]): number | undefined {
  const keywords = cells.map(toKeyword);
  const keywordsWithoutNotes = cells.map(cell => toKeyword(cell.replace(HEADING_NOTE_PATTERN, '')));
  return HEADINGS[field]
    .flatMap(heading => [keywords.indexOf(heading), keywordsWithoutNotes.indexOf(heading)])
    .find(index => index >= 0);
}

/** Returns the index of each field that `cells` names. A row without `name` is no header and gives none. */
export function matchHeader(cells: readonly string[]): ColumnIndexes {
  const columnIndexes: ColumnIndexes = {};
  if (findColumnIndex('name', cells) === undefined) {
    return columnIndexes;
  }
  for (const field of FIELDS) {
    const index = findColumnIndex(field, cells);
    if (index !== undefined) {
      columnIndexes[field] = index;
    }
  }
  return columnIndexes;
}
