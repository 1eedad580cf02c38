import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import { Banner, Card, CardList, LoadingState, Section, Text } from '@/shared/ui';

import { hasOrderDetails, type MailMessage } from '../domain/mailMessage';
import type { MailMessageViewModel } from '../hooks/useMailMessageScreen';
import { FieldRow } from './FieldRow';
import { ForwardingSteps } from './ForwardingSteps';
import { OUTCOME_APPEARANCES } from './messageAppearance';
import { MessageItems } from './MessageItems';

const EXTRACTED_FIELDS = [
  'vendor',
  'status',
  'deliveryEstimate',
  'orderNumber',
  'carrier',
  'trackingNumber',
] as const;

interface MessageDetailsProps {
  message: MailMessage;
  model: MailMessageViewModel;
}

export function MessageDetails({ message, model }: MessageDetailsProps): ReactNode {
  const { t } = useTranslation('mailbox');
  const { clock } = useServices();
  const formatters = useFormatters();
  const { outcome, extracted, senderAddress: sender } = message;
  const time = formatters.elapsedTime(Date.parse(message.receivedAt), clock.now());
  const text = model.text ?? (model.hasFailed ? t('message.textNeedsConnection') : undefined);
  return (
    <>
      <View className="gap-1">
        <Text variant="heading" role="heading">
          {message.subject || t('noSubject')}
        </Text>
        <Text variant="secondary">{t('message.received', { sender, time })}</Text>
      </View>
      <Banner
        {...OUTCOME_APPEARANCES[outcome]}
        title={t(`outcome.${outcome}.title`)}
        message={t(`outcome.${outcome}.message`, { sender })}
      />
      {outcome === 'unreadable' && model.verifiedSender && (
        <Section title={t('help.title')}>
          <ForwardingSteps email={model.verifiedSender} />
        </Section>
      )}
      <MessageItems message={message} model={model} />
      {hasOrderDetails(message) && (
        <Section title={t('message.details')}>
          <CardList>
            {EXTRACTED_FIELDS.filter(field => extracted[field] !== null).map(field => (
              <FieldRow
                key={field}
                field={field}
                previousValue={null}
                newValue={extracted[field]}
              />
            ))}
          </CardList>
        </Section>
      )}
      {text !== '' && (
        <Section title={t('message.text')}>
          <Card className="p-3.5">
            {text === undefined ? <LoadingState /> : <Text selectable>{text}</Text>}
          </Card>
        </Section>
      )}
    </>
  );
}
