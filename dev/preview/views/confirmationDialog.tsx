import { createRoot } from 'react-dom/client';

import type { ConfirmationRequest, Dialogs } from '@/shared/ports';

import { SystemDialog } from './SystemDialog';

function showConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const root = createRoot(document.createElement('div'));

  return new Promise(resolve => {
    function closeDialog(isConfirmed: boolean): void {
      root.unmount();
      resolve(isConfirmed);
    }

    root.render(
      <SystemDialog title={request.title} role="alertdialog" onDismiss={() => closeDialog(false)}>
        {request.message && <p>{request.message}</p>}
        <footer>
          <button onClick={() => closeDialog(false)}>{request.cancelLabel}</button>
          <button
            className={request.isDestructive ? 'destructive' : 'confirm'}
            onClick={() => closeDialog(true)}
          >
            {request.confirmLabel}
          </button>
        </footer>
      </SystemDialog>,
    );
  });
}

export const browserDialogs: Dialogs = { confirm: showConfirmation };
