import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';

import { useMutedCategories, useNotificationPermission } from '@/features/notifications';
import { useToday } from '@/shared/ports';
import { useActiveHome, useHomeReader } from '@/shared/sync';
import { Banner } from '@/shared/ui';

import { listDigests } from '../domain/digest';
import { useDigestDismissal } from '../hooks/useDigestDismissal';
import { useDigestText } from '../hooks/useDigestText';

/** Today's digest, in place of the notification on a phone that has denied notifications. */
export function DigestBanner(): ReactNode {
  const reader = useHomeReader();
  const capabilities = useActiveHome()?.capabilities;
  const today = useToday();
  const describeDigest = useDigestText();
  const { permission } = useNotificationPermission();
  const isMuted = useMutedCategories()?.includes('digest') ?? true;
  const { isDismissed, dismiss } = useDigestDismissal(today);
  if (!capabilities?.canEdit || permission !== 'denied' || isMuted || isDismissed) return null;

  const [digest] = listDigests(reader, today, 1, capabilities);
  if (!digest) return null;
  const { title, body } = describeDigest(digest);
  return <Banner tone="info" icon={Sunrise} title={title} message={body} onDismiss={dismiss} />;
}
