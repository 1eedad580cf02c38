import { isRecordEntry } from '@/features/recalls';
import { getItemPrice } from '@/features/records';
import { listOwnedProducts, sortNewestFirst, type OwnedProduct } from '@/features/reminders';
import { toCalendarDate, type CalendarDate } from '@/shared/domain/calendarDate';
import { sumBy } from '@/shared/domain/decimal';
import type { Professional, RecordEntry, Room } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Milliunits } from '@/shared/domain/money';

export type ReportProduct = OwnedProduct & {
  date: CalendarDate | null;
  price: Milliunits | null;
};

export interface ReportRoom {
  /** Undefined for the products that belong to no room. */
  room: Room | undefined;
  paints: ReportProduct[];
  purchases: ReportProduct[];
}

export interface ReportProject {
  name: string;
  startDate: CalendarDate;
  completionDate: CalendarDate | null;
  /** The sum of its expenses, or null when it has none. */
  spent: Milliunits | null;
}

export type ReportProfessional = Pick<Professional | RecordEntry, 'name' | 'trade' | 'phone'>;

export interface ReportService {
  title: string;
  completionCount: number;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

function sortByName<Named extends { name: string }>(rows: readonly Named[]): Named[] {
  const collator = new Intl.Collator();
  return [...rows].sort((first, second) => collator.compare(first.name, second.name));
}

/** An item without a room takes its project's only room, as it will in Records. */
function toReportProduct(reader: HomeReader, row: OwnedProduct): ReportProduct {
  if (isRecordEntry(row)) return row;
  const [firstRoomId, ...otherRoomIds] = reader.getRow('project', row.projectId)?.roomIds ?? [];
  const roomId = row.roomId ?? (otherRoomIds.length === 0 ? firstRoomId : undefined) ?? null;
  return { ...row, roomId, date: row.orderDate, price: getItemPrice(reader, row) };
}

/** Lists the rooms that have a product, then the products without a room. */
export function listReportRooms(reader: HomeReader): ReportRoom[] {
  const products = sortByName(
    listOwnedProducts(reader).map(product => toReportProduct(reader, product)),
  );
  return [...sortByName(reader.listRows('room')), undefined].flatMap(room => {
    const roomProducts = products.filter(
      ({ roomId }) => reader.getRow('room', roomId ?? '') === room,
    );
    if (roomProducts.length === 0) return [];
    return {
      room,
      paints: roomProducts.filter(product => isPaintEntry(product) || product.paintColor),
      purchases: roomProducts.filter(product => !isPaintEntry(product) || product.price !== null),
    };
  });
}

function isPaintEntry(product: ReportProduct): boolean {
  return isRecordEntry(product) && product.kind === 'paint';
}

/** Lists the projects that are under way or were completed, newest first. */
export function listReportProjects(reader: HomeReader): ReportProject[] {
  return reader
    .listRows('project')
    .filter(project => project.status === 'active' || project.completedAt)
    .map(({ id, name, startDate, completedAt }) => {
      const expenses = reader.listRowsBy('expense', 'projectId', id);
      return {
        name,
        startDate,
        completionDate: completedAt && toCalendarDate(completedAt),
        spent: expenses.length > 0 ? sumBy(expenses, ({ amount }) => amount) : null,
      };
    })
    .sort((first, second) => second.startDate.localeCompare(first.startDate));
}

/** Lists the professionals in Records and those on a project under way, each once. */
export function listReportProfessionals(reader: HomeReader): ReportProfessional[] {
  const isActive = (projectId: string): boolean =>
    reader.getRow('project', projectId)?.status === 'active';
  const professionals = [
    ...reader.listRows('professional').filter(({ projectIds }) => projectIds.some(isActive)),
    ...reader.listRowsBy('recordEntry', 'kind', 'professional'),
  ];
  const byIdentity = new Map(professionals.map(row => [`${row.name}\n${row.phone}`, row]));
  return sortByName([...byIdentity.values()]);
}

/** Lists the reminders that were done at least once. */
export function listReportServices(reader: HomeReader): ReportService[] {
  return reader
    .listRows('reminder')
    .flatMap(({ id, title }) => {
      const history = sortNewestFirst(reader.listRowsBy('reminderCompletion', 'reminderId', id));
      const [last, first] = [history[0], history[history.length - 1]];
      return last && first
        ? { title, completionCount: history.length, firstDate: first.date, lastDate: last.date }
        : [];
    })
    .sort((first, second) => first.title.localeCompare(second.title));
}
