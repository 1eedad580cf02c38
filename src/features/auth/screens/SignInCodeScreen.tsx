import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, StackHeader } from '@/shared/ui';

import { CodeStep } from '../components/CodeStep';

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <CodeStep email={route.params.email} />
    </Screen>
  );
}
