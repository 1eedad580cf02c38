import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import { useRow, useSessionUser, type HomeDetails } from '@/shared/sync';
import { ActionSheet, Badge, ListRow, useDisclosure, type MenuAction } from '@/shared/ui';

import {
  getMemberName,
  isInvitationExpired,
  listMemberActions,
  type Member,
  type MemberAction,
} from '../domain/members';
import { useMemberAction } from '../hooks/useMemberAction';
import { ROLE_APPEARANCES } from './roleAppearance';

const ACTION_APPEARANCES: Record<MemberAction, Pick<MenuAction, 'icon' | 'tone'>> = {
  resend: { icon: Send, tone: 'info' },
  cancel: { icon: MailX, tone: 'destructive' },
  transfer: { icon: Crown, tone: 'info' },
  revoke: { icon: UserMinus, tone: 'destructive' },
  leave: { icon: LogOut, tone: 'destructive' },
};

export function MemberRow({ member, home }: { member: Member; home: HomeDetails }): ReactNode {
  const { t } = useTranslation('members');
  const format = useFormatters();
  const { clock } = useServices();
  const user = useSessionUser();
  const project = useRow('project', member.projectId);
  const runAction = useMemberAction();
  const sheet = useDisclosure();

  const name = getMemberName(member);
  const roleText = [t(`roles.${member.role}`), project?.name].filter(Boolean).join(' · ');
  const isExpired = isInvitationExpired(member, clock.now());
  const expiryText =
    member.expiresAt &&
    !isExpired &&
    t('list.expires', { date: format.date(toCalendarDate(Date.parse(member.expiresAt))) });
  const actions = listMemberActions(member, home, user.id).map(action => ({
    ...ACTION_APPEARANCES[action],
    label: t(`actions.${action}.label`),
    onPress: () => runAction(action, member),
  }));

  return (
    <>
      <ListRow
        {...(member.status === 'invited' ? { icon: Mail } : ROLE_APPEARANCES[member.role])}
        title={member.userId === user.id ? t('name.self') : name}
        subtitle={expiryText ? `${roleText}\n${expiryText}` : roleText}
        trailing={isExpired ? <Badge tone="warning" label={t('list.expired')} /> : undefined}
        onPress={actions.length > 0 ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={name}
          message={member.displayName && member.email}
          actions={actions}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
