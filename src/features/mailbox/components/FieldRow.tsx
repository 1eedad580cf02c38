import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/shared/ui';

import type { ItemFieldChange } from '../domain/mailMessage';
import { useMessageText } from '../hooks/useMessageText';

/** A field's value, with the one that it replaced. */
export function FieldRow({ field, previousValue, newValue }: ItemFieldChange): ReactNode {
  const { t } = useTranslation('mailbox');
  const { formatValue } = useMessageText();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border px-3.5 py-3.5">
      <Text color="muted-foreground">{t(`fields.${field}`)}</Text>
      <View className="max-w-full grow items-end">
        <Text variant="bodyStrong" selectable className="max-w-full text-right">
          {newValue === null ? t('message.removed') : formatValue(field, newValue)}
        </Text>
        {previousValue !== null && (
          <Text variant="label" className="max-w-full text-right">
            {t('message.previousValue', { value: formatValue(field, previousValue) })}
          </Text>
        )}
      </View>
    </View>
  );
}
