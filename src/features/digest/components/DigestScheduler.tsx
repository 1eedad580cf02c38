import { useCallback, type ReactNode } from 'react';

import { buildAppLink, getMorningTime, useScheduledNotifications } from '@/features/notifications';
import { useToday } from '@/shared/ports';
import { HomeScope, useHomeReader, useHomes, type HomeDetails } from '@/shared/sync';

import { listDigests } from '../domain/digest';
import { useDigestText } from '../hooks/useDigestText';

/** Digests continue for this long without the app being opened. */
const SCHEDULED_DAY_COUNT = 14;

interface HomeDigestSchedulerProps {
  home: HomeDetails;
  shouldNameHome: boolean;
}

function HomeDigestScheduler({ home, shouldNameHome }: HomeDigestSchedulerProps): null {
  const reader = useHomeReader();
  const today = useToday();
  const describeDigest = useDigestText();
  const listNotifications = useCallback(
    () =>
      listDigests(reader, today, SCHEDULED_DAY_COUNT, home.capabilities).map(digest => ({
        id: `digest:${home.id}:${digest.date}`,
        triggerAt: getMorningTime(digest.date),
        link: buildAppLink('home', home.id),
        ...describeDigest(digest, shouldNameHome ? home.name : undefined),
      })),
    [describeDigest, home, reader, shouldNameHome, today],
  );
  useScheduledNotifications('digest', listNotifications);
  return null;
}

/** Keeps a morning digest scheduled for each home that the user can edit. Renders nothing. */
export function DigestScheduler(): ReactNode {
  const homes = useHomes().filter(home => home.capabilities.canEdit);
  return homes.map(home => (
    <HomeScope key={home.id} value={home.id}>
      <HomeDigestScheduler home={home} shouldNameHome={homes.length > 1} />
    </HomeScope>
  ));
}
