import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeReader } from '@/shared/sync';
import { GroupedList, MissingRowScreen, Screen, StackHeader } from '@/shared/ui';

import { ProductRow } from '../components/list/ProductRow';
import { splitIntoSections } from '../domain/entries';
import { findRoomGroup, groupEntriesByRoom } from '../domain/roomGroups';

export function RoomProductsScreen({
  route,
}: StaticScreenProps<{ roomId: string | null }>): ReactNode {
  const { t } = useTranslation('records');
  const group = findRoomGroup(groupEntriesByRoom(useHomeReader()), route.params.roomId);
  if (!group) return <MissingRowScreen />;

  return (
    <Screen>
      <StackHeader title={t('section.products')} />
      <GroupedList
        entries={splitIntoSections(group.entries).products}
        getKey={entry => entry.id}
        getGroupTitle={() => group.room?.name ?? t('noRoom')}
        renderEntry={entry => <ProductRow entry={entry} />}
      />
    </Screen>
  );
}
