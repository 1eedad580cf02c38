import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/shared/domain/calendarDate';
import type { FileDoc } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '../domain/fileContent';

/** Returns a file's date and size: "Jan 11 · 1.2 MB". */
export function useFileSummary({ createdAt, sizeBytes }: FileDoc): string {
  const { t } = useTranslation('files');
  const format = useFormatters();
  const size =
    sizeBytes < BYTES_PER_MEGABYTE
      ? t('size.kilobytes', { value: format.number(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)) })
      : t('size.megabytes', { value: format.number(sizeBytes / BYTES_PER_MEGABYTE, 1) });
  return `${format.date(toCalendarDate(Date.parse(createdAt)))} · ${size}`;
}
