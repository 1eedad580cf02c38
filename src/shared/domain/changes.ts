import type { CreateFields, EntityName, UpdateFields, Row } from './entities';

export interface CreateChange<Entity extends EntityName = EntityName> {
  operation: 'create';
  entity: Entity;
  id: string;
  fields: CreateFields<Entity>;
}

export interface UpdateChange<Entity extends EntityName = EntityName> {
  operation: 'update';
  entity: Entity;
  id: string;
  fields: UpdateFields<Entity>;
}

/** Sent as an update of `deletedAt`, which takes its value from the clock on commit. */
export interface DeleteChange<Entity extends EntityName = EntityName> {
  operation: 'delete';
  entity: Entity;
  id: string;
}

/** One edit to one row. A user action is a list of changes that is committed together. */
export type Change<Entity extends EntityName = EntityName> = {
  [Name in Entity]: CreateChange<Name> | UpdateChange<Name> | DeleteChange<Name>;
}[Entity];

/** Omitted `fields` take their defaults. Creating an `id` that exists, even deleted, is a no-op. */
export function createRow<Entity extends EntityName>(
  entity: Entity,
  id: string,
  fields: CreateFields<Entity>,
): Change<Entity> {
  return { operation: 'create', entity, id, fields };
}

/** A field that is `undefined` is left unchanged; `null` clears it. */
export function updateRow<Entity extends EntityName>(
  entity: Entity,
  id: string,
  fields: UpdateFields<Entity>,
): Change<Entity> {
  return { operation: 'update', entity, id, fields };
}

export function deleteRow<Entity extends EntityName>(entity: Entity, id: string): Change<Entity> {
  return { operation: 'delete', entity, id };
}

/** Reverts a deletion. It has no effect on a row that is not deleted. */
export function restoreRow(entity: EntityName, id: string): Change {
  return updateRow(entity, id, { deletedAt: null });
}

/** Updates only the `fields` that differ from `row`, so that another device's edits to the rest stay. */
export function updateChangedFields<Entity extends EntityName>(
  entity: Entity,
  row: Row<Entity>,
  fields: UpdateFields<Entity>,
): Change<Entity> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== row[name as keyof Row<Entity>],
  );
  return updateRow(entity, row.id, Object.fromEntries(changedEntries) as UpdateFields<Entity>);
}
