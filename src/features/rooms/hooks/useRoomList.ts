import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@/shared/domain/decimal';
import type { Room } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome } from '@/shared/sync';
import { type BadgeProps, type Disclosure, useDisclosure } from '@/shared/ui';

import { computeShortfall } from '../domain/linkedItems';
import { computeFloorArea } from '../domain/roomAreas';
import { useCalculatedItems } from './useCalculatedItems';
import { useSortedRooms } from './useSortedRooms';

export interface RoomListEntry {
  room: Room;
  /** Null for an unmeasured room. */
  areaText: string | null;
  sizeText: string;
  badge: BadgeProps | null;
}

interface RoomList {
  entries: RoomListEntry[];
  summary: string | undefined;
  canEdit: boolean;
  creationSheet: Disclosure;
  openRoom: (roomId: string) => void;
}

export function useRoomList(): RoomList {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const navigation = useNavigation();
  const rooms = useSortedRooms();
  const { items } = useCalculatedItems();
  const canEdit = useActiveHome()?.capabilities.canEdit ?? false;
  const creationSheet = useDisclosure();

  const getBadge = (room: Room): BadgeProps | null => {
    const linkedItems = items.filter(item => item.roomId === room.id);
    const shortItemCount = linkedItems.filter(item => computeShortfall(room, item)).length;
    if (shortItemCount > 0) {
      return { label: t('list.shortItems', { count: shortItemCount }), tone: 'warning' };
    }
    return linkedItems.length > 0
      ? { label: t('list.linkedItems', { count: linkedItems.length }), tone: 'info' }
      : null;
  };

  const entries = rooms.map(room => {
    const areaSqFt = computeFloorArea(room);
    return {
      room,
      areaText: areaSqFt === null ? null : format.area(areaSqFt),
      sizeText:
        room.lengthFt && room.widthFt
          ? t('list.size', {
              length: format.length(room.lengthFt),
              width: format.length(room.widthFt),
            })
          : t('unmeasured'),
      badge: getBadge(room),
    };
  });

  const totalAreaSqFt = sumBy(rooms, room => computeFloorArea(room) ?? 0);
  return {
    entries,
    summary:
      totalAreaSqFt > 0
        ? t('list.summary', { count: rooms.length, area: format.area(totalAreaSqFt) })
        : undefined,
    canEdit,
    creationSheet,
    openRoom: roomId => navigation.navigate('RoomDetail', { roomId }),
  };
}
