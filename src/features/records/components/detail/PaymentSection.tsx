import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuantityFormatter } from '@/features/checklist';
import { CardList, DateRow, MoneyRow, NumberRow, Section, TextRow } from '@/shared/ui';

import type { EntryEditor } from '../../hooks/useEntryEditor';

export function PaymentSection({ entry, isReadOnly, updateEntry }: EntryEditor): ReactNode {
  const { t } = useTranslation('records');
  const formatQuantity = useQuantityFormatter();
  const isProfessional = entry.kind === 'professional';
  const unit = entry.unit ?? '';
  return (
    <Section title={t(isProfessional ? 'detail.work' : 'detail.purchase')}>
      <CardList>
        <MoneyRow
          label={t(isProfessional ? 'field.paid' : 'field.price')}
          value={entry.price}
          isReadOnly={isReadOnly}
          onSave={price => updateEntry({ price })}
        />
        <DateRow
          label={t('field.date')}
          value={entry.date}
          isReadOnly={isReadOnly}
          onChange={date => updateEntry({ date })}
          onClear={() => updateEntry({ date: null })}
        />
        {!isProfessional && (
          <>
            <TextRow
              label={t('field.vendor')}
              value={entry.vendor}
              isReadOnly={isReadOnly}
              inputProps={{ autoCapitalize: 'words' }}
              onSave={vendor => updateEntry({ vendor })}
            />
            <NumberRow
              label={t('field.quantity')}
              value={entry.quantity}
              valueText={entry.quantity ? formatQuantity({ quantity: entry.quantity, unit }) : null}
              suffix={unit}
              isReadOnly={isReadOnly}
              onSave={quantity => updateEntry({ quantity })}
            />
          </>
        )}
      </CardList>
    </Section>
  );
}
