import { findTemplateItem, getProjectTemplate, listTemplateItems } from '@/features/templates';
import { sumBy } from '@/shared/domain/decimal';
import type { Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { toMilliunits, type Milliunits } from '@/shared/domain/money';

import { readItemBalance, readLaborBalance } from './balances';
import { computeProjectCosts } from './projectCosts';

const WHOLE_UNIT = toMilliunits(1);

interface SpreadTarget {
  entity: 'item' | 'laborEntry';
  /** Null for a labor entry that does not exist yet. */
  id: string | null;
  /** The target's typical percentage of the budget. */
  sharePct: number;
}

export interface SpreadShare extends SpreadTarget {
  amount: Milliunits;
}

/** Copies of one template item, such as one for each room, divide its share evenly. */
function listItemTargets(reader: HomeReader, project: Project): SpreadTarget[] {
  const items = reader.listRowsBy('item', 'projectId', project.id);
  const copyCounts = new Map<string | null, number>();
  for (const { templateItemId } of items) {
    copyCounts.set(templateItemId, (copyCounts.get(templateItemId) ?? 0) + 1);
  }
  return items.flatMap(item => {
    const templateItem = findTemplateItem(item.templateItemId);
    const isUnpriced = item.estCost === 0 && item.actualCost === null;
    if (!templateItem || !isUnpriced || readItemBalance(reader, item).paid !== 0) return [];
    const sharePct = templateItem.costPct / (copyCounts.get(item.templateItemId) ?? 1);
    return { entity: 'item', id: item.id, sharePct };
  });
}

function listLaborTargets(reader: HomeReader, project: Project): SpreadTarget[] {
  const { laborCostPct } = getProjectTemplate(project.templateKey);
  const entries = reader.listRowsBy('laborEntry', 'projectId', project.id);
  if (entries.length === 0) return [{ entity: 'laborEntry', id: null, sharePct: laborCostPct }];
  return entries
    .filter(entry => entry.estimate === 0 && readLaborBalance(reader, entry).paid === 0)
    .map(({ id }) => ({ entity: 'laborEntry', id, sharePct: laborCostPct / entries.length }));
}

/** A template's shares add up to a little under 100, because fees are not items. */
function sumTemplatePct({ templateKey }: Project): number {
  const template = getProjectTemplate(templateKey);
  return template.laborCostPct + sumBy(listTemplateItems(template), item => item.costPct);
}

/**
 * Gives each unpriced item and labor entry its template share of the budget, in whole units of the
 * currency. The shares shrink when less than their sum is left, so the forecast stays in the total.
 */
export function computeSpread(reader: HomeReader, project: Project): SpreadShare[] {
  const targets = [...listItemTargets(reader, project), ...listLaborTargets(reader, project)];
  const totalPct = sumBy(targets, target => target.sharePct);
  const typicalAmount = (project.budgetTotal * totalPct) / sumTemplatePct(project);
  const unassigned = project.budgetTotal - computeProjectCosts(reader, project.id).forecast;
  const pool = Math.min(unassigned, Math.ceil(typicalAmount / WHOLE_UNIT) * WHOLE_UNIT);
  if (pool <= 0) return [];

  // Rounding the running total, and giving the last target the rest, makes the shares add up.
  let cumulativePct = 0;
  let assigned = 0;
  const shares = targets.map((target, index) => {
    cumulativePct += target.sharePct;
    const unitCount = Math.floor((pool * cumulativePct) / totalPct / WHOLE_UNIT);
    const amount = (index === targets.length - 1 ? pool : unitCount * WHOLE_UNIT) - assigned;
    assigned += amount;
    return { ...target, amount };
  });
  return shares.filter(share => share.amount > 0);
}
