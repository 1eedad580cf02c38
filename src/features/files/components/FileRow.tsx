import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import type { FileDoc } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import { Badge, ListRow, type ListRowProps } from '@/shared/ui';

import { isImageMime } from '../domain/fileContent';
import { useFileSummary } from '../hooks/useFileSummary';
import { useUploadStatus } from '../hooks/useUploadStatus';
import { ContentThumbnail } from './ContentThumbnail';
import { FILE_KIND_APPEARANCES } from './fileAppearance';
import { UploadBadge } from './UploadBadge';

interface FileRowProps extends Partial<ListRowProps> {
  file: FileDoc;
  shouldNameItem?: boolean;
}

/** A row that opens the file's preview. Any `ListRow` prop replaces the default. */
export function FileRow({ file, shouldNameItem = false, ...rowProps }: FileRowProps): ReactNode {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const item = useRow('item', shouldNameItem ? file.itemId : null);
  const summary = useFileSummary(file);
  const isUploaded = useUploadStatus(file).state === 'uploaded';

  return (
    <ListRow
      title={file.name}
      subtitle={item ? `${item.name} · ${summary}` : summary}
      {...FILE_KIND_APPEARANCES[file.kind]}
      leading={
        isImageMime(file.mime) ? (
          <View className="h-10 w-10 overflow-hidden rounded-control bg-muted">
            <ContentThumbnail row={file} />
          </View>
        ) : undefined
      }
      trailing={
        isUploaded ? (
          <>
            {file.isSharedWithContractors && <Badge tone="accent" label={t('shared')} />}
            <RowSyncMarker rowId={file.id} />
          </>
        ) : (
          <UploadBadge row={file} />
        )
      }
      onPress={() => navigation.navigate('FilePreview', { fileId: file.id })}
      {...rowProps}
    />
  );
}
