import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@/shared/domain/decimal';
import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useCommit, useHomeReader } from '@/shared/sync';
import { Banner, Button, CardList, ChoiceRow, Sheet, useDisclosure } from '@/shared/ui';

import { buildItemSettlements } from '../../application/buildPriceChanges';

interface MarkPaidOfferProps {
  /** Priced items that have no expense. */
  items: readonly Item[];
}

function MarkPaidSheet({
  items,
  onClose,
}: MarkPaidOfferProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const reader = useHomeReader();
  const today = useToday();
  const commit = useCommit();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selectedItems = items.filter(({ id }) => !excludedIds.includes(id));
  const amount = format.money(sumBy(selectedItems, item => item.actualCost ?? 0));

  const toggleItem = (id: string): void =>
    setExcludedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
  const markPaid = async (): Promise<void> => {
    onClose();
    await commit(buildItemSettlements(reader, selectedItems, today), {
      undoMessage: t('markPaid.done', { count: selectedItems.length }),
    });
  };

  return (
    <Sheet
      title={t('markPaid.title')}
      message={t('markPaid.message')}
      onClose={onClose}
      footer={
        <Button
          label={t('markPaid.apply', { amount })}
          isDisabled={selectedItems.length === 0}
          onPress={markPaid}
        />
      }
    >
      <CardList>
        {items.map(({ id, name, actualCost }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            label={name}
            description={format.money(actualCost ?? 0)}
            isSelected={!excludedIds.includes(id)}
            onPress={() => toggleItem(id)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}

/** Renders nothing when `items` is empty. */
export function MarkPaidOffer({ items }: MarkPaidOfferProps): ReactNode {
  const { t } = useTranslation('budget');
  const sheet = useDisclosure();
  if (items.length === 0) return null;
  return (
    <>
      <Banner
        tone="info"
        icon={ReceiptText}
        title={t('markPaid.offerTitle', { count: items.length })}
        message={t('markPaid.offer')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <MarkPaidSheet items={items} onClose={sheet.close} />}
    </>
  );
}
