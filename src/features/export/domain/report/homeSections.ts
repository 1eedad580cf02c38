import { toCalendarDate } from '@/shared/domain/calendarDate';
import type { FileKind } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import type { HtmlContent } from './html';
import type { ReportContext } from './reportContext';
import { listReportProfessionals, listReportServices, type ReportProject } from './reportData';
import { renderName, renderSection, renderTable } from './reportLayout';

/** Receipts are left out, because their names can give prices away. */
const LISTED_FILE_KINDS: readonly FileKind[] = ['permit', 'warranty', 'manual'];

export function renderProjectSection(
  projects: readonly ReportProject[],
  { t, format, hasPrices }: ReportContext,
): HtmlContent {
  const table = renderTable(projects, [
    { title: t('report.project'), renderCell: ({ name }) => renderName(name) },
    { title: t('report.started'), renderCell: ({ startDate }) => format.fullDate(startDate) },
    {
      title: t('report.completed'),
      renderCell: ({ completionDate }) =>
        completionDate ? format.fullDate(completionDate) : t('report.underWay'),
    },
    hasPrices && {
      title: t('report.spent'),
      isNumeric: true,
      renderCell: ({ spent }) => spent !== null && format.money(spent),
    },
  ]);
  return renderSection(t('report.projects'), table);
}

export function renderProfessionalSection(reader: HomeReader, { t }: ReportContext): HtmlContent {
  const table = renderTable(listReportProfessionals(reader), [
    { title: t('report.name'), renderCell: ({ name }) => renderName(name) },
    { title: t('report.trade'), renderCell: ({ trade }) => trade },
    { title: t('report.phone'), renderCell: ({ phone }) => phone },
  ]);
  return renderSection(t('report.professionals'), table);
}

export function renderServiceSection(
  reader: HomeReader,
  { t, format }: ReportContext,
): HtmlContent {
  const table = renderTable(listReportServices(reader), [
    { title: t('report.job'), renderCell: ({ title }) => renderName(title) },
    { title: t('report.lastDone'), renderCell: ({ lastDate }) => format.fullDate(lastDate) },
    {
      title: t('report.history'),
      renderCell: ({ completionCount, firstDate }) =>
        t('report.completions', { count: completionCount, date: format.fullDate(firstDate) }),
    },
  ]);
  return renderSection(t('report.maintenance'), table);
}

export function renderDocumentSection(
  reader: HomeReader,
  { t, format }: ReportContext,
): HtmlContent {
  const files = LISTED_FILE_KINDS.flatMap(kind => reader.listRowsBy('fileDoc', 'kind', kind));
  const table = renderTable(files, [
    { title: t('report.name'), renderCell: ({ name }) => renderName(name) },
    { title: t('report.type'), renderCell: ({ kind }) => t(`files:kind.${kind}`) },
    {
      title: t('report.added'),
      renderCell: ({ createdAt }) => format.fullDate(toCalendarDate(createdAt)),
    },
  ]);
  return renderSection(t('report.documents'), table);
}
