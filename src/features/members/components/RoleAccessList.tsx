import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/ui';

import type { InvitedRole } from '../domain/members';

const GROUPS = [
  { key: 'allowed', icon: Check, color: 'success' },
  { key: 'denied', icon: X, color: 'destructive' },
] as const;

/** Says what `role` can and cannot do, to the inviter and to the invited user alike. */
export function RoleAccessList({ role }: { role: InvitedRole }): ReactNode {
  const { t } = useTranslation('members');
  return GROUPS.map(({ key, icon, color }) => (
    <View key={key} className="gap-2 border-t border-border p-3.5">
      <Text variant="secondaryStrong" role="heading">
        {t(`access.${role}.${key}Title`)}
      </Text>
      {t(`access.${role}.${key}`, { returnObjects: true }).map(line => (
        <View key={line} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon icon={icon} color={color} size={16} strokeWidth={2.5} />
          </View>
          <Text variant="secondary" color="foreground" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
    </View>
  ));
}
