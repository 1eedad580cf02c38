import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistCsvResult } from '@/features/checklist';
import { sumBy } from '@/shared/domain/decimal';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { CardList, IconButton, ListRow, StatRow } from '@/shared/ui';

import type { PreviewRow } from '../domain/importPreview';

interface FileSummaryProps {
  fileName: string;
  result: ChecklistCsvResult;
  selectedRows: readonly PreviewRow[];
  onChangeFile: () => void;
}

export function FileSummary({
  fileName,
  result,
  selectedRows,
  onChangeFile,
}: FileSummaryProps): ReactNode {
  const { t } = useTranslation('checklistTransfer');
  const format = useFormatters();
  const { errors, ignoredHeadings } = result;
  const ignoredText = t('summary.ignored', {
    count: ignoredHeadings.length,
    headings: ignoredHeadings.join(', '),
  });
  return (
    <View className="px-gutter pt-3">
      <CardList>
        <ListRow
          icon={FileSpreadsheet}
          tone="success"
          title={fileName}
          subtitle={ignoredHeadings.length > 0 ? ignoredText : undefined}
          trailingControl={
            <IconButton icon={RefreshCw} label={t('chooseAnother')} onPress={onChangeFile} />
          }
        />
        <StatRow
          stats={[
            { label: t('summary.selected'), value: format.number(selectedRows.length) },
            {
              label: t('summary.estimate'),
              value: format.money(sumBy(selectedRows, row => row.values.estCost)),
            },
            {
              label: t('summary.errors'),
              value: format.number(errors.length),
              color: errors.length > 0 ? 'warning' : undefined,
            },
          ]}
        />
      </CardList>
    </View>
  );
}
