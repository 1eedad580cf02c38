import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CSV_ROWS } from '@/features/checklist';
import { useFormatters } from '@/shared/i18n/useFormatters';
import type { PickedFile } from '@/shared/ports';
import { useRow } from '@/shared/sync';
import {
  EmptyState,
  LoadingState,
  MissingRowScreen,
  Screen,
  ScrollBody,
  StackHeader,
} from '@/shared/ui';

import { PreviewList } from '../components/PreviewList';
import { SpreadsheetIllustration } from '../components/SpreadsheetIllustration';
import { useCsvFile } from '../hooks/useCsvFile';
import { useCsvPicker } from '../hooks/useCsvPicker';

type ChecklistImportScreenProps = StaticScreenProps<{ projectId: string; file: PickedFile }>;

export function ChecklistImportScreen({ route }: ChecklistImportScreenProps): ReactNode {
  const { t } = useTranslation('checklistTransfer');
  const format = useFormatters();
  const project = useRow('project', route.params.projectId);
  const [file, setFile] = useState(route.params.file);
  const fileState = useCsvFile(file);
  const pickFile = useCsvPicker(setFile);
  if (!project) {
    return <MissingRowScreen />;
  }

  return (
    <Screen>
      <StackHeader title={t('title')} />
      {fileState.status === 'loading' && <LoadingState />}
      {fileState.status === 'refused' && (
        <ScrollBody>
          <EmptyState
            illustration={<SpreadsheetIllustration />}
            title={t(`refusalTitle.${fileState.reason}`)}
            message={t(`error.${fileState.reason}`, {
              limit: format.number(MAX_CSV_ROWS),
            })}
            action={{ label: t('chooseAnother'), onPress: pickFile }}
          />
        </ScrollBody>
      )}
      {fileState.status === 'parsed' && (
        <PreviewList
          projectId={project.id}
          fileName={file.name}
          result={fileState.result}
          onChangeFile={pickFile}
        />
      )}
    </Screen>
  );
}
