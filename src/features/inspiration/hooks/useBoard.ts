import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSortedRooms } from '@/features/rooms';
import { updateRow } from '@/shared/domain/changes';
import type { Board, InspirationPin } from '@/shared/domain/entities';
import { useCommit, useHomeReader } from '@/shared/sync';
import { useDisclosure, type Choice, type Disclosure, type MenuAction } from '@/shared/ui';

import { buildBoardDeletion } from '../application/buildPinChanges';
import type { PinScope } from '../domain/pins';
import { useCanEditBoards, usePins } from './usePins';

interface BoardModel {
  scope: PinScope;
  pins: InspirationPin[];
  /** Empty unless the board's pins are tagged with more than one room. */
  roomFilters: Choice<string | undefined>[];
  selectRoom: (roomId: string | undefined) => void;
  canEdit: boolean;
  menuActions: MenuAction[];
  renameSheet: Disclosure;
  renameBoard: (name: string) => Promise<boolean>;
}

export function useBoard(board: Board): BoardModel {
  const { t } = useTranslation(['inspiration', 'common']);
  const navigation = useNavigation();
  const commit = useCommit();
  const reader = useHomeReader();
  const canEdit = useCanEditBoards();
  const renameSheet = useDisclosure();
  const [chosenRoomId, selectRoom] = useState<string>();
  const allPins = usePins({ boardId: board.id });
  const taggedRooms = useSortedRooms().filter(room =>
    allPins.some(pin => pin.roomIds.includes(room.id)),
  );
  const rooms = taggedRooms.length > 1 ? taggedRooms : [];
  const scope = { boardId: board.id, roomId: rooms.find(room => room.id === chosenRoomId)?.id };
  const roomFilters = rooms.map(room => ({ value: room.id, label: room.name }));

  const deleteBoard = (): void => {
    navigation.goBack();
    void commit(buildBoardDeletion(reader, board.id), {
      undoMessage: t('board.deleted', { name: board.name }),
    });
  };
  const menuActions: MenuAction[] = [
    { label: t('common:rename'), icon: Pencil, onPress: renameSheet.open },
    { label: t('board.delete'), icon: Trash, tone: 'destructive', onPress: deleteBoard },
  ];

  return {
    scope,
    pins: usePins(scope),
    roomFilters:
      rooms.length > 0 ? [{ value: undefined, label: t('board.allRooms') }, ...roomFilters] : [],
    selectRoom,
    canEdit,
    menuActions: canEdit ? menuActions : [],
    renameSheet,
    renameBoard: name => commit([updateRow('board', board.id, { name })]),
  };
}
