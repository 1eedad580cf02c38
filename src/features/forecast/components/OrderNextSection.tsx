import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/features/checklist';
import { CardList, Section } from '@/shared/ui';

import { useOrderNext } from '../hooks/useOrderNext';
import { useOrderNextText } from '../hooks/useOrderNextText';

const MAX_ROW_COUNT = 3;

/** Renders nothing when no order is due. */
export function OrderNextSection(): ReactNode {
  const { t } = useTranslation(['forecast', 'common']);
  const navigation = useNavigation();
  const { entries, hasSeveralProjects } = useOrderNext();
  const { describeReason } = useOrderNextText(hasSeveralProjects);
  if (entries.length === 0) return null;

  return (
    <Section
      title={t('orderNext.title')}
      action={{
        label:
          entries.length > MAX_ROW_COUNT
            ? t('orderNext.seeAllCount', { count: entries.length })
            : t('common:seeAll'),
        accessibilityLabel: t('orderNext.seeAllLabel'),
        onPress: () => navigation.navigate('OrderNext'),
      }}
    >
      <CardList>
        {entries.slice(0, MAX_ROW_COUNT).map(entry => (
          <ItemRow
            key={entry.item.id}
            item={entry.item}
            timing={entry.timing}
            tone={entry.timing.daysUntilOrderBy < 0 ? 'destructive' : 'warning'}
            subtitle={describeReason(entry)}
          />
        ))}
      </CardList>
    </Section>
  );
}
