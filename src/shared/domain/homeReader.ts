import type { EntityName, Row } from './entities';

/**
 * Reads one home's rows, without deleted rows and the rows of deleted projects. Each method
 * returns the same array or row object until its content changes. Lists have no defined order.
 */
export interface HomeReader {
  getRow<Entity extends EntityName>(entity: Entity, id: string): Row<Entity> | undefined;
  listRows<Entity extends EntityName>(entity: Entity): readonly Row<Entity>[];
  /** Compares with `===`, so `field` must hold a scalar. */
  listRowsBy<Entity extends EntityName, Field extends keyof Row<Entity> & string>(
    entity: Entity,
    field: Field,
    value: Row<Entity>[Field],
  ): readonly Row<Entity>[];
}
