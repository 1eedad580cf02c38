import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Board } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import {
  EmptyState,
  FilterBar,
  MenuButton,
  MissingRowScreen,
  NameSheet,
  Screen,
  ScrollBody,
  StackHeader,
} from '@/shared/ui';

import { AddPinButton } from '../components/AddPinButton';
import { BackUpBanner } from '../components/BackUpBanner';
import { InspirationIllustration } from '../components/InspirationIllustration';
import { PinTile } from '../components/PinTile';
import { TileGrid } from '../components/TileGrid';
import { useBoard } from '../hooks/useBoard';

function BoardContent({ board, shouldAddPin }: { board: Board; shouldAddPin: boolean }): ReactNode {
  const { t } = useTranslation('inspiration');
  const { scope, pins, roomFilters, selectRoom, canEdit, menuActions, renameSheet, renameBoard } =
    useBoard(board);

  return (
    <Screen>
      <StackHeader title={board.name}>
        <MenuButton title={board.name} actions={menuActions} />
      </StackHeader>
      {roomFilters.length > 0 && (
        <FilterBar
          label={t('board.filterLabel')}
          options={roomFilters}
          value={scope.roomId}
          onChange={selectRoom}
        />
      )}
      {pins.length > 0 ? (
        <TileGrid
          key={scope.roomId}
          isMasonry
          entries={pins}
          getKey={pin => pin.id}
          renderTile={pin => <PinTile pin={pin} scope={scope} />}
          header={<BackUpBanner pins={pins} />}
        />
      ) : (
        <ScrollBody hasFloatingButton>
          <EmptyState
            illustration={<InspirationIllustration />}
            title={t('board.emptyTitle')}
            message={t(canEdit ? 'board.emptyMessage' : 'empty.readOnlyMessage')}
          />
        </ScrollBody>
      )}
      {canEdit && (
        <AddPinButton boardId={board.id} roomId={scope.roomId} isInitiallyOpen={shouldAddPin} />
      )}
      {renameSheet.isOpen && (
        <NameSheet
          title={t('board.rename')}
          initialValue={board.name}
          onSave={renameBoard}
          onClose={renameSheet.close}
        />
      )}
    </Screen>
  );
}

export function BoardScreen({
  route,
}: StaticScreenProps<{ boardId: string; shouldAddPin?: boolean }>): ReactNode {
  const { boardId, shouldAddPin = false } = route.params;
  const board = useRow('board', boardId);
  return board ? (
    <BoardContent key={boardId} board={board} shouldAddPin={shouldAddPin} />
  ) : (
    <MissingRowScreen />
  );
}
