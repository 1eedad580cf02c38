import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemPickerSheet } from '@/features/checklist';
import { updateRow } from '@/shared/domain/changes';
import type { FileDoc, UpdateFields } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome, useCommit, useRowsBy } from '@/shared/sync';
import { EditableRow, OptionRow, SwitchRow } from '@/shared/ui';

import { buildExpenseLink } from '../application/buildExpenseLink';

interface FileLinkRowsProps {
  file: FileDoc;
  projectId: string;
  isReadOnly: boolean;
}

/** The item and expense that a file belongs to, and whether contractors see it. */
export function FileLinkRows({ file, projectId, isReadOnly }: FileLinkRowsProps): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const format = useFormatters();
  const commit = useCommit();
  const capabilities = useActiveHome()?.capabilities;
  const items = useRowsBy('item', 'projectId', projectId);
  const expenses = useRowsBy('expense', 'projectId', projectId);
  const linkedItem = items.find(item => item.id === file.itemId);
  const linkedExpense = expenses.find(expense => expense.receiptFileId === file.id);

  const updateFile = (fields: UpdateFields<'fileDoc'>): Promise<boolean> =>
    commit([updateRow('fileDoc', file.id, fields)]);
  const expenseOptions = [...expenses]
    .sort((a, b) => b.date.localeCompare(a.date))
    .map(expense => ({
      value: expense.id,
      label: expense.description || format.money(expense.amount),
      description: `${format.date(expense.date)} · ${format.money(expense.amount)}`,
    }));

  return (
    <>
      <EditableRow
        label={t('details.item')}
        valueText={linkedItem?.name}
        isReadOnly={isReadOnly}
        renderSheet={close => (
          <ItemPickerSheet
            title={t('details.linkItem')}
            items={[...items].sort((a, b) => a.name.localeCompare(b.name))}
            selectedIds={linkedItem ? [linkedItem.id] : []}
            onSelect={item => updateFile({ itemId: item.id === file.itemId ? null : item.id })}
            onClose={close}
          />
        )}
      />
      {expenses.length > 0 && (file.kind === 'receipt' || linkedExpense) && (
        <OptionRow<string | null>
          label={t('details.expense')}
          options={[{ value: null, label: t('common:none') }, ...expenseOptions]}
          value={linkedExpense?.id ?? null}
          isReadOnly={isReadOnly || !capabilities?.canUseBudget}
          onChange={expenseId => commit(buildExpenseLink(file.id, expenseId, expenses))}
        />
      )}
      {(capabilities?.canCollaborate || file.isSharedWithContractors) && (
        <SwitchRow
          label={t('details.share')}
          description={t('details.shareDescription')}
          value={file.isSharedWithContractors}
          isDisabled={isReadOnly}
          onChange={isSharedWithContractors => updateFile({ isSharedWithContractors })}
        />
      )}
    </>
  );
}
