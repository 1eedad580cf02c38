import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  FilterBar,
  Footer,
  GroupedList,
  ScrollBody,
  useDisclosure,
} from '@/shared/ui';

import { useFilePermissions } from '../hooks/useFilePermissions';
import { useFilesTab } from '../hooks/useFilesTab';
import { AddFileSheets } from './AddFileSheets';
import { FileRow } from './FileRow';
import { FilesIllustration } from './FilesIllustration';

/** A project's files. A contractor sees their own uploads and what was shared with them. */
export function FilesTab({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('files');
  const { files, filters, selectedKind, selectKind } = useFilesTab(projectId);
  const { canAdd, canOrganize } = useFilePermissions(projectId);
  const sourceSheet = useDisclosure();
  const addedKind = selectedKind ?? 'other';
  const addingMessage = t(canOrganize ? 'empty.message' : 'empty.contractorMessage');

  return (
    <>
      {files.length === 0 ? (
        <ScrollBody>
          <EmptyState
            illustration={<FilesIllustration />}
            title={t('empty.title')}
            message={canAdd ? addingMessage : t('empty.readOnlyMessage')}
          />
        </ScrollBody>
      ) : (
        <View className="flex-1 pt-2">
          <FilterBar
            label={t('filterLabel')}
            options={filters}
            value={selectedKind}
            onChange={selectKind}
          />
          <GroupedList
            key={selectedKind}
            entries={files}
            getKey={file => file.id}
            getGroupTitle={file => t(`kindPlural.${file.kind}`)}
            renderEntry={file => <FileRow file={file} shouldNameItem />}
          />
        </View>
      )}
      {canAdd && (
        <Footer>
          <Button icon={Plus} label={t(`add.${addedKind}`)} onPress={sourceSheet.open} />
        </Footer>
      )}
      <AddFileSheets target={{ projectId, kind: addedKind }} sourceSheet={sourceSheet} />
    </>
  );
}
