import { createRow, updateRow, type Change } from '@/shared/domain/changes';

import type { Overspend } from '../domain/thresholds';

export function buildAlertCreation({ alertId, project, kind, amount }: Overspend): Change {
  const fields = { projectId: project.id, kind, thresholdAmount: amount };
  return createRow('budgetAlert', alertId, fields);
}

export function buildAlertDismissal(overspend: Overspend): Change[] {
  return [
    buildAlertCreation(overspend),
    updateRow('budgetAlert', overspend.alertId, { isDismissed: true }),
  ];
}
