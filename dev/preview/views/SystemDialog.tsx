import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';

interface SystemDialogProps {
  title: string;
  role: 'dialog' | 'alertdialog';
  onDismiss(): void;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

// React bubbles events out of a portal, which would press the control that opened the dialog.
function stopPropagation(event: SyntheticEvent): void {
  event.stopPropagation();
}

/** Draws in the browser's top layer, above the app's own modals, as a system dialog does. */
export function SystemDialog({
  title,
  role,
  onDismiss,
  children,
}: SystemDialogProps): ReactElement {
  return createPortal(
    <dialog
      ref={showModal}
      className="system-dialog"
      role={role}
      aria-label={title}
      onCancel={onDismiss}
      onClick={stopPropagation}
      onKeyDown={stopPropagation}
    >
      <h2>{title}</h2>
      {children}
    </dialog>,
    document.body,
  );
}
