import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Room } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit, useHomeReader } from '@/shared/sync';
import { CardList, EditableRow, OptionRow, Section } from '@/shared/ui';

import { buildItemCategoryChange, buildItemRoomChange } from '../../application/buildItemChanges';
import { useCategoryChoices, usePhaseChoices, useRoomChoices } from '../../hooks/useItemChoices';
import { type ItemSectionProps, useItemEditor } from '../../hooks/useItemEditor';
import { useQuantityFormatter } from '../../hooks/useQuantityFormatter';
import { QuantitySheet } from '../editors/QuantitySheet';
import { ProductLinkRows } from './ProductLinkRows';

export function ItemDetailsSection({ itemId }: ItemSectionProps): ReactNode {
  const { t } = useTranslation('checklist');
  const { units } = useFormatters();
  const reader = useHomeReader();
  const commit = useCommit();
  const editor = useItemEditor(itemId);
  const formatQuantity = useQuantityFormatter();
  const categoryChoices = useCategoryChoices();
  const phaseChoices = usePhaseChoices(editor?.item.projectId ?? '');
  const roomChoices = useRoomChoices();
  if (!editor) {
    return null;
  }
  const { item, timing, isReadOnly, updateItem } = editor;
  const findRoom = (roomId: string | null): Room | undefined => reader.getRow('room', roomId ?? '');

  return (
    <Section title={t('details.title')}>
      <CardList>
        <EditableRow
          label={t('details.quantity')}
          valueText={formatQuantity(item)}
          isReadOnly={isReadOnly}
          renderSheet={close => <QuantitySheet editor={editor} onClose={close} />}
        />
        <OptionRow
          label={t('details.category')}
          options={categoryChoices}
          value={item.category}
          isReadOnly={isReadOnly}
          onChange={category => commit([buildItemCategoryChange(item, category)])}
        />
        <OptionRow
          label={t('details.phase')}
          options={phaseChoices}
          value={timing?.phase.id ?? null}
          isReadOnly={isReadOnly}
          onChange={phaseId => updateItem({ phaseId })}
        />
        <OptionRow
          label={t('details.room')}
          options={roomChoices}
          value={findRoom(item.roomId)?.id ?? null}
          isReadOnly={isReadOnly}
          onChange={roomId => commit([buildItemRoomChange(item, findRoom(roomId), units)])}
        />
        <ProductLinkRows editor={editor} />
      </CardList>
    </Section>
  );
}
