import { Fragment, type ReactNode } from 'react';

import { PasskeyOffer } from '@/features/auth';
import { BudgetAlertBanners, ProjectBudgetBar, UpcomingPaymentsSection } from '@/features/budget';
import { DeliveriesSection } from '@/features/deliveries';
import { DigestBanner } from '@/features/digest';
import { OrderNextSection, ProjectForecastBanner } from '@/features/forecast';
import { ClosingHomeBanner } from '@/features/members';
import { LapseBanner } from '@/features/plans';
import { PastProjectsSection, ProjectTile } from '@/features/projects';
import { PendingProposals } from '@/features/proposals';
import { RecallBanners } from '@/features/recalls';
import { AroundTheHouseSection, ReminderBanners } from '@/features/reminders';
import { DueTodosSection } from '@/features/todos';
import { ScrollBody } from '@/shared/ui';

import { useOverview } from '../hooks/useOverview';
import { NoProjectState } from './NoProjectState';
import { ShortcutsButton } from './ShortcutsButton';

/**
 * Only access, safety and the first project's forecast come before the first project card, so that
 * it stays in view. Every other notice follows the content that it is about.
 */
export function OverviewBody(): ReactNode {
  const { openProjects, editableProjects, hasPastProjects, canEdit, refresh } = useOverview();
  const hasOpenProjects = openProjects.length > 0;
  const hasShortcuts = hasOpenProjects && canEdit;

  return (
    <>
      <ScrollBody hasFloatingButton={hasShortcuts} onRefresh={refresh}>
        <ClosingHomeBanner />
        <LapseBanner />
        <RecallBanners />
        {openProjects.map(project => (
          <Fragment key={project.id}>
            <ProjectForecastBanner
              projectId={project.id}
              projectName={openProjects.length > 1 ? project.name : undefined}
            />
            <ProjectTile project={project}>
              <ProjectBudgetBar project={project} />
            </ProjectTile>
          </Fragment>
        ))}
        <BudgetAlertBanners />
        {hasOpenProjects ? (
          <OrderNextSection />
        ) : (
          <NoProjectState hasPastProjects={hasPastProjects} />
        )}
        <PendingProposals />
        <DigestBanner />
        <DeliveriesSection />
        <DueTodosSection />
        <UpcomingPaymentsSection />
        <ReminderBanners />
        {hasOpenProjects && <PasskeyOffer />}
        <AroundTheHouseSection />
        <PastProjectsSection />
      </ScrollBody>
      {hasShortcuts && <ShortcutsButton editableProjects={editableProjects} />}
    </>
  );
}
