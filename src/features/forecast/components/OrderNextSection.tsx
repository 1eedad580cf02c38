import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Section } from '@/shared/ui';

import { useOrderNext } from '../hooks/useOrderNext';
import { OrderNextRow } from './OrderNextRow';

const MAX_ROW_COUNT = 3;

/** Renders nothing when no order is due. */
export function OrderNextSection(): ReactNode {
  const { t } = useTranslation(['forecast', 'common']);
  const navigation = useNavigation();
  const { entries, hasSeveralProjects } = useOrderNext();
  if (entries.length === 0) return null;

  return (
    <Section
      title={t('orderNext.title')}
      action={{
        label: t('common:seeAll'),
        accessibilityLabel: t('orderNext.seeAllLabel'),
        onPress: () => navigation.navigate('OrderNext'),
      }}
    >
      <CardList>
        {entries.slice(0, MAX_ROW_COUNT).map(entry => (
          <OrderNextRow key={entry.item.id} entry={entry} shouldNameProject={hasSeveralProjects} />
        ))}
      </CardList>
    </Section>
  );
}
