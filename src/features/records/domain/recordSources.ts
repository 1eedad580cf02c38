import { sumBy } from '@/shared/domain/decimal';
import type { Expense, Item, Professional } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { deriveId } from '@/shared/domain/ids';
import type { Milliunits } from '@/shared/domain/money';

/** The same on every device, so that repeating a completion creates nothing twice. */
export function deriveEntryId(projectId: string, sourceId: string): string {
  return deriveId('recordEntry', projectId, sourceId);
}

/** False for an item that was only planned: never ordered, priced, paid for or described. */
export function shouldRecordItem(reader: HomeReader, item: Item): boolean {
  const details = [item.actualCost, item.paintColor, item.warrantyUntil, item.modelNumber];
  return (
    item.status !== 'to_order' ||
    details.some(detail => detail !== null) ||
    reader.listRowsBy('expense', 'itemId', item.id).length > 0
  );
}

function sumAmounts(expenses: readonly Expense[]): Milliunits | null {
  return expenses.length > 0 ? sumBy(expenses, expense => expense.amount) : null;
}

/** The agreed price, or else what was paid. An estimate is never recorded as a price. */
export function getItemPrice(reader: HomeReader, item: Item): Milliunits | null {
  const price = item.actualCost ?? sumAmounts(reader.listRowsBy('expense', 'itemId', item.id));
  return price === null ? null : Math.max(0, price);
}

export function findItemReceiptId(reader: HomeReader, item: Item): string | null {
  const fileIds = [
    ...reader
      .listRowsBy('fileDoc', 'itemId', item.id)
      .flatMap(file => (file.kind === 'receipt' ? file.id : [])),
    ...reader
      .listRowsBy('expense', 'itemId', item.id)
      .flatMap(expense => expense.receiptFileId ?? []),
  ];
  return fileIds.find(fileId => reader.getRow('fileDoc', fileId)) ?? null;
}

export interface ProjectProfessional {
  professional: Professional;
  /** Null when no expense names them. */
  paidAmount: Milliunits | null;
}

function getPayeeId(reader: HomeReader, expense: Expense): string | null | undefined {
  const laborEntry = expense.laborEntryId && reader.getRow('laborEntry', expense.laborEntryId);
  return expense.professionalId ?? (laborEntry ? laborEntry.professionalId : null);
}

/** Lists those who are assigned to the project, or named by its labor or its expenses. */
export function listProjectProfessionals(
  reader: HomeReader,
  projectId: string,
): ProjectProfessional[] {
  const expenses = reader.listRowsBy('expense', 'projectId', projectId);
  const laborEntries = reader.listRowsBy('laborEntry', 'projectId', projectId);
  return reader.listRows('professional').flatMap(professional => {
    const payments = expenses.filter(expense => getPayeeId(reader, expense) === professional.id);
    const isInvolved =
      professional.projectIds.includes(projectId) ||
      payments.length > 0 ||
      laborEntries.some(entry => entry.professionalId === professional.id);
    // A payment for an item is already in that item's price.
    const amount = sumAmounts(payments.filter(expense => expense.itemId === null));
    const paidAmount = amount === null ? null : Math.max(0, amount);
    return isInvolved ? { professional, paidAmount } : [];
  });
}
