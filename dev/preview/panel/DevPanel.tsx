import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { PanelProps, PanelSection } from './panelSection';

interface SectionModules {
  (path: string): { section: PanelSection };
  keys(): string[];
}

declare const require: { context(directory: string): SectionModules };

const modules = require.context('./sections');
const sections = modules
  .keys()
  .map(path => modules(path).section)
  .sort((first, second) => first.order - second.order);

const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

export function DevPanel({ services }: PanelProps): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      {sections.map(({ title, Content }) => (
        <section key={title}>
          <h2>{title}</h2>
          <Content services={services} />
        </section>
      ))}
    </QueryClientProvider>
  );
}
