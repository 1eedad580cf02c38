import type { CalendarDate } from '@/shared/domain/calendarDate';
import { createRow, type Change } from '@/shared/domain/changes';
import type { CreateFields, Item, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import {
  deriveEntryId,
  findItemReceiptId,
  getItemPrice,
  listProjectProfessionals,
  shouldRecordItem,
  type ProjectProfessional,
} from '../domain/recordSources';

type SourceFields = CreateFields<'recordEntry'> & { sourceId: string };

function copyItem(reader: HomeReader, item: Item): SourceFields {
  return {
    kind: item.category === 'paint' && item.paintColor !== null ? 'paint' : 'purchase',
    sourceId: item.id,
    name: item.name,
    roomId: item.roomId,
    category: item.category,
    templateItemId: item.templateItemId,
    date: item.orderDate,
    price: getItemPrice(reader, item),
    receiptFileId: findItemReceiptId(reader, item),
    quantity: item.quantity || null,
    unit: item.unit || null,
    vendor: item.vendor,
    warrantyUntil: item.warrantyUntil,
    paintColor: item.paintColor,
    paintBrand: item.paintBrand,
    paintCode: item.paintCode,
    paintSheen: item.paintSheen,
    paintSurface: item.paintSurface,
    paintSwatch: item.paintSwatch,
    isAppliance: item.isAppliance,
    brand: item.brand,
    modelNumber: item.modelNumber,
    serialNumber: item.serialNumber,
    recallStatus: item.recallStatus,
    dismissedRecallNumbers: item.dismissedRecallNumbers,
  };
}

function copyProfessional({ professional, paidAmount }: ProjectProfessional): SourceFields {
  return {
    kind: 'professional',
    sourceId: professional.id,
    name: professional.name,
    trade: professional.trade || null,
    phone: professional.phone,
    price: paidAmount,
  };
}

/**
 * Creates the entries that `project` does not have yet. A source without a date takes
 * `completionDate`, and one without a room takes the project's room if it has exactly one.
 */
export function buildProjectEntries(
  reader: HomeReader,
  project: Project,
  completionDate: CalendarDate,
): Change[] {
  const items = reader.listRowsBy('item', 'projectId', project.id);
  const sources = [
    ...items.filter(item => shouldRecordItem(reader, item)).map(item => copyItem(reader, item)),
    ...listProjectProfessionals(reader, project.id).map(copyProfessional),
  ];
  const onlyRoomId = project.roomIds.length === 1 ? project.roomIds[0] : null;
  return sources
    .map(fields =>
      createRow('recordEntry', deriveEntryId(project.id, fields.sourceId), {
        ...fields,
        projectId: project.id,
        roomId: fields.roomId ?? onlyRoomId,
        date: fields.date ?? completionDate,
      }),
    )
    .filter(({ id }) => !reader.getRow('recordEntry', id));
}
