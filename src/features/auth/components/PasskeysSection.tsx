import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestFailureText } from '@/shared/api';
import { toCalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import { CardList, IconButton, ListRow, Section } from '@/shared/ui';

import {
  usePasskeyList,
  usePasskeyRegistration,
  usePasskeyRemoval,
  type Passkey,
} from '../hooks/usePasskeys';

function PasskeyRow({
  passkey: { id, name, createdAt, lastUsedAt },
}: {
  passkey: Passkey;
}): ReactNode {
  const { t } = useTranslation('auth');
  const format = useFormatters();
  const removePasskey = usePasskeyRemoval();
  const date = format.date(toCalendarDate(Date.parse(lastUsedAt ?? createdAt)));
  return (
    <ListRow
      icon={KeyRound}
      tone="success"
      title={name}
      subtitle={t(lastUsedAt ? 'passkeys.lastUsed' : 'passkeys.addedOn', { date })}
      trailingControl={
        <IconButton
          icon={Trash}
          label={t('passkeys.remove', { name })}
          onPress={() => removePasskey(id)}
        />
      }
    />
  );
}

export function PasskeysSection(): ReactNode {
  const { t } = useTranslation('auth');
  const canAdd = useServices().passkeys.isSupported();
  const getFailureText = useRequestFailureText();
  const { data: passkeys, error, refetch } = usePasskeyList();
  const { isAdding, addPasskey } = usePasskeyRegistration();
  if (!canAdd && !passkeys?.length) return null;
  return (
    <Section title={t('passkeys.title')}>
      <CardList>
        {passkeys?.map(passkey => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
        {error && !passkeys && (
          <ListRow
            icon={CloudOff}
            title={t('passkeys.loadFailed')}
            subtitle={getFailureText(error)}
            onPress={refetch}
          />
        )}
        {canAdd && (
          <ListRow
            icon={Plus}
            tone="info"
            title={t('passkeys.add')}
            subtitle={t('passkeys.description')}
            onPress={isAdding ? undefined : addPasskey}
          />
        )}
      </CardList>
    </Section>
  );
}
