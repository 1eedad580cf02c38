import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canBeRecalled, useRecallState } from '@/features/recalls';
import type { RecordEntry } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Badge } from '@/shared/ui';

import { joinFacts } from '../../domain/joinFacts';
import { useReceiptLabel } from '../../hooks/useEntryDescription';
import { WarrantyBadge } from '../WarrantyBadge';
import { EntryRow } from './EntryRow';

/** An appliance or warranty. An open recall takes the place of the warranty badge. */
export function ProductRow({ entry }: { entry: RecordEntry }): ReactNode {
  const { t } = useTranslation('recalls');
  const format = useFormatters();
  const recallState = useRecallState(entry);
  const receiptLabel = useReceiptLabel(entry);
  const recallLabel = t(`state.${recallState}.title`);
  const model = [entry.brand, entry.modelNumber].filter(Boolean).join(' ');

  if (recallState === 'possible' || recallState === 'confirmed') {
    const badge = <Badge tone="destructive" label={recallLabel} />;
    return <EntryRow entry={entry} tone="destructive" subtitle={model} trailing={badge} />;
  }
  const purchaseFacts = joinFacts([
    entry.price !== null && format.money(entry.price),
    receiptLabel ?? entry.vendor,
  ]);
  const hasRecallStatus = canBeRecalled(entry) && recallState !== 'locked';
  return (
    <EntryRow
      entry={entry}
      subtitle={hasRecallStatus ? recallLabel : model || purchaseFacts}
      trailing={entry.warrantyUntil && <WarrantyBadge warrantyUntil={entry.warrantyUntil} />}
    />
  );
}
