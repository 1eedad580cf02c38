import type { EntityName, Row } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { EMPTY_READER } from '../local/localHome';
import type { RowSyncState } from '../local/records';
import { useLocalHome } from './useLocalData';

function useReaderValue<Value>(select: (reader: HomeReader) => Value): Value {
  return useLocalHome(home => select(home?.reader ?? EMPTY_READER));
}

/** Re-renders, with a new reader object, after any row changes. Prefer the narrower hooks in rows. */
export function useHomeReader(): HomeReader {
  return useReaderValue(reader => reader);
}

export function useRow<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
): Row<Entity> | undefined {
  return useReaderValue(reader => (id ? reader.getRow(entity, id) : undefined));
}

export function useRows<Entity extends EntityName>(entity: Entity): readonly Row<Entity>[] {
  return useReaderValue(reader => reader.listRows(entity));
}

export function useRowsBy<Entity extends EntityName, Field extends keyof Row<Entity> & string>(
  entity: Entity,
  field: Field,
  value: Row<Entity>[Field],
): readonly Row<Entity>[] {
  return useReaderValue(reader => reader.listRowsBy(entity, field, value));
}

/** Counts the `ids` that no row has, not even a deleted one. */
export function useUnusedIdCount(ids: readonly string[]): number {
  return useLocalHome(home => ids.filter(id => !home?.findStoredRow(id)).length);
}

export function useRowSyncState(id: string): RowSyncState {
  return useLocalHome(home => home?.getRowSyncState(id) ?? 'synced');
}
