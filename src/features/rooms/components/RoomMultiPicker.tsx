import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Room } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Chip, ChipGroup, useDisclosure } from '@/shared/ui';

import { computeFloorArea } from '../domain/roomAreas';
import { useSortedRooms } from '../hooks/useSortedRooms';
import { MeasurementSheet } from './MeasurementSheet';

interface RoomMultiPickerProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** A chip per room, and one that adds a room and selects it. */
export function RoomMultiPicker({ selectedIds, onChange }: RoomMultiPickerProps): ReactNode {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const rooms = useSortedRooms();
  const creationSheet = useDisclosure();

  const getLabel = (room: Room): string => {
    const areaSqFt = computeFloorArea(room);
    return areaSqFt === null ? room.name : `${room.name} · ${format.area(areaSqFt)}`;
  };
  const toggleRoom = (roomId: string): void =>
    onChange(
      selectedIds.includes(roomId)
        ? selectedIds.filter(id => id !== roomId)
        : [...selectedIds, roomId],
    );

  return (
    <ChipGroup>
      {rooms.map(room => (
        <Chip
          key={room.id}
          kind="toggle"
          label={getLabel(room)}
          isSelected={selectedIds.includes(room.id)}
          onPress={() => toggleRoom(room.id)}
        />
      ))}
      <Chip icon={Plus} label={t('picker.add')} onPress={creationSheet.open} />
      {creationSheet.isOpen && (
        <MeasurementSheet onCreated={toggleRoom} onClose={creationSheet.close} />
      )}
    </ChipGroup>
  );
}
