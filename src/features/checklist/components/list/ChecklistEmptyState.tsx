import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';

import { EmptyState, Illustration, ScrollBody, useThemeColors } from '@/shared/ui';

import type { StatusFilter } from '../../domain/checklistEntries';

function ChecklistIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Rect x={78} y={26} width={92} height={122} rx={8} />
      <Rect x={106} y={18} width={36} height={16} rx={5} fill={colors.primary} />
      <Path d="M92 60l5 5 9-10M116 61h38M92 88l5 5 9-10M116 89h28M116 117h34" fill="none" />
      <Rect x={93} y={111} width={12} height={12} rx={3} />
      <Rect x={158} y={98} width={58} height={50} rx={4} fill={colors['warning-fill']} />
      <Path d="M179 98v18h16V98M48 148h186" />
    </Illustration>
  );
}

interface ChecklistEmptyStateProps {
  filter: StatusFilter;
  /** Omitted when the project is read-only. */
  onAdd?: () => void;
  onShowAll: () => void;
}

export function ChecklistEmptyState({
  filter,
  onAdd,
  onShowAll,
}: ChecklistEmptyStateProps): ReactNode {
  const { t } = useTranslation('checklist');
  const illustration = <ChecklistIllustration />;
  return (
    <ScrollBody>
      {filter === 'all' ? (
        <EmptyState
          illustration={illustration}
          title={t('empty.title')}
          message={t(onAdd ? 'empty.message' : 'empty.readOnlyMessage')}
          action={onAdd && { label: t('add.title'), icon: Plus, onPress: onAdd }}
        />
      ) : (
        <EmptyState
          illustration={illustration}
          title={t(`emptyFilter.${filter}`)}
          message={t('emptyFilter.message')}
          action={{ label: t('emptyFilter.showAll'), variant: 'secondary', onPress: onShowAll }}
        />
      )}
    </ScrollBody>
  );
}
