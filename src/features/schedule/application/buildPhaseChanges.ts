import { deleteRow, updateRow, type Change } from '@/shared/domain/changes';
import type { Item, Phase, Project } from '@/shared/domain/entities';

/** Starting or finishing a phase also makes a project in planning active. */
export function buildPhaseStatusChanges(
  project: Pick<Project, 'id' | 'status'>,
  phaseId: string,
  status: Phase['status'],
): Change[] {
  const shouldActivate = status !== 'pending' && project.status === 'planning';
  return [
    updateRow('phase', phaseId, { status }),
    ...(shouldActivate ? [updateRow('project', project.id, { status: 'active' })] : []),
  ];
}

export type ItemDestination =
  | { readonly kind: 'phase'; readonly phaseId: string }
  | { readonly kind: 'unassigned' | 'deleted' };

/** Returns what happens to the `items` of a phase that is being deleted. */
export function buildItemRelocation(
  items: readonly Pick<Item, 'id'>[],
  destination: ItemDestination,
): Change[] {
  const phaseId = destination.kind === 'phase' ? destination.phaseId : null;
  return items.map(({ id }) =>
    destination.kind === 'deleted' ? deleteRow('item', id) : updateRow('item', id, { phaseId }),
  );
}

/** Makes a phase's whole lag the user's own, so the forecast no longer offers to remove it. */
export function buildDeliveryLagReset(phaseId: string): Change {
  return updateRow('phase', phaseId, { deliveryLagDays: 0 });
}
