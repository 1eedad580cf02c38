import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomeGate } from '@/features/homes';
import { SyncIndicator } from '@/features/sync-status';
import {
  EmptyState,
  FilterBar,
  FloatingButton,
  Screen,
  ScrollBody,
  TabHeader,
  useDisclosure,
} from '@/shared/ui';

import { NewEntryFlow } from '../components/list/NewEntryFlow';
import { RecordsPlanBanner } from '../components/list/RecordsPlanBanner';
import { RoomSections } from '../components/list/RoomSections';
import { RecordsIllustration } from '../components/RecordsIllustration';
import { useRecordsOverview } from '../hooks/useRecordsOverview';

/** `headerButtons` holds the icon buttons of features above this one, such as search and export. */
export function RecordsScreen({ headerButtons }: { headerButtons?: ReactNode }): ReactNode {
  const { t } = useTranslation('records');
  const overview = useRecordsOverview();
  const typeSheet = useDisclosure();
  const { canAdd, roomChoices, roomId } = overview;
  const addAction = { label: t('list.add'), icon: Plus, onPress: typeSheet.open };

  return (
    <Screen>
      <TabHeader title={t('title')} subtitle={overview.summary}>
        {headerButtons}
      </TabHeader>
      <SyncIndicator />
      <HomeGate>
        {roomChoices.length > 0 ? (
          <>
            <View className="pt-2">
              <FilterBar
                label={t('field.room')}
                options={roomChoices}
                value={roomId}
                onChange={overview.selectRoom}
              />
            </View>
            <ScrollBody key={roomId} hasFloatingButton={canAdd} onRefresh={overview.refresh}>
              <RecordsPlanBanner />
              <RoomSections roomId={roomId} sections={overview.sections} />
            </ScrollBody>
            {canAdd && <FloatingButton label={addAction.label} onPress={addAction.onPress} />}
          </>
        ) : (
          <ScrollBody>
            <EmptyState
              illustration={<RecordsIllustration />}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={canAdd ? addAction : undefined}
            />
          </ScrollBody>
        )}
      </HomeGate>
      <NewEntryFlow typeSheet={typeSheet} roomId={roomId} onCreated={overview.showNewEntry} />
    </Screen>
  );
}
