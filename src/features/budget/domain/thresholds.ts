import type { BudgetAlertKind, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { deriveId } from '@/shared/domain/ids';
import { getCurrencyDecimals, toMilliunits, type Milliunits } from '@/shared/domain/money';

import { sumExpenses } from './balances';

export const MAX_CONTINGENCY_PCT = 30;

export type BudgetLimits = Pick<Project, 'budgetTotal' | 'contingencyPct'>;

export interface Threshold {
  kind: BudgetAlertKind;
  amount: Milliunits;
}

export interface Overspend extends Threshold {
  /** The same on every device, for as long as the threshold's amount stays the same. */
  alertId: string;
  project: Project;
  spent: Milliunits;
}

/** Rounds down to the currency's smallest unit, so that rounding never raises a threshold. */
export function computeContingency(limits: BudgetLimits, currency: string): Milliunits {
  const step = toMilliunits(10 ** -getCurrencyDecimals(currency));
  return Math.floor((limits.budgetTotal * limits.contingencyPct) / (100 * step)) * step;
}

/** The thresholds that `amount` is strictly greater than, lowest first. None without a budget. */
export function listExceededThresholds(
  limits: BudgetLimits,
  currency: string,
  amount: Milliunits,
): Threshold[] {
  if (limits.budgetTotal === 0) return [];
  const contingency = computeContingency(limits, currency);
  const thresholds: Threshold[] = [{ kind: 'total', amount: limits.budgetTotal }];
  if (contingency > 0) {
    thresholds.push({ kind: 'contingency', amount: limits.budgetTotal + contingency });
  }
  return thresholds.filter(threshold => amount > threshold.amount);
}

export function listOverspends(
  reader: HomeReader,
  project: Project,
  currency: string,
): Overspend[] {
  if (project.budgetTotal === 0) return [];
  const spent = sumExpenses(reader.listRowsBy('expense', 'projectId', project.id));
  return listExceededThresholds(project, currency, spent).map(threshold => ({
    ...threshold,
    alertId: deriveId('budgetAlert', project.id, threshold.amount),
    project,
    spent,
  }));
}
