import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SelectField, useDisclosure, type FieldProps } from '@/shared/ui';

import { useProfessionals } from '../hooks/useProfessionals';
import { ProfessionalSheet } from './ProfessionalSheet';

interface ProfessionalFieldProps extends Omit<FieldProps<string | null>, 'label'> {
  projectId: string;
}

/** Chooses a professional's id, or adds a professional to `projectId` and chooses them. */
export function ProfessionalField({ projectId, ...field }: ProfessionalFieldProps): ReactNode {
  const { t } = useTranslation(['professionals', 'common']);
  const sheet = useDisclosure();
  const choices = useProfessionals().map(({ id, name, trade }) => ({
    value: id,
    label: name,
    description: trade,
  }));

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SelectField<string | null>
          label={t('field')}
          options={[...choices, { value: null, label: t('common:none') }]}
          {...field}
        />
      </View>
      <IconButton isFilled icon={UserPlus} color="primary" label={t('add')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ProfessionalSheet projectId={projectId} onCreate={field.onChange} onClose={sheet.close} />
      )}
    </View>
  );
}
