import { useTranslation } from 'react-i18next';

import { useMemberNameLookup } from '@/features/members';
import type { ItemStatus } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { KIND_TRAITS, type ActivityEntry, type ValueType } from '../domain/activity';

export interface ActivityText {
  title: string;
  subtitle: string;
}

/** Returns a function that says what an entry changed, from which value, and who changed it. */
export function useActivityText(): (entry: ActivityEntry) => ActivityText {
  const { t } = useTranslation(['activity', 'checklist', 'common']);
  const format = useFormatters();
  const getMemberName = useMemberNameLookup();

  const formatValue = (valueType: ValueType, value: ActivityEntry['newValue']): string => {
    if (value === null) return '';
    switch (valueType) {
      case 'date':
        return format.date(String(value));
      case 'days':
        return t('common:dayCount', { count: Number(value) });
      case 'status':
        return t(`checklist:status.${value as ItemStatus}`);
      case 'money':
        return format.money(Number(value));
      case 'percent':
        return t('percent', { value: format.number(Number(value)) });
      case 'none':
        return '';
    }
  };

  const getAuthor = ({ source, actorId }: ActivityEntry): string =>
    source === 'app' ? getMemberName(actorId) : t(`source.${source}`);

  return entry => {
    const { kind, oldValue, newValue } = entry;
    const { topic, valueType } = KIND_TRAITS[kind];
    const name = entry.subjectName || t('unnamed');
    if (topic === 'proposals') {
      const value = format.dateRange(String(oldValue), String(newValue));
      return { title: t(`kind.${kind}`, { name, value }), subtitle: getAuthor(entry) };
    }
    const value = formatValue(valueType, newValue);
    const previousValue = formatValue(valueType, oldValue);
    const author = getAuthor(entry);
    return {
      title: t(`kind.${kind}`, { name, value, context: newValue === null ? 'cleared' : undefined }),
      subtitle: previousValue ? t('withPrevious', { author, previousValue }) : author,
    };
  };
}
