import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { Item, Project, Room } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';
import { useCommit, useHomeReader } from '@/shared/sync';
import { type ButtonProps, type Disclosure, type MenuAction, useDisclosure } from '@/shared/ui';

import {
  buildCalculatedItemCreation,
  buildCalculatorUpdate,
  type Calculation,
} from '../application/buildCalculatorChanges';
import { getQuantitySource } from '../domain/linkedItems';
import { useCalculatedItems } from './useCalculatedItems';
import { useCalculationText } from './useCalculationText';

export interface ApplyAction {
  button: ButtonProps;
  choices: MenuAction[];
  choiceSheet: Disclosure;
}

/** Applies to `targetItem` at once; without one, offers the matching items and a new item. */
export function useApplyAction(
  room: Room,
  calculation: Calculation,
  targetItem: Item | undefined,
): ApplyAction {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const reader = useHomeReader();
  const commit = useCommit();
  const choiceSheet = useDisclosure();
  const { projects, items } = useCalculatedItems();
  const { describeQuantity } = useCalculationText();
  const { calcKind } = calculation.inputs;
  const quantity = describeQuantity(calculation.result);

  const applyToItem = (item: Item): Promise<boolean> => {
    const messageKey = getQuantitySource(item) === 'ordered' ? 'apply.keptOrder' : 'apply.updated';
    return commit(buildCalculatorUpdate(item, calculation), {
      undoMessage: t(messageKey, { name: item.name, quantity }),
    });
  };

  const addToProject = (project: Project): Promise<boolean> => {
    const name = t(`apply.itemName.${calcKind}`, { room: room.name }).slice(0, MAX_NAME_LENGTH);
    const changes = buildCalculatedItemCreation(
      reader,
      { id: createId(), projectId: project.id, name },
      calculation,
    );
    return commit(changes, { undoMessage: t('apply.created', { name, quantity }) });
  };

  const itemsOfKind = items.filter(item => item.calcKind === calcKind);
  const linkedItems = itemsOfKind.filter(item => item.roomId === room.id);
  const roomlessItems = itemsOfKind.filter(
    item => !item.roomId || !reader.getRow('room', item.roomId),
  );
  const itemChoices = (linkedItems.length > 0 ? linkedItems : roomlessItems).map(
    (item): MenuAction => ({
      label:
        projects.length > 1
          ? `${item.name} · ${reader.getRow('project', item.projectId)?.name}`
          : item.name,
      description: t(`apply.current.${getQuantitySource(item)}`, {
        surface: t(`surface.${item.calcSurface}`),
        quantity: describeQuantity(item),
      }),
      icon: ListChecks,
      onPress: () => applyToItem(item),
    }),
  );
  const creationChoices = projects.map((project): MenuAction => ({
    label: t('apply.newItem', { project: project.name }),
    icon: Plus,
    tone: 'info',
    onPress: () => addToProject(project),
  }));

  const getButton = (): ButtonProps => {
    if (targetItem) {
      return {
        label: t('apply.toItem', { name: targetItem.name }),
        onPress: () => applyToItem(targetItem),
      };
    }
    if (projects.length === 0) {
      return {
        label: t('apply.startProject'),
        variant: 'secondary',
        onPress: () => navigation.navigate('NewProject'),
      };
    }
    return {
      label: t(itemChoices.length > 0 ? 'apply.choose' : 'apply.add'),
      onPress: choiceSheet.open,
    };
  };

  return { button: getButton(), choices: [...itemChoices, ...creationChoices], choiceSheet };
}
