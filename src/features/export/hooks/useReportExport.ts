import { useState } from 'react';

import { useHomeReader } from '@/shared/sync';

import { renderHomeReport } from '../domain/report/homeReport';
import { useExportOutput } from './useExportOutput';
import { useReportContext } from './useReportContext';

interface ReportExport {
  hasPrices: boolean;
  setHasPrices: (hasPrices: boolean) => void;
  shareReport: () => Promise<void>;
}

export function useReportExport(): ReportExport {
  // The report is meant for other people, so prices are opt-in.
  const [hasPrices, setHasPrices] = useState(false);
  const reader = useHomeReader();
  const context = useReportContext(hasPrices);
  const { shareText } = useExportOutput();
  const name = `${context.t('report.documentTitle', { home: context.homeName })}.html`;

  return {
    hasPrices,
    setHasPrices,
    shareReport: () =>
      shareText({ path: 'report.html', name, mime: 'text/html' }, () =>
        renderHomeReport(reader, context),
      ),
  };
}
