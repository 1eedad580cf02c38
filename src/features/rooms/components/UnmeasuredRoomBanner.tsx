import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Room } from '@/shared/domain/entities';
import { useHomeReader } from '@/shared/sync';
import { Banner } from '@/shared/ui';

import { findUnmeasuredRoom } from '../domain/unmeasuredRooms';
import { MeasurementSheet } from './MeasurementSheet';

/** A list header that asks for the measurements which the project's quantities need. */
export function UnmeasuredRoomBanner({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('rooms');
  const unmeasured = findUnmeasuredRoom(useHomeReader(), projectId);
  const [editedRoom, setEditedRoom] = useState<Room | null>(null);

  return (
    <>
      {unmeasured && (
        <View className="px-gutter pt-3">
          <Banner
            tone="info"
            icon={Ruler}
            title={t('prompt.title', { room: unmeasured.room.name })}
            message={t('prompt.message', { count: unmeasured.itemCount })}
            onPress={() => setEditedRoom(unmeasured.room)}
          />
        </View>
      )}
      {editedRoom && (
        <MeasurementSheet
          room={editedRoom}
          focusedField="lengthFt"
          onClose={() => setEditedRoom(null)}
        />
      )}
    </>
  );
}
