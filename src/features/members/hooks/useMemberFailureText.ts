import { useTranslation } from 'react-i18next';

import { hasErrorCode, useRequestFailureText } from '@/shared/api';

const ERROR_CODES = [
  'already_member',
  'too_many_invitations',
  'collaboration_locked',
  'member_not_found',
  'invitation_not_found',
  'project_not_found',
] as const;

export function useMemberFailureText(): (error: unknown) => string {
  const { t } = useTranslation('members');
  const getGenericText = useRequestFailureText();
  return error => {
    const code = ERROR_CODES.find(candidate => hasErrorCode(error, candidate));
    return code ? t(`errors.${code}`) : getGenericText(error);
  };
}
