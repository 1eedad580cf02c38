import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BlockedGroup } from '@/shared/sync';
import { Button, ButtonRow, Card, Text } from '@/shared/ui';

import { useEditDescription } from '../hooks/useEditDescription';
import { useFailureActions } from '../hooks/useFailureActions';

export function FailureCard({ failure }: { failure: BlockedGroup }): ReactNode {
  const { t } = useTranslation('syncStatus');
  const { title, detail } = useEditDescription(failure.cause);
  const { reason, retryEdit, discardEdit } = useFailureActions(failure);
  const heldCount = failure.dependants.length;
  return (
    <Card className="gap-3 p-3.5">
      <View>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      <View>
        <Text variant="bodyMedium" color="destructive">
          {reason}
        </Text>
        {heldCount > 0 && <Text variant="secondary">{t('held', { count: heldCount })}</Text>}
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('discard')}
          accessibilityLabel={t('discardNamed', { name: title })}
          onPress={discardEdit}
        />
        <Button
          isCompact
          icon={RefreshCw}
          label={t('retry')}
          accessibilityLabel={t('retryNamed', { name: title })}
          onPress={retryEdit}
        />
      </ButtonRow>
    </Card>
  );
}
