import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { IconComponent, Tone } from '@/shared/ui';

import type { MailMessage, MailOutcome } from '../domain/mailMessage';

interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

export const OUTCOME_APPEARANCES: Record<MailOutcome, Appearance> = {
  pending: { icon: Hourglass, tone: 'neutral' },
  updated: { icon: MailCheck, tone: 'success' },
  unchanged: { icon: MailCheck, tone: 'success' },
  cancellation_requested: { icon: PackageX, tone: 'destructive' },
  no_match: { icon: MailQuestionMark, tone: 'warning' },
  other_sender: { icon: MailWarning, tone: 'warning' },
  duplicate: { icon: Copy, tone: 'neutral' },
  not_an_order: { icon: Mail, tone: 'neutral' },
  undone: { icon: Undo2, tone: 'neutral' },
  unreadable: { icon: MailX, tone: 'destructive' },
};

const STATUS_APPEARANCES: Record<NonNullable<MailMessage['extracted']['status']>, Appearance> = {
  ordered: { icon: ShoppingBag, tone: 'accent' },
  shipped: { icon: Truck, tone: 'info' },
  delivered: { icon: PackageCheck, tone: 'success' },
  delayed: { icon: ClockAlert, tone: 'warning' },
  cancelled: { icon: PackageX, tone: 'destructive' },
};

/** A message that updated an item shows the order's status; any other shows its outcome. */
export function getMessageAppearance({ outcome, extracted }: MailMessage): Appearance {
  return outcome === 'updated' && extracted.status
    ? STATUS_APPEARANCES[extracted.status]
    : OUTCOME_APPEARANCES[outcome];
}
