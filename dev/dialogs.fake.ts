import type { ConfirmationRequest, Dialogs } from '@/shared/ports';

export interface FakeDialogs extends Dialogs {
  requests: ConfirmationRequest[];
  /** Sets the answer to every later dialog. The default is to confirm. */
  setAnswer(isConfirmed: boolean): void;
}

export function createFakeDialogs(): FakeDialogs {
  const requests: ConfirmationRequest[] = [];
  let isConfirmed = true;

  return {
    requests,
    async confirm(request) {
      requests.push(request);
      return isConfirmed;
    },
    setAnswer(value) {
      isConfirmed = value;
    },
  };
}
