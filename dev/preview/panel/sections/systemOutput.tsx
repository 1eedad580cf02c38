import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { PanelProps, PanelSection } from '../panelSection';

function SystemOutput({ services: { clipboard, links, crashReports } }: PanelProps): ReactElement {
  const { data: values = {} } = useQuery({
    queryKey: ['systemOutput'],
    queryFn: async (): Promise<Record<string, string | undefined>> => ({
      Clipboard: await clipboard.getText(),
      'Last opened link': links.openedUrls.at(-1),
      'Last crash report': crashReports.recordedErrors.at(-1)?.message,
    }),
    refetchInterval: 1000,
  });

  return (
    <>
      {Object.entries(values).map(([label, value]) => (
        <p key={label}>
          <small>{label}</small>
          {value || 'None'}
        </p>
      ))}
    </>
  );
}

export const section: PanelSection = { title: 'From the app', order: 70, Content: SystemOutput };
