import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/features/professionals';
import { canBeRecalled, RecallCoverageNote, useCanReceiveRecalls } from '@/features/recalls';
import { CardList, ListRow, Section } from '@/shared/ui';

import type { EntrySections } from '../../domain/entries';
import { EntryRow } from './EntryRow';
import { PaintGrid } from './PaintGrid';
import { ProductRow } from './ProductRow';
import { PurchaseRow } from './PurchaseRow';

const MAX_PRODUCT_COUNT = 12;
const MAX_PURCHASE_COUNT = 5;

interface RoomSectionsProps {
  roomId: string | null;
  sections: EntrySections;
}

export function RoomSections({ roomId, sections }: RoomSectionsProps): ReactNode {
  const { t } = useTranslation(['records', 'recalls']);
  const navigation = useNavigation();
  const { paints, products, professionals, purchases } = sections;
  const hasRecallStatus = useCanReceiveRecalls() && products.some(canBeRecalled);
  const recallsAction = {
    label: t('recalls:title'),
    onPress: () => navigation.navigate('Recalls'),
  };
  const purchasesAction = {
    label: t('list.allPurchases', { count: purchases.length }),
    accessibilityLabel: t('list.allPurchasesLabel', { count: purchases.length }),
    onPress: () => navigation.navigate('RoomPurchases', { roomId }),
  };

  return (
    <>
      {paints.length > 0 && (
        <Section title={t('section.paints')}>
          <PaintGrid entries={paints} />
        </Section>
      )}
      {products.length > 0 && (
        <Section title={t('section.products')} action={recallsAction}>
          <CardList>
            {products.slice(0, MAX_PRODUCT_COUNT).map(entry => (
              <ProductRow key={entry.id} entry={entry} />
            ))}
            {products.length > MAX_PRODUCT_COUNT && (
              <ListRow
                title={t('list.allProducts', { count: products.length })}
                onPress={() => navigation.navigate('RoomProducts', { roomId })}
              />
            )}
          </CardList>
          {hasRecallStatus && <RecallCoverageNote />}
        </Section>
      )}
      {professionals.length > 0 && (
        <Section title={t('section.professionals')}>
          <CardList>
            {professionals.map(entry => (
              <EntryRow
                key={entry.id}
                entry={entry}
                trailingControl={
                  entry.phone ? <CallButton name={entry.name} phone={entry.phone} /> : undefined
                }
              />
            ))}
          </CardList>
        </Section>
      )}
      {purchases.length > 0 && (
        <Section
          title={t('section.purchases')}
          action={purchases.length > MAX_PURCHASE_COUNT ? purchasesAction : undefined}
        >
          <CardList>
            {purchases.slice(0, MAX_PURCHASE_COUNT).map(entry => (
              <PurchaseRow key={entry.id} entry={entry} />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}
