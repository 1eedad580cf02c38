import type { ReactNode } from 'react';

import { ClosingHomeBanner } from '@/features/members';
import { isProjectOpen } from '@/features/schedule';
import type { Project } from '@/shared/domain/entities';
import { useRows, type HomeDetails } from '@/shared/sync';
import { LoadingState, Section } from '@/shared/ui';

import { PortalProjectTile } from './PortalProjectTile';

function compareProjects(first: Project, second: Project): number {
  const openFirst = Number(isProjectOpen(second)) - Number(isProjectOpen(first));
  return openFirst || first.startDate.localeCompare(second.startDate);
}

/** The contractor's projects in `home`. It must be inside that home's `HomeScope`. */
export function ClientSection({ home }: { home: HomeDetails }): ReactNode {
  const projects = [...useRows('project')].sort(compareProjects);
  return (
    <Section title={home.name}>
      <ClosingHomeBanner />
      {!home.isDownloaded && <LoadingState />}
      {projects.map(project => (
        <PortalProjectTile key={project.id} project={project} />
      ))}
    </Section>
  );
}
