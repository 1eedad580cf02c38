import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeReader } from '@/shared/sync';
import { Banner } from '@/shared/ui';

import { listRecalledProducts } from '../domain/products';
import { useOpenProduct } from '../hooks/useOpenProduct';
import { useCanReceiveRecalls } from '../hooks/useRecallState';
import { RECALL_APPEARANCES } from './recallAppearance';

/** The dashboard's one banner for the undismissed matches. */
export function RecallBanners(): ReactNode {
  const { t } = useTranslation('recalls');
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  const reader = useHomeReader();
  const products = useCanReceiveRecalls() ? listRecalledProducts(reader) : [];

  if (products.length > 1) {
    return (
      <Banner
        {...RECALL_APPEARANCES.possible}
        title={t('banner.many.title', { count: products.length })}
        message={t('banner.many.message')}
        onPress={() => navigation.navigate('Recalls')}
      />
    );
  }
  const [product] = products;
  if (!product) return null;
  const state = product.recallStatus === 'confirmed' ? 'confirmed' : 'possible';
  return (
    <Banner
      {...RECALL_APPEARANCES[state]}
      title={t(`banner.${state}.title`, { name: product.name })}
      message={t(`banner.${state}.message`)}
      onPress={() => openProduct(product)}
    />
  );
}
