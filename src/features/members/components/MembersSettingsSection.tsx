import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHome } from '@/shared/sync';
import { CardList, ListRow, Section } from '@/shared/ui';

import { useMembers } from '../hooks/useMembers';

/** Opens Members. Renders nothing for a contractor, or without a home. */
export function MembersSettingsSection(): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const home = useActiveHome();
  const { data: members = [] } = useMembers();
  if (!home || home.role === 'contractor') return null;
  const count = new Set(members.flatMap(member => member.userId ?? [])).size;

  return (
    <Section title={t('settings.title')}>
      <CardList>
        <ListRow
          icon={Users}
          tone="accent"
          title={t('title')}
          subtitle={count > 1 ? t('settings.memberCount', { count }) : t('settings.alone')}
          onPress={() => navigation.navigate('Members')}
        />
      </CardList>
    </Section>
  );
}
