import type { AxiosInstance } from 'axios';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Change } from '@/shared/domain/changes';
import type { HomeReader } from '@/shared/domain/homeReader';

export interface DemoContext {
  today: CalendarDate;
  homeId: string;
  userId: string;
  /** Returns the same id for the same `key` within this home. */
  getId(key: string): string;
  /** The rows that earlier parts created. */
  reader: HomeReader;
}

export interface OnlineDemoContext extends DemoContext {
  apiUrl: string;
  /** Signed in as the home's owner. */
  api: AxiosInstance;
  emails: { owner: string; cohomeowner: string; contractor: string };
  /** False leaves the photo pins without content, which saves about a third of the seeding time. */
  hasPinPhotos: boolean;
}

/** The exports of a `dev/demo/<feature>.ts` file. */
export interface DemoPart {
  /** Names of the parts that run first, if they exist. */
  after?: string[];
  buildChanges?(context: DemoContext): Change[];
  /** Creates what is not a synced row, such as members and mail. Runs after `buildChanges`. */
  seedOnline?(context: OnlineDemoContext): Promise<void>;
}
