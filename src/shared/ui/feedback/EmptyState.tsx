import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../primitives/Button';
import { Text } from '../primitives/Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="gap-5 pt-4">
      {illustration}
      <View className="gap-2">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted-foreground" className="px-3 text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
