import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeGate } from '@/features/homes';
import { SyncIndicator } from '@/features/sync-status';
import {
  ActionSheet,
  EmptyState,
  FloatingButton,
  IconButton,
  NameSheet,
  Screen,
  ScrollBody,
  TabHeader,
} from '@/shared/ui';

import { BackUpBanner } from '../components/BackUpBanner';
import { BoardTile } from '../components/BoardTile';
import { InspirationIllustration } from '../components/InspirationIllustration';
import { TileGrid } from '../components/TileGrid';
import { useInspiration } from '../hooks/useInspiration';
import { useCanEditBoards } from '../hooks/usePins';

export function InspirationScreen(): ReactNode {
  const { t } = useTranslation('inspiration');
  const { boards, subtitle, creationSheet, createBoard, destinationSheet, destinationActions } =
    useInspiration();
  const canEdit = useCanEditBoards();
  const hasBoards = boards.length > 0;
  const creationAction = { icon: Plus, label: t('board.create'), onPress: creationSheet.open };

  return (
    <Screen>
      <TabHeader title={t('title')} subtitle={subtitle}>
        {canEdit && hasBoards && <IconButton {...creationAction} icon={FolderPlus} />}
      </TabHeader>
      <SyncIndicator />
      <HomeGate>
        {hasBoards ? (
          <TileGrid
            entries={boards}
            getKey={({ board }) => board.id}
            renderTile={entry => <BoardTile {...entry} />}
            header={<BackUpBanner pins={boards.flatMap(({ pins }) => pins)} />}
          />
        ) : (
          <ScrollBody>
            <EmptyState
              illustration={<InspirationIllustration />}
              title={t('empty.title')}
              message={t(canEdit ? 'empty.message' : 'empty.readOnlyMessage')}
              action={canEdit ? creationAction : undefined}
            />
          </ScrollBody>
        )}
        {canEdit && hasBoards && (
          <FloatingButton label={t('add.title')} onPress={destinationSheet.open} />
        )}
      </HomeGate>
      {destinationSheet.isOpen && (
        <ActionSheet
          title={t('add.chooseBoard')}
          actions={destinationActions}
          onClose={destinationSheet.close}
        />
      )}
      {creationSheet.isOpen && (
        <NameSheet
          title={t('board.create')}
          placeholder={t('board.placeholder')}
          saveLabel={t('board.save')}
          onSave={createBoard}
          onClose={creationSheet.close}
        />
      )}
    </Screen>
  );
}
