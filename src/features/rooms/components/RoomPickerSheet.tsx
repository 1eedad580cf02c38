import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { Button, type Choice, OptionSheet, useDisclosure } from '@/shared/ui';

import { computeFloorArea } from '../domain/roomAreas';
import { useSortedRooms } from '../hooks/useSortedRooms';
import { MeasurementSheet } from './MeasurementSheet';

interface RoomPickerSheetProps {
  selectedId: string | null;
  onSelect: (roomId: string | null) => void;
  onClose: () => void;
}

/** Chooses one room or none, and can add a room. It is open for as long as it is mounted. */
export function RoomPickerSheet({
  selectedId,
  onSelect,
  onClose,
}: RoomPickerSheetProps): ReactNode {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const rooms = useSortedRooms();
  const creationSheet = useDisclosure();

  const roomOptions = rooms.map((room): Choice<string | null> => {
    const areaSqFt = computeFloorArea(room);
    return {
      value: room.id,
      label: room.name,
      description: areaSqFt === null ? t('unmeasured') : format.area(areaSqFt),
    };
  });
  return (
    <OptionSheet
      title={t('picker.title')}
      options={[...roomOptions, { value: null, label: t('picker.none') }]}
      value={selectedId}
      onChange={onSelect}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('picker.add')}
            onPress={creationSheet.open}
          />
          {/* Nested, because iOS cannot present a modal while its sibling is being dismissed. */}
          {creationSheet.isOpen && (
            <MeasurementSheet onCreated={onSelect} onClose={creationSheet.close} />
          )}
        </>
      }
    />
  );
}
