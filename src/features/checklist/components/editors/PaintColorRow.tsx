import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useDisclosure, ValueRow } from '@/shared/ui';

import type { PaintFields } from '../../domain/paintColor';
import { PaintSwatch } from '../PaintSwatch';
import { PaintColorSheet } from './PaintColorSheet';

interface PaintColorRowProps {
  value: PaintFields;
  isReadOnly?: boolean;
  onSave: (paint: PaintFields) => Promise<boolean>;
}

export function PaintColorRow({ value, isReadOnly, onSave }: PaintColorRowProps): ReactNode {
  const { t } = useTranslation('checklist');
  const sheet = useDisclosure();
  const openSheet = isReadOnly ? undefined : sheet.open;
  const facts = [value.paintBrand, value.paintCode, value.paintSheen, value.paintSurface];
  return (
    <>
      {value.paintColor ? (
        <ListRow
          leading={<PaintSwatch color={value.paintSwatch} />}
          title={value.paintColor}
          subtitle={facts.filter(Boolean).join(' · ') || t('paint.title')}
          onPress={openSheet}
        />
      ) : (
        <ValueRow label={t('paint.title')} value={null} onPress={openSheet} />
      )}
      {sheet.isOpen && <PaintColorSheet value={value} onSave={onSave} onClose={sheet.close} />}
    </>
  );
}
