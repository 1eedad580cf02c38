import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHomeId, useHomes, useSyncEngine } from '@/shared/sync';
import { Button, OptionSheet, type Choice } from '@/shared/ui';

export function HomeSwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const activeHomeId = useActiveHomeId();
  const options = useHomes().map(({ id, name, role }): Choice<string> => ({
    value: id,
    label: name,
    description: t(`roles.${role}`),
    icon: role === 'contractor' ? HardHat : House,
    tone: role === 'contractor' ? 'warning' : 'info',
  }));

  const addHome = (): void => {
    onClose();
    navigation.navigate('CreateHome');
  };

  return (
    <OptionSheet
      title={t('switcher.title')}
      options={options}
      value={activeHomeId ?? undefined}
      onChange={homeId => engine.data.selectHome(homeId)}
      onClose={onClose}
      footer={
        <Button variant="secondary" icon={Plus} label={t('switcher.add')} onPress={addHome} />
      }
    />
  );
}
