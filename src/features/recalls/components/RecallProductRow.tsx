import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/ui';

import type { Product } from '../domain/recallState';
import { useOpenProduct } from '../hooks/useOpenProduct';
import { useRecallState } from '../hooks/useRecallState';
import { RECALL_APPEARANCES } from './recallAppearance';

export function RecallProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('recalls');
  const state = useRecallState(product);
  const openProduct = useOpenProduct();
  return (
    <ListRow
      {...RECALL_APPEARANCES[state]}
      title={product.name}
      subtitle={[t(`state.${state}.title`), product.modelNumber].filter(Boolean).join(' · ')}
      onPress={() => openProduct(product)}
    />
  );
}
