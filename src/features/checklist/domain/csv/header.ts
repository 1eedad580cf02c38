import type { CsvColumn } from './csvTypes';
import { toKeyword } from './keywords';

/** `unitCost` and `leadTimeWeeks` are converted when a row has no `estCost` or `leadTimeDays`. */
export type HeaderField = CsvColumn | 'unitCost' | 'leadTimeWeeks';

export type ColumnIndexes = Partial<Record<HeaderField, number>>;

// When several headings match one field, the one listed first is read. A heading that is listed
// twice goes to the first field that has no better one.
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
  quantity: ['quantity', 'qty', 'count', 'units'],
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

/** Returns the keywords that a heading may stand for. `Item #` is no `Item`. */
function listKeywords(cell: string): string[] {
  const heading = cell.replace('#', 'number');
  return [toKeyword(heading), toKeyword(heading.replace(HEADING_NOTE_PATTERN, ''))];
}

/** Returns the index of each field that `cells` names. A row without `name` is no header and gives none. */
export function matchHeader(cells: readonly string[]): ColumnIndexes {
  const unmatchedKeywords = cells.map(listKeywords);
  const columnIndexes: ColumnIndexes = {};
  for (const field of FIELDS) {
    const index = HEADINGS[field]
      .map(heading => unmatchedKeywords.findIndex(keywords => keywords.includes(heading)))
      .find(candidate => candidate >= 0);
    if (index !== undefined) {
      columnIndexes[field] = index;
      unmatchedKeywords[index] = [];
    } else if (field === 'name') {
      return {};
    }
  }
  return columnIndexes;
}
