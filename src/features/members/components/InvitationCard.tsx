import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisplayNameRow } from '@/features/account';
import { Button, ButtonRow, CardList, ListRow } from '@/shared/ui';

import type { ReceivedInvitation } from '../domain/members';
import { useInvitationAnswer } from '../hooks/useInvitations';
import { RoleAccessList } from './RoleAccessList';
import { ROLE_APPEARANCES } from './roleAppearance';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { t } = useTranslation('members');
  const { pendingAnswer, sendAnswer } = useInvitationAnswer(invitation);
  const { homeName, projectName, inviterName } = invitation;
  const role = invitation.role === 'contractor' ? 'contractor' : 'cohomeowner';

  return (
    <CardList>
      <ListRow
        {...ROLE_APPEARANCES[role]}
        title={projectName ? t('invitations.project', { projectName, homeName }) : homeName}
        subtitle={t(`invitations.from.${role}`, {
          name: inviterName || t('invitations.unnamedInviter'),
        })}
      />
      <RoleAccessList role={role} />
      <DisplayNameRow />
      <View className="border-t border-border p-3.5">
        <ButtonRow>
          {(['decline', 'accept'] as const).map(answer => (
            <Button
              key={answer}
              variant={answer === 'accept' ? 'primary' : 'secondary'}
              label={t(`invitations.${answer}.label`)}
              isBusy={pendingAnswer === answer}
              isDisabled={pendingAnswer !== undefined && pendingAnswer !== answer}
              onPress={() => sendAnswer(answer)}
            />
          ))}
        </ButtonRow>
      </View>
    </CardList>
  );
}
