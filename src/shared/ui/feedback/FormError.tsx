import type { ReactNode } from 'react';

import { Text } from '../primitives/Text';

/** An error that belongs to no single field. Renders nothing without a `message`. */
export function FormError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text variant="secondary" color="destructive" role="alert" className="text-center">
      {message}
    </Text>
  );
}
