import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameRow } from '@/features/account';
import { useIsOnline } from '@/shared/sync';
import {
  Button,
  CardList,
  Footer,
  FormError,
  ScrollBody,
  SegmentedControl,
  SelectField,
  Text,
  TextField,
  useFormField,
} from '@/shared/ui';

import type { InvitedRole } from '../domain/members';
import { useInviteForm } from '../hooks/useInviteForm';
import { RoleAccessList } from './RoleAccessList';

const ROLES: readonly InvitedRole[] = ['cohomeowner', 'contractor'];
const MAX_EMAIL_LENGTH = 254;

export function InviteForm({ projectId }: { projectId?: string }): ReactNode {
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();
  const { control, projectChoices, requestError, isSubmitting, submit } = useInviteForm(projectId);
  const emailField = useFormField(control, 'email');
  const roleField = useFormField(control, 'role');
  const projectField = useFormField(control, 'projectId');

  return (
    <>
      <ScrollBody>
        <SegmentedControl
          label={t('invite.role')}
          options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        <TextField
          label={t('invite.email')}
          hint={t('invite.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_EMAIL_LENGTH}
          {...emailField}
        />
        {roleField.value === 'contractor' &&
          (projectChoices.length > 0 ? (
            <SelectField label={t('invite.project')} options={projectChoices} {...projectField} />
          ) : (
            <FormError message={t('invite.noProject')} />
          ))}
        <CardList>
          <DisplayNameRow />
        </CardList>
        <CardList>
          <RoleAccessList role={roleField.value} />
        </CardList>
      </ScrollBody>
      <Footer>
        {isOnline ? (
          <FormError message={requestError} />
        ) : (
          <Text variant="secondary" className="text-center">
            {t('invite.offline')}
          </Text>
        )}
        <Button
          icon={Send}
          label={t('invite.submit')}
          isDisabled={!isOnline}
          isBusy={isSubmitting}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
