import { useQuery } from '@tanstack/react-query';
import moment from 'moment';
import type { ReactElement } from 'react';

import type { PanelProps, PanelSection } from '../panelSection';
import { SettingSelect } from '../SettingSelect';

const MAX_LISTED_COUNT = 4;

function NotificationControls({ services: { notifications, push } }: PanelProps): ReactElement {
  const { data: entries = [] } = useQuery({
    queryKey: ['notifications'],
    queryFn: () => [
      ...notifications
        .listShown()
        .slice(-MAX_LISTED_COUNT)
        .map(entry => ({ ...entry, time: 'Shown' })),
      ...notifications
        .listScheduled()
        .slice(0, MAX_LISTED_COUNT)
        .map(entry => ({ ...entry, time: moment(entry.triggerAt).format('lll') })),
    ],
    refetchInterval: 1000,
  });

  return (
    <>
      <SettingSelect
        label="Permission"
        name="notificationPermission"
        options={{ 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' }}
      />
      <button onClick={() => push.fireMessage({ title: 'Newel', body: 'Your home has changed.' })}>
        Send a push message
      </button>
      {entries.map(({ title, body, link, time }, index) => (
        <button key={index} onClick={() => link && notifications.tapLink(link)}>
          {title}
          <small>
            {time} · {body}
          </small>
        </button>
      ))}
    </>
  );
}

export const section: PanelSection = {
  title: 'Notifications',
  order: 60,
  Content: NotificationControls,
};
