import { createRow } from '@/shared/domain/changes';
import type { CreateFields } from '@/shared/domain/entities';

import { createUser, type TestUser } from './users';

export const TODAY = '2027-01-11';

const PHASES = [
  { name: 'Rough-in', durationDays: 10, status: 'in_progress' },
  { name: 'Flooring', durationDays: 12, status: 'pending' },
  { name: 'Cabinets', durationDays: 6, status: 'pending' },
] as const;

/**
 * Creates a user whose project runs Rough-in from Jan 10, Flooring from Jan 20 and Cabinets from
 * Feb 1 to 6. Its one item, "Shaker cabinets", belongs to Cabinets and has the key `item`.
 */
export async function createUserWithProject(
  itemFields: Partial<CreateFields<'item'>>,
): Promise<TestUser> {
  const user = await createUser();
  const projectId = user.getId('project');
  await user.home.commit([
    createRow('project', projectId, {
      name: 'Kitchen remodel',
      templateKey: 'kitchen',
      startDate: '2027-01-10',
      status: 'active',
    }),
    ...PHASES.map((phase, order) =>
      createRow('phase', user.getId(phase.name), { ...phase, projectId, order }),
    ),
    createRow('item', user.getId('item'), {
      projectId,
      phaseId: user.getId('Cabinets'),
      name: 'Shaker cabinets',
      category: 'cabinetry',
      quantity: 14,
      unit: 'each',
      ...itemFields,
    }),
  ]);
  return user;
}
