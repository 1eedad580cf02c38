import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useHomeReader } from '@/shared/sync';
import { GroupedList, MissingRowScreen, Screen, StackHeader } from '@/shared/ui';

import { PurchaseRow } from '../components/list/PurchaseRow';
import { splitIntoSections, sumEntryPrices } from '../domain/entries';
import { findRoomGroup, groupEntriesByRoom } from '../domain/roomGroups';
import { joinFacts } from '../domain/joinFacts';

export function RoomPurchasesScreen({
  route,
}: StaticScreenProps<{ roomId: string | null }>): ReactNode {
  const { t } = useTranslation('records');
  const format = useFormatters();
  const group = findRoomGroup(groupEntriesByRoom(useHomeReader()), route.params.roomId);
  if (!group) return <MissingRowScreen />;

  const { purchases } = splitIntoSections(group.entries);
  const totalPrice = sumEntryPrices(purchases);
  const title = joinFacts([
    group.room?.name ?? t('noRoom'),
    totalPrice > 0 && format.money(totalPrice),
  ]);
  return (
    <Screen>
      <StackHeader title={t('section.purchases')} />
      <GroupedList
        entries={purchases}
        getKey={entry => entry.id}
        getGroupTitle={() => title}
        renderEntry={entry => <PurchaseRow entry={entry} />}
      />
    </Screen>
  );
}
