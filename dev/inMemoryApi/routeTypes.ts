import type { EntityName, EntityRows, Plan, Role } from '@/shared/domain/entities';
import type { EntityRow } from '@/shared/sync/local/records';

export interface ApiRequest {
  method: string;
  path: string;
  query: Record<string, string | number>;
  body: unknown;
  token: string | undefined;
}

/** Returns the response body, or undefined for a 204. Throws `HttpError` for any other status. */
export type RouteHandler = (request: ApiRequest) => unknown;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly mutationId: string | null = null,
  ) {
    super(`status ${status}, code ${code}`);
  }
}

export interface StoredUser {
  id: string;
  email: string;
  displayName: string;
  plan: Plan;
}

export interface StoredHome {
  id: string;
  revision: number;
  accessVersion: number;
  ownerId: string;
  rolesByUserId: Map<string, Role>;
  rowsById: Map<string, EntityRow>;
  appliedMutationIds: Set<string>;
}

export function groupRows(rows: Iterable<EntityRow>): EntityRows {
  const rowsByEntity: Partial<Record<EntityName, unknown[]>> = {};
  for (const { entity, row } of rows) {
    (rowsByEntity[entity] ??= []).push(row);
  }
  return rowsByEntity as EntityRows;
}
