import type { TFunction } from 'i18next';

import { buildAppLink } from '@/features/notifications';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { LocalNotification } from '@/shared/ports';

import { getProductKey, getProductPath, listRecalledProducts } from '../domain/products';
import { listOpenRecallNumbers } from '../domain/recallState';

/** One notification per product and recall. Its id stays the same when an item becomes an entry. */
export function listRecallNotifications(
  reader: HomeReader,
  t: TFunction<'recalls'>,
): LocalNotification[] {
  return listRecalledProducts(reader).flatMap(product =>
    listOpenRecallNumbers(product).map(recallNumber => ({
      id: `recall.${getProductKey(product)}.${recallNumber}`,
      title: t('banner.possible.title', { name: product.name }),
      body: t('banner.possible.message'),
      link: buildAppLink(getProductPath(product), product.homeId),
    })),
  );
}
