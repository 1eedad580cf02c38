import clsx from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  listTemplateItems,
  type ProjectTemplate,
  TEMPLATE_APPEARANCES,
} from '@/features/templates';
import { Badge, Icon, IconTile, Text, useTextMinWidth } from '@/shared/ui';

interface TemplateOptionProps {
  template: ProjectTemplate;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function TemplateOption({
  template,
  isSelected,
  isLocked,
  onPress,
}: TemplateOptionProps): ReactNode {
  const { t } = useTranslation('templates');
  const minWidth = useTextMinWidth(128);
  const title = t(`title.${template.key}`);
  const size = t('size', {
    phaseCount: template.phases.length,
    itemCount: listTemplateItems(template).length,
  });
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, size, isLocked && t('upgrade')].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={minWidth}
      className={clsx(
        'grow basis-2/5 gap-2.5 rounded-card bg-card active:opacity-70',
        isSelected ? 'border-2 border-primary p-[13px]' : 'border border-border p-3.5',
      )}
    >
      <View className="flex-row flex-wrap items-start justify-between gap-1">
        <IconTile {...TEMPLATE_APPEARANCES[template.key]} />
        {isSelected && <Icon icon={CircleCheck} color="primary" size={22} />}
        {isLocked && <Badge tone="accent" icon={Lock} label={t('upgrade')} />}
      </View>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="label">{size}</Text>
      </View>
    </Pressable>
  );
}
