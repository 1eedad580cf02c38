import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canHavePaintColor,
  PaintColorRow,
  ProductIdentityRows,
  WarrantyRow,
  type PaintFields,
} from '@/features/checklist';
import { CardList, Section, SwitchRow } from '@/shared/ui';

import type { EntryEditor } from '../../hooks/useEntryEditor';

export function ProductSection({ entry, isReadOnly, updateEntry }: EntryEditor): ReactNode {
  const { t } = useTranslation('checklist');

  // A paint entry that was added directly is named after its color.
  const savePaint = (paint: PaintFields): Promise<boolean> => {
    const isNamedAfterColor = entry.name === entry.paintColor;
    return updateEntry({ ...paint, name: (isNamedAfterColor && paint.paintColor) || undefined });
  };

  return (
    <Section title={t('product.title')}>
      <CardList>
        {canHavePaintColor(entry) && (
          <PaintColorRow value={entry} isReadOnly={isReadOnly} onSave={savePaint} />
        )}
        <WarrantyRow
          value={entry.warrantyUntil}
          purchaseDate={entry.date}
          isReadOnly={isReadOnly}
          onChange={warrantyUntil => updateEntry({ warrantyUntil })}
        />
        {entry.kind === 'purchase' && (
          <>
            <ProductIdentityRows value={entry} isReadOnly={isReadOnly} onSave={updateEntry} />
            <SwitchRow
              label={t('product.isAppliance')}
              value={entry.isAppliance}
              isDisabled={isReadOnly}
              onChange={isAppliance => updateEntry({ isAppliance })}
            />
          </>
        )}
      </CardList>
    </Section>
  );
}
