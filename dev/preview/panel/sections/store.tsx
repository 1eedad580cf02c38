import moment from 'moment';
import type { ReactElement } from 'react';

import { createEntitlement } from '../../../billing.fake';
import { updateSettings, useDeviceSettings } from '../../settingsStore';
import type { PanelSection } from '../panelSection';
import { SettingSelect } from '../SettingSelect';

function setSubscribed(isSubscribed: boolean): void {
  const expiresAt = moment().add(1, 'year').valueOf();
  updateSettings({
    entitlement: isSubscribed ? createEntitlement('paid_yearly', expiresAt) : null,
  });
}

function StoreControls(): ReactElement {
  const isSubscribed = useDeviceSettings(settings => settings.entitlement !== null);

  return (
    <>
      <SettingSelect
        label="Next purchase"
        name="purchaseOutcome"
        options={{ Succeeds: 'succeed', 'Is cancelled': 'cancel', Fails: 'fail' }}
      />
      <label>
        Has a subscription to restore
        <input
          type="checkbox"
          checked={isSubscribed}
          onChange={event => setSubscribed(event.target.checked)}
        />
      </label>
    </>
  );
}

export const section: PanelSection = { title: 'App store', order: 50, Content: StoreControls };
