import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeReader } from '@/shared/sync';
import { Banner } from '@/shared/ui';

import { listRecalledProducts } from '../domain/products';
import { useOpenProduct } from '../hooks/useOpenProduct';
import { useCanReceiveRecalls } from '../hooks/useRecallState';
import { RECALL_APPEARANCES } from './recallAppearance';

const MAX_BANNER_COUNT = 2;

/** The dashboard's banner for each undismissed match, or one banner for many. */
export function RecallBanners(): ReactNode {
  const { t } = useTranslation('recalls');
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  const reader = useHomeReader();
  const products = useCanReceiveRecalls() ? listRecalledProducts(reader) : [];

  if (products.length > MAX_BANNER_COUNT) {
    return (
      <Banner
        {...RECALL_APPEARANCES.possible}
        title={t('banner.many.title', { count: products.length })}
        message={t('banner.many.message')}
        onPress={() => navigation.navigate('Recalls')}
      />
    );
  }
  return products.map(product => {
    const state = product.recallStatus === 'confirmed' ? 'confirmed' : 'possible';
    return (
      <Banner
        key={product.id}
        {...RECALL_APPEARANCES[state]}
        title={t(`banner.${state}.title`, { name: product.name })}
        message={t(`banner.${state}.message`)}
        onPress={() => openProduct(product)}
      />
    );
  });
}
