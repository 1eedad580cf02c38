import rowDefaults from '@/shared/api/generated/rowDefaults.json';
import type { EntityName } from '@/shared/domain/entities';

import type { FieldValues } from './records';

interface Creation {
  userId: string;
  /** An ISO 8601 instant. */
  createdAt: string;
}

function predictServerFields(entity: EntityName, { userId, createdAt }: Creation): FieldValues {
  switch (entity) {
    case 'project':
      return { createdAt };
    case 'fileDoc':
      return { uploaderId: userId };
    case 'dateProposal':
      return { proposerId: userId };
    default:
      return {};
  }
}

/** The values that the server gives the fields that a create omits. */
export function buildDefaultFields(entity: EntityName, creation: Creation): FieldValues {
  return { ...rowDefaults[entity], ...predictServerFields(entity, creation) };
}
