import { useCallback, type ReactNode } from 'react';

import { buildAppLink, getMorningTime, useScheduledNotifications } from '@/features/notifications';
import { useToday } from '@/shared/ports';
import { HomeScope, useHomeReader, useHomes } from '@/shared/sync';

import { listDigests } from '../domain/digest';
import { useDigestText } from '../hooks/useDigestText';

/** Digests continue for this long without the app being opened. */
const SCHEDULED_DAY_COUNT = 14;

function HomeDigestScheduler({ homeId }: { homeId: string }): null {
  const reader = useHomeReader();
  const today = useToday();
  const describeDigest = useDigestText();
  const listNotifications = useCallback(
    () =>
      listDigests(reader, today, SCHEDULED_DAY_COUNT).map(digest => ({
        id: `digest:${homeId}:${digest.date}`,
        triggerAt: getMorningTime(digest.date),
        link: buildAppLink('home', homeId),
        ...describeDigest(digest),
      })),
    [describeDigest, homeId, reader, today],
  );
  useScheduledNotifications('digest', listNotifications);
  return null;
}

/** Keeps a morning digest scheduled for each home that the user can edit. Renders nothing. */
export function DigestScheduler(): ReactNode {
  return useHomes()
    .filter(home => home.capabilities.canEdit)
    .map(({ id }) => (
      <HomeScope key={id} value={id}>
        <HomeDigestScheduler homeId={id} />
      </HomeScope>
    ));
}
