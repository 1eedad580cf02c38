import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { createSession, findSignInCode } from '../../../accounts/devApi';
import { saveSession } from '../../../accounts/storedSession';
import { TEST_LOGINS } from '../../../testLogins';
import type { PanelProps, PanelSection } from '../panelSection';

function LoginControls({ services: { apiUrl, secureStorage } }: PanelProps): ReactElement {
  const { data: latestMail } = useQuery({
    queryKey: ['signInCode'],
    queryFn: () => findSignInCode(apiUrl),
    refetchInterval: 1500,
  });
  const signIn = useMutation({
    mutationFn: async (email: string) =>
      saveSession(secureStorage, await createSession(apiUrl, email)),
    onSuccess: () => location.assign('/app'),
  });

  return (
    <>
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <button key={email} onClick={() => signIn.mutate(email)}>
          {email}
          <small>{description}</small>
        </button>
      ))}
      {signIn.error && <p role="alert">{signIn.error.message}</p>}
      {latestMail && (
        <p>
          <small>Latest sign-in code, for {latestMail.to}</small>
          <output>{latestMail.code}</output>
        </p>
      )}
    </>
  );
}

export const section: PanelSection = { title: 'Test logins', order: 10, Content: LoginControls };
