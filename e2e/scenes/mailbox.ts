import { sendToMailbox, waitUntilProcessed } from '../../dev/mail/mailboxClient';
import { buildForwardedNotice, NEWSLETTER } from '../../dev/mail/sampleMail';
import type { Scene, SceneContext } from '../support/scene';
import type { TestUser } from '../support/users';

async function openMailbox({ page }: SceneContext): Promise<void> {
  await page.getByRole('tab', { name: /^Mailbox/ }).click();
  await page.getByRole('button', { name: 'Copy address' }).waitFor();
}

function createMessageOpener(name: RegExp): Scene['open'] {
  return async context => {
    await openMailbox(context);
    await context.page.getByRole('button', { name }).last().click();
    await context.page.getByRole('button', { name: 'Delete message' }).waitFor();
    await context.page.getByLabel('Loading').waitFor({ state: 'hidden' });
  };
}

async function sendMailNeedingAttention({ api }: TestUser): Promise<void> {
  const order = { vendor: 'Lakeside Appliance', orderNumber: 'LA-550912', itemNames: [] };
  const forwardingRequest = {
    subject: 'Forwarding confirmation',
    text: 'To allow mail to be forwarded to this address, enter the code 482910337.',
  };
  await sendToMailbox(api, NEWSLETTER);
  await sendToMailbox(api, forwardingRequest, 'forwarding-noreply@mail.example');
  await sendToMailbox(api, buildForwardedNotice('cancellation', order));
  await waitUntilProcessed(api);
}

export const scenes: Scene[] = [
  { name: 'messages', isMain: true, open: openMailbox },
  { name: 'empty', user: { home: 'empty' }, open: openMailbox },
  { name: 'needs-attention', prepare: sendMailNeedingAttention, open: openMailbox },
  {
    name: 'offline',
    async open(context) {
      await openMailbox(context);
      await context.device.goOffline();
      await context.page
        .getByRole('button', { name: /offline/i })
        .last()
        .waitFor();
    },
  },
  {
    name: 'how-to-forward',
    async open(context) {
      await openMailbox(context);
      await context.page.getByRole('button', { name: 'How to forward' }).click();
      await context.page.getByText('Copy your address').waitFor();
    },
  },
  { name: 'updated-message', isMain: true, open: createMessageOpener(/^Underlayment.*Matched/) },
  { name: 'delay-message', open: createMessageOpener(/^Shaker cabinets.*Matched/) },
  { name: 'unmatched-message', open: createMessageOpener(/^Harbor Plumbing.*Unmatched/) },
  { name: 'failed-message', open: createMessageOpener(/^Fwd: Scan/) },
  {
    name: 'cancellation',
    prepare: sendMailNeedingAttention,
    open: createMessageOpener(/Order again\?/),
  },
  {
    name: 'choose-items',
    async open(context) {
      await openMailbox(context);
      await context.page.getByRole('button', { name: 'Choose item' }).click();
      await context.page.getByRole('checkbox', { name: /^Kitchen faucet/ }).click();
    },
  },
];
