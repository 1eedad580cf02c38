import { addDays } from '@/shared/domain/calendarDate';
import { updateRow } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';

import { HomeClient } from '../accounts/homeClient';
import { sendToMailbox, waitUntilProcessed } from '../mail/mailboxClient';
import { buildForwardedNotice, EMPTY_SCAN, type SampleOrder } from '../mail/sampleMail';
import type { OnlineDemoContext } from './context';

const CABINET_DELAY_DAYS = 7;
const FAUCET_LEAD_TIME_DAYS = 9;

export const after = ['planning', 'forecast', 'deliveries'];

function toOrder(item: Item): SampleOrder {
  return {
    vendor: item.vendor ?? '',
    orderNumber: item.orderNumber ?? '',
    itemNames: [item.name],
    arrivalDate: item.deliveryEstimate,
    carrier: item.carrier,
    trackingNumber: item.trackingNumber,
  };
}

/** Takes two items back a step, then forwards the notices that restore them. */
export async function seedOnline(context: OnlineDemoContext): Promise<void> {
  const { api, reader, getId, today } = context;
  const cabinets = reader.getRow('item', getId('item.cabinets'));
  const underlayment = reader.getRow('item', getId('item.underlayment'));
  if (!cabinets?.deliveryEstimate || !underlayment) {
    throw new Error('The demo home needs "item.cabinets" with an estimate and "item.underlayment"');
  }
  const home = new HomeClient(api, context);
  await home.pullRows();
  await home.commit([
    updateRow('item', cabinets.id, {
      deliveryEstimate: addDays(cabinets.deliveryEstimate, -CABINET_DELAY_DAYS),
    }),
    updateRow('item', underlayment.id, {
      status: 'ordered',
      carrier: null,
      trackingNumber: null,
      deliveryEstimate: null,
    }),
  ]);

  const faucetOrder = {
    vendor: 'Harbor Plumbing',
    orderNumber: 'HP-8054',
    itemNames: ['Pull-down faucet, brushed brass'],
    arrivalDate: addDays(today, FAUCET_LEAD_TIME_DAYS),
  };
  for (const mail of [
    EMPTY_SCAN,
    buildForwardedNotice('shipment', toOrder(underlayment)),
    buildForwardedNotice('delay', toOrder(cabinets)),
    buildForwardedNotice('confirmation', faucetOrder),
  ]) {
    await sendToMailbox(api, mail);
  }
  await waitUntilProcessed(api);
}
