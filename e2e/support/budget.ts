import { createRow, type Change } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';
import { toMilliunits } from '@/shared/domain/money';

export function buildExpenseCreation(projectId: string, amount: number): Change {
  return createRow('expense', createId(), {
    projectId,
    kind: 'other',
    description: 'Structural repair',
    amount: toMilliunits(amount),
    date: '2027-01-04',
  });
}

export function buildSecondProject(projectId: string): Change {
  const fields = { name: 'Guest bathroom', startDate: '2027-06-01' };
  return createRow('project', projectId, { ...fields, templateKey: 'bathroom' });
}
