import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Section, SwitchRow } from '@/shared/ui';

import { canBeAppliance } from '../../domain/itemOptions';
import { canHavePaintColor } from '../../domain/paintColor';
import { type ItemSectionProps, useItemEditor } from '../../hooks/useItemEditor';
import { PaintColorRow } from '../editors/PaintColorRow';
import { ProductIdentityRows } from '../editors/ProductIdentityRows';
import { WarrantyRow } from '../editors/WarrantyRow';

export function ItemProductSection({ itemId }: ItemSectionProps): ReactNode {
  const { t } = useTranslation('checklist');
  const editor = useItemEditor(itemId);
  if (!editor) {
    return null;
  }
  const { item, isReadOnly, updateItem } = editor;

  return (
    <Section title={t('product.title')}>
      <CardList>
        {canHavePaintColor(item) && (
          <PaintColorRow value={item} isReadOnly={isReadOnly} onSave={updateItem} />
        )}
        <WarrantyRow
          value={item.warrantyUntil}
          purchaseDate={item.orderDate}
          isReadOnly={isReadOnly}
          onChange={warrantyUntil => updateItem({ warrantyUntil })}
        />
        {canBeAppliance(item) && (
          <SwitchRow
            label={t('product.isAppliance')}
            description={t('product.isApplianceDescription')}
            value={item.isAppliance}
            isDisabled={isReadOnly}
            onChange={isAppliance => updateItem({ isAppliance })}
          />
        )}
        {(item.category !== 'paint' || item.isAppliance) && (
          <ProductIdentityRows value={item} isReadOnly={isReadOnly} onSave={updateItem} />
        )}
      </CardList>
    </Section>
  );
}
