import type { StaticScreenProps } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FileDoc } from '@/shared/domain/entities';
import { useActiveHome, useRow } from '@/shared/sync';
import {
  Button,
  ButtonRow,
  CardList,
  Footer,
  MenuButton,
  MissingRowScreen,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
  ValueRow,
} from '@/shared/ui';

import { ContentImage } from '../components/ContentImage';
import { DocumentCover } from '../components/DocumentCover';
import { FileDetailsSheet } from '../components/FileDetailsSheet';
import { FileLinkRows } from '../components/FileLinkRows';
import { UploadNotice } from '../components/UploadNotice';
import { isImageMime } from '../domain/fileContent';
import { useContentActions } from '../hooks/useContentActions';
import { useFilePermissions } from '../hooks/useFilePermissions';
import { useFilePreview } from '../hooks/useFilePreview';
import { useFileSummary } from '../hooks/useFileSummary';

function FilePreviewContent({ file }: { file: FileDoc }): ReactNode {
  const { t } = useTranslation('files');
  const { menuActions, detailsSheet } = useFilePreview(file);
  const { isBusy, openContent, shareContent } = useContentActions(file);
  const { canOrganize, canRename } = useFilePermissions(file.projectId);
  const isContractor = useActiveHome()?.role === 'contractor';
  const summary = useFileSummary(file);

  return (
    <Screen>
      <StackHeader>
        <MenuButton title={file.name} actions={menuActions} />
      </StackHeader>
      <ScrollBody>
        {isImageMime(file.mime) ? (
          <View className="h-80 overflow-hidden rounded-card bg-muted">
            <ContentImage row={file} label={file.name} />
          </View>
        ) : (
          <DocumentCover file={file} />
        )}
        <View className="gap-0.5 py-1">
          <Text variant="title" role="heading">
            {file.name}
          </Text>
          <Text color="muted-foreground">{summary}</Text>
        </View>
        <UploadNotice row={file} />
        <CardList>
          <ValueRow
            label={t('details.kind')}
            value={t(`kind.${file.kind}`)}
            onPress={canRename(file) ? detailsSheet.open : undefined}
          />
          {file.projectId !== null && !isContractor && (
            <FileLinkRows file={file} projectId={file.projectId} isReadOnly={!canOrganize} />
          )}
        </CardList>
      </ScrollBody>
      <Footer>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Share}
            label={t('share')}
            isDisabled={isBusy}
            onPress={shareContent}
          />
          <Button icon={Maximize} label={t('open')} isBusy={isBusy} onPress={openContent} />
        </ButtonRow>
      </Footer>
      {detailsSheet.isOpen && <FileDetailsSheet file={file} onClose={detailsSheet.close} />}
    </Screen>
  );
}

export function FilePreviewScreen({ route }: StaticScreenProps<{ fileId: string }>): ReactNode {
  const file = useRow('fileDoc', route.params.fileId);
  return file ? <FilePreviewContent file={file} /> : <MissingRowScreen />;
}
