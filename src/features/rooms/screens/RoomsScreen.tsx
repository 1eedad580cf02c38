import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomeGate } from '@/features/homes';
import { SyncIndicator } from '@/features/sync-status';
import {
  EmptyState,
  FloatingButton,
  Screen,
  ScrollBody,
  TabHeader,
  useTextMinWidth,
} from '@/shared/ui';

import { MeasurementSheet } from '../components/MeasurementSheet';
import { RoomsIllustration } from '../components/RoomsIllustration';
import { RoomTile } from '../components/RoomTile';
import { useRoomList } from '../hooks/useRoomList';

const TILE_MIN_WIDTH = 136;

export function RoomsScreen(): ReactNode {
  const { t } = useTranslation('rooms');
  const { entries, summary, canEdit, creationSheet, openRoom } = useRoomList();
  const tileStyle = useTextMinWidth(TILE_MIN_WIDTH);
  const hasRooms = entries.length > 0;
  return (
    <Screen>
      <TabHeader title={t('list.title')} subtitle={summary} />
      <SyncIndicator />
      <HomeGate>
        <ScrollBody hasFloatingButton={hasRooms && canEdit}>
          {hasRooms ? (
            <View className="-m-1.5 flex-row flex-wrap">
              {entries.map(entry => (
                <View key={entry.room.id} className="w-1/2 grow p-1.5" style={tileStyle}>
                  <RoomTile entry={entry} onPress={() => openRoom(entry.room.id)} />
                </View>
              ))}
              {/* Keeps the tile of an incomplete last row from growing. */}
              <View className="w-1/2" />
            </View>
          ) : (
            <EmptyState
              illustration={<RoomsIllustration />}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={
                canEdit
                  ? { label: t('list.add'), icon: Plus, onPress: creationSheet.open }
                  : undefined
              }
            />
          )}
        </ScrollBody>
        {hasRooms && canEdit && (
          <FloatingButton label={t('list.add')} onPress={creationSheet.open} />
        )}
      </HomeGate>
      {creationSheet.isOpen && (
        <MeasurementSheet onCreated={openRoom} onClose={creationSheet.close} />
      )}
    </Screen>
  );
}
