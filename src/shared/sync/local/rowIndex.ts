import type { EntityName, Row } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { memoize } from '@/shared/domain/memoize';

import type { EntityRow, UntypedRow } from './records';
import { RowTable } from './rowTable';

/** Holds every row of a home, and serves the visible ones through `HomeReader`. */
export class RowIndex implements HomeReader {
  private readonly rowsById = new Map<string, EntityRow>();
  private readonly deletedProjectIds = new Set<unknown>();
  private readonly getTable = memoize<EntityName, RowTable>(() => new RowTable());

  getRow = <Entity extends EntityName>(entity: Entity, id: string): Row<Entity> | undefined =>
    this.getTable(entity).getRow(id) as Row<Entity> | undefined;

  listRows = <Entity extends EntityName>(entity: Entity): readonly Row<Entity>[] =>
    this.getTable(entity).listRows() as readonly unknown[] as readonly Row<Entity>[];

  listRowsBy = <Entity extends EntityName>(
    entity: Entity,
    field: string,
    value: unknown,
  ): readonly Row<Entity>[] =>
    this.getTable(entity).listRowsBy(field, value) as readonly unknown[] as readonly Row<Entity>[];

  /** Unlike `getRow`, this also finds a deleted or hidden row. */
  findStoredRow(id: string): EntityRow | undefined {
    return this.rowsById.get(id);
  }

  /** Inserts, replaces or (when `entityRow` is undefined) removes the row with this `id`. */
  setRow(id: string, entityRow: EntityRow | undefined): void {
    const entity = (entityRow ?? this.rowsById.get(id))?.entity;
    if (entity === undefined) {
      return;
    }
    if (entityRow) {
      this.rowsById.set(id, entityRow);
    } else {
      this.rowsById.delete(id);
    }
    this.updateVisibility(entity, id, entityRow?.row);
    if (entity === 'project') {
      this.setProjectDeleted(id, Boolean(entityRow?.row.deletedAt));
    }
  }

  private updateVisibility(entity: EntityName, id: string, row: UntypedRow | undefined): void {
    // A Records entry outlives the project that it came from.
    const isHidden =
      row?.deletedAt || (entity !== 'recordEntry' && this.deletedProjectIds.has(row?.projectId));
    this.getTable(entity).setRow(id, isHidden ? undefined : row);
  }

  private setProjectDeleted(projectId: string, isDeleted: boolean): void {
    if (isDeleted === this.deletedProjectIds.has(projectId)) {
      return;
    }
    if (isDeleted) {
      this.deletedProjectIds.add(projectId);
    } else {
      this.deletedProjectIds.delete(projectId);
    }
    this.rowsById.forEach(({ entity, row }) => {
      if (row.projectId === projectId) {
        this.updateVisibility(entity, row.id, row);
      }
    });
  }
}
