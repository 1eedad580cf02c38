import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseEmail } from '@/features/auth';
import { isProjectOpen } from '@/features/schedule';
import { hasErrorCode } from '@/shared/api';
import { useActiveHome, useApi, useRows, useSyncEngine } from '@/shared/sync';
import { showToast, useDiscardGuard, type Choice } from '@/shared/ui';

import type { InvitedRole } from '../domain/members';
import { buildHomeQueryKey } from './useHomeQueryCleanup';
import { useMemberFailureText } from './useMemberFailureText';

interface InviteValues {
  email: string;
  role: InvitedRole;
  projectId: string | null;
}

interface InviteForm {
  control: Control<InviteValues>;
  projectChoices: Choice<string | null>[];
  requestError: string | undefined;
  isSubmitting: boolean;
  submit: () => void;
}

/** `initialProjectId` starts the form on a contractor for that project. */
export function useInviteForm(initialProjectId?: string): InviteForm {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const api = useApi();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const home = useActiveHome();
  const projects = useRows('project').filter(isProjectOpen);
  const getFailureText = useMemberFailureText();

  const schema = z
    .object({
      email: z.string().refine(text => parseEmail(text) !== null, t('invite.emailInvalid')),
      role: z.enum(['cohomeowner', 'contractor']),
      projectId: z.string().nullable(),
    })
    .refine(({ role, projectId }) => role !== 'contractor' || projectId !== null, {
      path: ['projectId'],
      error: t('invite.projectRequired'),
    });
  const { control, formState, handleSubmit, setError } = useForm<InviteValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      email: '',
      role: initialProjectId ? 'contractor' : 'cohomeowner',
      projectId: initialProjectId ?? (projects.length === 1 ? projects[0]?.id : null),
    },
  });
  const markSaved = useDiscardGuard(Boolean(formState.dirtyFields.email));

  const sendInvitation = async ({ email, role, projectId }: InviteValues): Promise<void> => {
    try {
      // A project that was created offline must reach the server first.
      await engine.syncNow();
      const invitation = await api.post('/homes/{homeId}/members', {
        path: { homeId: home?.id ?? '' },
        body: { email: email.trim(), role, projectId: role === 'contractor' ? projectId : null },
      });
      await queryClient.invalidateQueries({ queryKey: buildHomeQueryKey(home, 'members') });
      showToast({ message: t('invite.sent', { email: invitation.email }) });
      markSaved();
      navigation.goBack();
    } catch (error) {
      const field = hasErrorCode(error, 'already_member') ? 'email' : 'root';
      setError(field, { message: getFailureText(error) });
    }
  };

  return {
    control,
    projectChoices: projects.map(({ id, name }) => ({ value: id, label: name })),
    requestError: formState.errors.root?.message,
    isSubmitting: formState.isSubmitting,
    submit: handleSubmit(sendInvitation),
  };
}
