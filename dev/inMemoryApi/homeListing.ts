import type { Capabilities, Home, HomeListing, Plan, Role } from '@/shared/domain/entities';

import type { StoredHome } from './routeTypes';

export function buildCapabilities(role: Role, plan: Plan): Capabilities {
  const isOwner = role === 'owner';
  const isHomeowner = role !== 'contractor';
  const isPaid = plan === 'paid';
  const hasPaidFeatures = isHomeowner && isPaid;
  return {
    canEdit: isOwner || hasPaidFeatures,
    canDeleteHome: isOwner,
    canManageBilling: isOwner,
    canUseBudget: hasPaidFeatures,
    canCollaborate: hasPaidFeatures,
    canBackUpPhotos: hasPaidFeatures,
    canStoreRecords: hasPaidFeatures,
    canReceiveRecalls: hasPaidFeatures,
    canContribute: !isHomeowner && isPaid,
    templateKeys: isPaid
      ? ['kitchen', 'bathroom', 'basement', 'multiroom']
      : ['kitchen', 'bathroom'],
    maxOpenProjects: isPaid ? null : 1,
    readOnlyProjectIds: [],
  };
}

export function buildListing(
  home: StoredHome,
  role: Role,
  capabilities: Capabilities,
): HomeListing {
  const { id, name, units, currency } = home.rowsById.get(home.id)?.row as Home;
  const { accessVersion } = home;
  return { id, name, units, currency, role, accessVersion, capabilities, closesAt: null };
}
