import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import { CardList, Section, TextRow } from '@/shared/ui';

import { type ItemSectionProps, useItemEditor } from '../../hooks/useItemEditor';
import { OrderByRow } from './OrderByRow';
import { PlacedOrderRows } from './PlacedOrderRows';

export function ItemOrderSection({ itemId }: ItemSectionProps): ReactNode {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const { clock } = useServices();
  const editor = useItemEditor(itemId);
  if (!editor) {
    return null;
  }
  const { item, isReadOnly, updateItem } = editor;
  const caption = item.mailUpdatedAt
    ? t('order.fromMailbox', {
        time: format.elapsedTime(new Date(item.mailUpdatedAt).getTime(), clock.now()),
      })
    : undefined;

  return (
    <Section title={t('order.title')} caption={caption}>
      <CardList>
        <TextRow
          label={t('order.vendor')}
          value={item.vendor}
          isReadOnly={isReadOnly}
          inputProps={{ autoCapitalize: 'words' }}
          onSave={vendor => updateItem({ vendor })}
        />
        {item.status !== 'to_order' && <PlacedOrderRows editor={editor} />}
        <OrderByRow editor={editor} />
      </CardList>
    </Section>
  );
}
