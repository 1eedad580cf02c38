import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer, Icon, IconButton, Text, TextField } from '@/shared/ui';

import type { QuickAdd } from '../hooks/useQuickAdd';

export function QuickAddFooter({ quickAdd }: { quickAdd: QuickAdd }): ReactNode {
  const { t } = useTranslation('todos');
  const { parent } = quickAdd;
  return (
    <Footer>
      {parent && (
        <View className="-mb-1 -mt-2 flex-row items-center gap-2">
          <Icon icon={CornerDownRight} color="primary" size={16} />
          <Text variant="secondaryStrong" color="primary" numberOfLines={1} className="flex-1">
            {t('quickAdd.parent', { title: parent.title })}
          </Text>
          <IconButton
            icon={X}
            label={t('quickAdd.finishSubtasks')}
            onPress={() => quickAdd.setParentId(null)}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {/* The key remounts the field for each parent, which applies `autoFocus` again. */}
          <TextField
            key={parent?.id}
            autoFocus={parent !== undefined}
            label={t(parent ? 'quickAdd.subtaskLabel' : 'quickAdd.label')}
            placeholder={t(parent ? 'quickAdd.subtaskPlaceholder' : 'quickAdd.placeholder')}
            value={quickAdd.title}
            onChange={quickAdd.setTitle}
            onSubmit={quickAdd.submit}
          />
        </View>
        <IconButton
          isFilled
          icon={Plus}
          color="primary"
          label={t(parent ? 'quickAdd.submitSubtask' : 'quickAdd.submit')}
          isDisabled={!quickAdd.canSubmit}
          onPress={quickAdd.submit}
        />
      </View>
    </Footer>
  );
}
