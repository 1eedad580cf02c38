import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncEngine, useSyncFailures } from '@/shared/sync';
import {
  Button,
  Card,
  Footer,
  Icon,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  Text,
  TONE_COLORS,
  TONE_FILL_CLASSES,
} from '@/shared/ui';

import { FailureCard } from '../components/FailureCard';
import { PendingEdits } from '../components/PendingEdits';
import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const summary = useSyncSummary();
  const failures = useSyncFailures();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        <Card className="items-center gap-1 p-5">
          <View className={clsx('mb-2 rounded-full p-4', TONE_FILL_CLASSES[summary.tone])}>
            <Icon icon={summary.icon} color={TONE_COLORS[summary.tone]} size={32} />
          </View>
          <Text variant="heading" role="heading" aria-live="polite" className="text-center">
            {summary.title}
          </Text>
          <Text color="muted-foreground" className="text-center">
            {summary.message}
          </Text>
          <Text variant="label" className="pt-2 text-center">
            {summary.lastSyncedText}
          </Text>
        </Card>
        {failures.length > 0 && (
          <Section title={t('sections.failed')}>
            {failures.map(failure => (
              <FailureCard key={failure.cause.id} failure={failure} />
            ))}
          </Section>
        )}
        <PendingEdits />
      </ScrollBody>
      <Footer>
        {summary.isSessionExpired ? (
          <Button label={t('signIn')} onPress={() => navigation.navigate('RenewSession')} />
        ) : (
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('syncNow')}
            isDisabled={!summary.isOnline}
            isBusy={summary.isSyncing}
            onPress={() => engine.syncNow()}
          />
        )}
      </Footer>
    </Screen>
  );
}
