import FileText from 'lucide-react-native/icons/file-text';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLinkRow } from '@/features/checklist';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { ListRow } from '@/shared/ui';

import { useRecallListing } from '../hooks/useRecallListing';

/** The hazard and link of each recall, or only its number while the facts are unavailable. */
export function RecallNoticeRows({ recallNumbers }: { recallNumbers: string[] }): ReactNode {
  const { t } = useTranslation('recalls');
  const format = useFormatters();
  const { data, isFetching, refetch } = useRecallListing(recallNumbers);

  return recallNumbers.map(number => {
    const recall = data?.recalls.find(facts => facts.number === number);
    return recall ? (
      <Fragment key={number}>
        <ListRow
          icon={FileText}
          title={t(`hazard.${recall.hazard}`)}
          subtitle={t('notice.summary', { number, date: format.date(recall.date) })}
        />
        <ExternalLinkRow label={t('notice.open')} url={recall.url} />
      </Fragment>
    ) : (
      <ListRow
        key={number}
        icon={FileText}
        title={t('notice.title', { number })}
        subtitle={t(isFetching ? 'notice.loading' : 'notice.unavailable')}
        onPress={refetch}
      />
    );
  });
}
