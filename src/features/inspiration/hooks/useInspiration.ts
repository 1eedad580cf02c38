import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';
import { useCommit, useHomeReader } from '@/shared/sync';
import { useDisclosure, type Disclosure, type MenuAction } from '@/shared/ui';

import { listBoards, type BoardWithPins } from '../domain/pins';

interface InspirationModel {
  boards: BoardWithPins[];
  subtitle: string | undefined;
  creationSheet: Disclosure;
  createBoard: (name: string) => Promise<boolean>;
  /** Asks which board a new pin goes to. */
  destinationSheet: Disclosure;
  destinationActions: MenuAction[];
}

export function useInspiration(): InspirationModel {
  const { t } = useTranslation('inspiration');
  const navigation = useNavigation();
  const commit = useCommit();
  const reader = useHomeReader();
  const boards = useMemo(() => listBoards(reader), [reader]);
  const creationSheet = useDisclosure();
  const destinationSheet = useDisclosure();
  const pinCount = boards.reduce((total, { pins }) => total + pins.length, 0);
  const counts = [t('boardCount', { count: boards.length }), t('pinCount', { count: pinCount })];

  const createBoard = async (name: string): Promise<boolean> => {
    const boardId = createId();
    const wasSaved = await commit([createRow('board', boardId, { name })]);
    if (wasSaved) navigation.navigate('Board', { boardId });
    return wasSaved;
  };

  return {
    boards,
    subtitle: boards.length > 0 ? counts.join(' · ') : undefined,
    creationSheet,
    createBoard,
    destinationSheet,
    destinationActions: [
      ...boards.map(({ board, pins }) => ({
        label: board.name,
        description: t('pinCount', { count: pins.length }),
        icon: LayoutGrid,
        onPress: () => navigation.navigate('Board', { boardId: board.id, shouldAddPin: true }),
      })),
      { label: t('board.create'), icon: Plus, tone: 'info', onPress: creationSheet.open },
    ],
  };
}
