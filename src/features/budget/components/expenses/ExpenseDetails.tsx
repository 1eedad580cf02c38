import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '@/features/files';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useHomeReader, useRow } from '@/shared/sync';
import { CardList, ValueRow } from '@/shared/ui';

import { findLinkedRows, type ExpenseDraft } from '../../domain/expenseDraft';

/** The read-only form of an expense. */
export function ExpenseDetails({ draft }: { draft: ExpenseDraft }): ReactNode {
  const { t } = useTranslation(['budget', 'professionals']);
  const format = useFormatters();
  const { item, entry } = findLinkedRows(useHomeReader(), draft);
  const professional = useRow('professional', draft.professionalId);
  const receipt = useRow('fileDoc', draft.receiptFileId);
  return (
    <CardList>
      <ValueRow label={t('amount')} value={format.money(draft.amount)} />
      <ValueRow label={t('expense.description')} value={draft.description} />
      <ValueRow label={t('expense.kindLabel')} value={t(`expense.kind.${draft.kind}`)} />
      <ValueRow label={t('expense.date')} value={format.longDate(draft.date)} />
      {item && <ValueRow label={t('expense.item')} value={item.name} />}
      {entry && <ValueRow label={t('expense.laborEntry')} value={entry.name} />}
      {professional && <ValueRow label={t('professionals:field')} value={professional.name} />}
      {receipt && <FileRow file={receipt} />}
    </CardList>
  );
}
