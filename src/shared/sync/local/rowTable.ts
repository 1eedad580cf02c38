import type { UntypedRow } from './records';

const NO_ROWS: readonly UntypedRow[] = [];

/** Rows by id, with a list that keeps its identity until a member changes. */
class RowSet {
  private readonly rowsById = new Map<string, UntypedRow>();
  private cachedList: readonly UntypedRow[] | null = NO_ROWS;

  getRow(id: string): UntypedRow | undefined {
    return this.rowsById.get(id);
  }

  listRows(): readonly UntypedRow[] {
    this.cachedList ??= Array.from(this.rowsById.values());
    return this.cachedList;
  }

  putRow(row: UntypedRow): void {
    this.rowsById.set(row.id, row);
    this.cachedList = null;
  }

  removeRow(id: string): void {
    this.rowsById.delete(id);
    this.cachedList = null;
  }
}

type FieldIndex = Map<unknown, RowSet>;

function addToIndex(index: FieldIndex, value: unknown, row: UntypedRow): void {
  let rows = index.get(value);
  if (!rows) {
    rows = new RowSet();
    index.set(value, rows);
  }
  rows.putRow(row);
}

/** The rows of one entity. A field is indexed on its first query and kept current afterwards. */
export class RowTable {
  private readonly rows = new RowSet();
  private readonly indexesByField = new Map<string, FieldIndex>();

  getRow(id: string): UntypedRow | undefined {
    return this.rows.getRow(id);
  }

  listRows(): readonly UntypedRow[] {
    return this.rows.listRows();
  }

  listRowsBy(field: string, value: unknown): readonly UntypedRow[] {
    const index = this.indexesByField.get(field) ?? this.buildIndex(field);
    return index.get(value)?.listRows() ?? NO_ROWS;
  }

  /** Inserts, replaces or (when `row` is undefined) removes the row with this `id`. */
  setRow(id: string, row: UntypedRow | undefined): void {
    const previousRow = this.rows.getRow(id);
    if (previousRow === row) {
      return;
    }
    if (row) {
      this.rows.putRow(row);
    } else {
      this.rows.removeRow(id);
    }
    this.indexesByField.forEach((index, field) => {
      if (previousRow && (!row || previousRow[field] !== row[field])) {
        index.get(previousRow[field])?.removeRow(id);
      }
      if (row) {
        addToIndex(index, row[field], row);
      }
    });
  }

  private buildIndex(field: string): FieldIndex {
    const index: FieldIndex = new Map();
    this.rows.listRows().forEach(row => addToIndex(index, row[field], row));
    this.indexesByField.set(field, index);
    return index;
  }
}
