import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { CardList } from '../lists/CardList';
import { ListRow } from '../lists/ListRow';
import type { IconComponent } from '../primitives/Icon';
import type { Tone } from '../theme/tones';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconComponent;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** Calls `onClose`, then the chosen action. */
export function ActionSheet({ title, message, actions, onClose }: ActionSheetProps): ReactNode {
  const [chosenAction, setChosenAction] = useState<MenuAction | null>(null);

  const runAction = (action: MenuAction | null): void => {
    onClose();
    action?.onPress();
  };
  // iOS cannot present a picker, a share sheet or another modal until this one is dismissed.
  const chooseAction = Platform.OS === 'ios' ? setChosenAction : runAction;

  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      visible={!chosenAction}
      onDismiss={chosenAction ? () => runAction(chosenAction) : undefined}
    >
      <CardList>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            titleColor={action.tone === 'destructive' ? 'destructive' : undefined}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
