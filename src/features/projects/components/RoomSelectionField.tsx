import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeFloorArea, useSortedRooms } from '@/features/rooms';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Chip, ChipGroup, type FieldProps, NameSheet, Text, useDisclosure } from '@/shared/ui';

import { type ProjectRoom, selectRoomByName, toggleRoom } from '../domain/roomSelection';

export function RoomSelectionField({
  label,
  value,
  onChange,
  error,
}: FieldProps<ProjectRoom[]>): ReactNode {
  const { t } = useTranslation('projects');
  const format = useFormatters();
  const storedRooms = useSortedRooms();
  const nameSheet = useDisclosure();
  // A draft room is stored just before its form closes, and must not be listed twice meanwhile.
  const draftRooms = value.filter(room => !storedRooms.some(stored => stored.id === room.id));

  const getRoomLabel = (room: ProjectRoom, isSelected: boolean): string => {
    const area = isSelected ? computeFloorArea(room) : null;
    return area === null ? room.name : `${room.name} · ${format.area(area)}`;
  };

  return (
    <View role="group" aria-label={label}>
      <ChipGroup>
        {[...storedRooms, ...draftRooms].map(room => {
          const isSelected = value.some(selected => selected.id === room.id);
          return (
            <Chip
              key={room.id}
              kind="toggle"
              label={getRoomLabel(room, isSelected)}
              isSelected={isSelected}
              onPress={() => onChange(toggleRoom(value, room))}
            />
          );
        })}
        <Chip icon={Plus} label={t('rooms.add')} onPress={nameSheet.open} />
      </ChipGroup>
      {error ? (
        <Text role="alert" variant="secondary" color="destructive">
          {error}
        </Text>
      ) : null}
      {nameSheet.isOpen && (
        <NameSheet
          title={t('rooms.addTitle')}
          message={t('rooms.addMessage')}
          placeholder={t('rooms.addPlaceholder')}
          saveLabel={t('rooms.addSubmit')}
          onSave={name => onChange(selectRoomByName(value, storedRooms, name))}
          onClose={nameSheet.close}
        />
      )}
    </View>
  );
}
