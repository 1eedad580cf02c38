import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, CardList, ListRow, ProgressBar, Text } from '@/shared/ui';

import type { ArchiveProgress } from '../application/writeArchive';
import { useArchiveExport } from '../hooks/useArchiveExport';
import { MissingFilesBanner } from './MissingFilesBanner';

function ProgressStatus({ processedCount, fileCount }: ArchiveProgress): ReactNode {
  const { t } = useTranslation('export', { keyPrefix: 'archive' });
  const label =
    fileCount > 0 ? t('addingFile', { number: processedCount + 1, fileCount }) : t('addingData');
  return (
    <>
      <ProgressBar label={label} value={fileCount > 0 ? processedCount / fileCount : 0} />
      <Text variant="secondary">{label}</Text>
    </>
  );
}

export function ArchiveCard(): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const { state, createArchive, shareArchive, cancel } = useArchiveExport();
  return (
    <CardList>
      <ListRow
        icon={FolderArchive}
        tone="info"
        title={t('archive.title')}
        subtitle={t('archive.description')}
      />
      <View aria-live="polite" className="gap-2 px-3.5 pb-3.5">
        {state.status === 'idle' && (
          <Button variant="secondary" label={t('archive.create')} onPress={createArchive} />
        )}
        {state.status === 'writing' && (
          <>
            <ProgressStatus {...state.progress} />
            <Button variant="secondary" label={t('common:cancel')} onPress={cancel} />
          </>
        )}
        {state.status === 'incomplete' && (
          <>
            <MissingFilesBanner files={state.missingFiles} />
            <ButtonRow>
              <Button variant="secondary" label={t('common:tryAgain')} onPress={createArchive} />
              <Button
                variant="secondary"
                label={t('archive.shareAnyway')}
                onPress={() => shareArchive(state.archive)}
              />
            </ButtonRow>
          </>
        )}
      </View>
    </CardList>
  );
}
