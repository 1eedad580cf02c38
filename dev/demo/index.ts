import type { CalendarDate } from '@/shared/domain/calendarDate';

import type { DevAccount } from '../accounts/devAccount';
import type { DemoPart, OnlineDemoContext } from './context';
import { loadDemoParts } from './parts';

let loadedParts: Promise<DemoPart[]> | undefined;

/** Fills the home of `owner`, who must be on the paid plan, with a renovation in progress. */
export async function seedDemoHome(
  owner: DevAccount,
  today: CalendarDate,
  emails: OnlineDemoContext['emails'],
  { hasPinPhotos = true } = {},
): Promise<void> {
  loadedParts ??= loadDemoParts();
  const reader = await owner.home.pullRows();
  const context: OnlineDemoContext = { ...owner, today, emails, reader, hasPinPhotos };

  for (const part of await loadedParts) {
    if (part.buildChanges) {
      await owner.home.commit(part.buildChanges(context));
      await owner.home.pullRows();
    }
    if (part.seedOnline) {
      await part.seedOnline(context);
      await owner.home.pullRows();
    }
  }
}
