import { useTranslation } from 'react-i18next';

import { useSyncEngine, type OutboxEntry } from '@/shared/sync';

import { summarizeEdit } from '../domain/editSummary';

export interface EditDescription {
  /** "Changed item “Sink”" */
  title: string;
  /** "Status, price · with 2 related changes" */
  detail: string;
}

export function useEditDescription({ homeId, changes }: OutboxEntry): EditDescription {
  const { t } = useTranslation('syncStatus');
  const home = useSyncEngine().data.getHome(homeId);
  const summary = summarizeEdit(changes, id => home.findStoredRow(id)?.row);
  if (!summary) return { title: '', detail: '' };

  const { action, name, fieldNames, otherChangeCount } = summary;
  const entity = t(`entities.${summary.entity}`);
  const subject = name ? t('namedSubject', { entity, name }) : entity;
  const labelsByField: Record<string, string> = t('fields', { returnObjects: true });
  const fieldLabels = new Set(fieldNames.flatMap(field => labelsByField[field] ?? []));
  const detail = [
    [...fieldLabels].join(', '),
    otherChangeCount > 0 && t('otherRows', { count: otherChangeCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  return {
    title: t(`actions.${action}`, { subject }),
    detail: detail.charAt(0).toUpperCase() + detail.slice(1),
  };
}
