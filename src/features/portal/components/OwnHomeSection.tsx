import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomes, useSyncEngine } from '@/shared/sync';
import { CardList, ListRow, Section } from '@/shared/ui';

/** Opens each home that the contractor lives in, or offers to create one. */
export function OwnHomeSection(): ReactNode {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const homes = useHomes().filter(home => home.role !== 'contractor');

  return (
    <Section title={t('ownHome.section')}>
      <CardList>
        {homes.map(({ id, name }) => (
          <ListRow
            key={id}
            icon={House}
            tone="info"
            title={name}
            onPress={() => engine.data.selectHome(id)}
          />
        ))}
        {homes.length === 0 && (
          <ListRow
            icon={HousePlus}
            tone="info"
            title={t('ownHome.create')}
            subtitle={t('ownHome.message')}
            onPress={() => navigation.navigate('CreateHome')}
          />
        )}
      </CardList>
    </Section>
  );
}
