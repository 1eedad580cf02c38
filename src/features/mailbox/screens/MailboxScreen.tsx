import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeGate } from '@/features/homes';
import { SyncIndicator } from '@/features/sync-status';
import {
  Banner,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  MenuButton,
  Screen,
  ScrollBody,
  Section,
  Sheet,
  TabHeader,
  useDisclosure,
} from '@/shared/ui';

import { AddressCard } from '../components/AddressCard';
import { ForwardingSteps } from '../components/ForwardingSteps';
import { MailIllustration } from '../components/MailIllustration';
import { MessageList } from '../components/MessageList';
import { useMailboxScreen, type MailboxViewModel } from '../hooks/useMailboxScreen';

function MailboxContent({ model }: { model: MailboxViewModel }): ReactNode {
  const { t } = useTranslation(['mailbox', 'common']);
  const { mailbox } = model;
  if (mailbox === undefined) {
    return (
      <ScrollBody>
        {model.hasFailed ? <ErrorState onRetry={model.refresh} /> : <LoadingState />}
      </ScrollBody>
    );
  }

  const header = (
    <>
      {model.hasFailed && model.isOnline && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={t('refreshFailed')}
          message={t('common:tryAgain')}
          onPress={model.refresh}
        />
      )}
      <AddressCard address={mailbox.address} onCopy={model.copyAddress} />
    </>
  );
  if (model.entries.length === 0) {
    return (
      <ScrollBody onRefresh={model.refresh}>
        {header}
        <EmptyState
          illustration={<MailIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
        />
        <Section title={t('help.title')}>
          <ForwardingSteps email={mailbox.verifiedSender} />
        </Section>
      </ScrollBody>
    );
  }
  return (
    <MessageList
      entries={model.entries}
      header={header}
      isLoadingMore={model.isLoadingMore}
      onRefresh={model.refresh}
      onEndReached={model.loadMore}
    />
  );
}

export function MailboxScreen(): ReactNode {
  const { t } = useTranslation('mailbox');
  const model = useMailboxScreen();
  const help = useDisclosure();
  const replaceAction = {
    label: t('address.replace'),
    description: t('address.replaceHint'),
    icon: RefreshCw,
    onPress: model.replaceAddress,
  };
  return (
    <Screen>
      <TabHeader title={t('title')} subtitle={model.subtitle}>
        {model.mailbox && (
          <>
            <IconButton icon={CircleQuestionMark} label={t('help.title')} onPress={help.open} />
            <MenuButton title={t('title')} actions={[replaceAction]} />
          </>
        )}
      </TabHeader>
      <SyncIndicator />
      <HomeGate>
        <MailboxContent model={model} />
      </HomeGate>
      {help.isOpen && model.mailbox && (
        <Sheet title={t('help.title')} onClose={help.close}>
          <ForwardingSteps email={model.mailbox.verifiedSender} />
        </Sheet>
      )}
    </Screen>
  );
}
