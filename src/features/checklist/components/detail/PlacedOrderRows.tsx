import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRow, EditableRow, TextRow } from '@/shared/ui';

import { abbreviateTracking, buildTrackingUrl } from '../../domain/carriers';
import { isInTransit } from '../../domain/itemSignal';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { TrackingSheet } from '../editors/TrackingSheet';
import { ExternalLinkRow } from './ExternalLinkRow';

export function PlacedOrderRows({ editor }: { editor: ItemEditor }): ReactNode {
  const { t } = useTranslation('checklist');
  const { item, isReadOnly, updateItem } = editor;
  const trackingUrl = buildTrackingUrl(item.carrier, item.trackingNumber);
  return (
    <>
      <TextRow
        label={t('order.number')}
        value={item.orderNumber}
        isReadOnly={isReadOnly}
        message={t('order.numberMessage')}
        inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
        onSave={orderNumber => updateItem({ orderNumber })}
      />
      <DateRow
        label={t('order.date')}
        value={item.orderDate}
        isReadOnly={isReadOnly}
        onChange={orderDate => updateItem({ orderDate })}
      />
      {isInTransit(item) && (
        <DateRow
          label={t('order.deliveryEstimate')}
          value={item.deliveryEstimate}
          isReadOnly={isReadOnly}
          onChange={deliveryEstimate => updateItem({ deliveryEstimate })}
          onClear={() => updateItem({ deliveryEstimate: null })}
        />
      )}
      <EditableRow
        label={t('order.tracking')}
        valueText={
          isReadOnly ? item.trackingNumber : abbreviateTracking(item.carrier, item.trackingNumber)
        }
        isReadOnly={isReadOnly}
        renderSheet={close => <TrackingSheet editor={editor} onClose={close} />}
      />
      {trackingUrl && (
        <ExternalLinkRow label={t('order.track', { carrier: item.carrier })} url={trackingUrl} />
      )}
    </>
  );
}
