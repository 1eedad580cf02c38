import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/shared/ui';

import { useInvitations } from '../hooks/useInvitations';

/** Goes under a screen's header, so that it also shows to a user without a home. */
export function InvitationBanner(): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { data: invitations = [] } = useInvitations();
  if (invitations.length === 0) return null;

  return (
    <View className="px-gutter pt-3">
      <Banner
        tone="accent"
        icon={MailOpen}
        title={t('invitations.banner', { count: invitations.length })}
        message={invitations.map(({ projectName, homeName }) => projectName ?? homeName).join(', ')}
        onPress={() => navigation.navigate('Invitations')}
      />
    </View>
  );
}
