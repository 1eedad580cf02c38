import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '@/shared/ui';

interface AddressCardProps {
  address: string;
  onCopy: () => void;
}

export function AddressCard({ address, onCopy }: AddressCardProps): ReactNode {
  const { t } = useTranslation('mailbox');
  return (
    <Card className="gap-3 p-3.5">
      <Text variant="secondary">{t('address.hint')}</Text>
      <View className="flex-row items-center gap-2 rounded-control bg-muted p-1.5 pl-3">
        <Text
          variant="secondaryStrong"
          color="foreground"
          selectable
          numberOfLines={1}
          className="flex-1"
        >
          {address}
        </Text>
        <Button
          label={t('address.copy')}
          accessibilityLabel={t('address.copyLabel')}
          icon={Copy}
          isCompact
          onPress={onCopy}
        />
      </View>
    </Card>
  );
}
