import type { ReactNode } from 'react';

import { CardList } from '../lists/CardList';
import { ListRow } from '../lists/ListRow';
import type { IconComponent } from '../primitives/Icon';
import type { Tone } from '../theme/tones';
import { Sheet } from './Sheet';
import { useSheetDismissal } from './useSheetDismissal';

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
  const { sheetProps, runAfterDismissal } = useSheetDismissal();
  const chooseAction = (action: MenuAction): void =>
    runAfterDismissal(() => {
      onClose();
      action.onPress();
    });

  return (
    <Sheet title={title} message={message} onClose={onClose} {...sheetProps}>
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
