import type { EntityName } from '@/shared/domain/entities';

/** Field name to value. The engine treats every entity alike, so it does not type the values. */
export type FieldValues = Record<string, unknown>;

/** Field name to the time of its last write, in milliseconds since the Unix epoch. */
export type FieldTimestamps = Record<string, number>;

export interface UntypedRow extends FieldValues {
  id: string;
  revision: number;
  timestamps: FieldTimestamps;
}

export interface EntityRow {
  entity: EntityName;
  row: UntypedRow;
}

/** A change as it is stored and sent. */
export interface StampedChange {
  entity: EntityName;
  operation: 'create' | 'update';
  id: string;
  fields: FieldValues;
  timestamps: FieldTimestamps;
}

export interface Refusal {
  status: number;
  code: string;
}

/** One user action that the server has not acknowledged. */
export interface OutboxEntry {
  id: string;
  homeId: string;
  /** Orders the entries of one home. */
  sequence: number;
  /** Milliseconds since the Unix epoch. */
  committedAt: number;
  changes: StampedChange[];
  refusal?: Refusal;
}

export type RowSyncState = 'synced' | 'pending' | 'failed' | 'deviceOnly';

/** Called by a store after the rows with these ids changed in memory. */
export type RowChangeListener = (rowIds: readonly string[]) => void;
