import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/ports';
import { useApi } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { useMailboxRequest } from './useMailboxRequest';
import { useMessageText } from './useMessageText';

export interface MessageActions {
  isBusy: boolean;
  /** Resolves to whether the message was assigned. */
  assignItems: (itemIds: readonly string[]) => Promise<boolean>;
  confirmCancellation: (itemIds: readonly string[]) => Promise<void>;
  dismissMessage: () => Promise<void>;
  undoChanges: () => Promise<void>;
  /** Asks first, and resolves to whether the message was deleted. */
  deleteMessage: () => Promise<boolean>;
}

export function useMessageActions(messageId: string): MessageActions {
  const { t } = useTranslation(['mailbox', 'common']);
  const { dialogs } = useServices();
  const api = useApi();
  const { isBusy, send } = useMailboxRequest();
  const { getTitle } = useMessageText();
  const path = { message_id: messageId };

  async function undoChanges(): Promise<void> {
    if (await send(() => api.post('/mailbox/messages/{message_id}/undo', { path }))) {
      showToast({ message: t('actions.undone') });
    }
  }

  function offerUndo(message: string): void {
    showToast({ message, action: { label: t('common:undo'), onPress: undoChanges } });
  }

  return {
    isBusy,
    undoChanges,

    async assignItems(itemIds) {
      const body = { itemIds: [...itemIds] };
      const message = await send(() =>
        api.post('/mailbox/messages/{message_id}/assign', { path, body }),
      );
      if (message) offerUndo(t('actions.assigned', { name: getTitle(message) }));
      return message !== undefined;
    },

    async confirmCancellation(itemIds) {
      const body = { itemIds: [...itemIds] };
      const message = await send(() =>
        api.post('/mailbox/messages/{message_id}/confirm-cancellation', { path, body }),
      );
      if (message) offerUndo(t('actions.reordered'));
    },

    async dismissMessage() {
      await send(() => api.post('/mailbox/messages/{message_id}/dismiss', { path }));
    },

    async deleteMessage() {
      const isConfirmed = await dialogs.confirm({
        title: t('actions.deleteTitle'),
        message: t('actions.deleteMessage'),
        confirmLabel: t('common:delete'),
        cancelLabel: t('common:cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      const request = (): Promise<unknown> =>
        api.delete('/mailbox/messages/{message_id}', { path });
      return (await send(() => request().then(() => true))) ?? false;
    },
  };
}
