import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type MenuAction } from '@/shared/ui';

import type { DatedPhase } from '../../domain/schedule';
import type { PhaseActions } from '../../hooks/usePhaseActions';

interface PhaseMenuSheetProps {
  phase: DatedPhase;
  actions: PhaseActions;
}

export function PhaseMenuSheet({ phase, actions }: PhaseMenuSheetProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { setSheet } = actions;
  const statusAction: MenuAction =
    phase.status === 'pending'
      ? {
          label: t('menu.markDone'),
          icon: CircleCheck,
          onPress: () => actions.requestStatus('done'),
        }
      : {
          label: t('menu.markPending'),
          icon: RotateCcw,
          onPress: () => actions.setStatus('pending'),
        };

  return (
    <ActionSheet
      title={phase.name}
      onClose={() => setSheet(null)}
      actions={[
        { label: t('menu.moveStart'), icon: Calendar, onPress: () => setSheet('start') },
        { label: t('menu.enterDuration'), icon: Timer, onPress: () => setSheet('duration') },
        { label: t('menu.reorder'), icon: ArrowUpDown, onPress: () => setSheet('reorder') },
        { label: t('menu.rename'), icon: Pencil, onPress: () => setSheet('rename') },
        statusAction,
        {
          label: t('menu.delete'),
          icon: Trash,
          tone: 'destructive',
          onPress: actions.requestDeletion,
        },
      ]}
    />
  );
}
