import type { ReactNode } from 'react';

import { PasskeyOffer } from '@/features/auth';
import { BudgetAlertBanners, ProjectBudgetBar, UpcomingPaymentsSection } from '@/features/budget';
import { DeliveriesSection } from '@/features/deliveries';
import { DigestBanner } from '@/features/digest';
import { ForecastBanners, OrderNextSection } from '@/features/forecast';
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

export function OverviewBody(): ReactNode {
  const { openProjects, editableProjects, hasPastProjects, canEdit, refresh } = useOverview();
  const hasOpenProjects = openProjects.length > 0;
  const hasShortcuts = hasOpenProjects && canEdit;

  return (
    <>
      <ScrollBody hasFloatingButton={hasShortcuts} onRefresh={refresh}>
        <ClosingHomeBanner />
        <RecallBanners />
        <LapseBanner />
        <BudgetAlertBanners />
        <ForecastBanners />
        <ReminderBanners />
        <DigestBanner />
        {openProjects.map(project => (
          <ProjectTile key={project.id} project={project}>
            <ProjectBudgetBar project={project} />
          </ProjectTile>
        ))}
        <PendingProposals />
        {hasOpenProjects ? (
          <OrderNextSection />
        ) : (
          <NoProjectState hasPastProjects={hasPastProjects} />
        )}
        <DueTodosSection />
        <UpcomingPaymentsSection />
        <DeliveriesSection />
        <AroundTheHouseSection />
        <PasskeyOffer />
        <PastProjectsSection />
      </ScrollBody>
      {hasShortcuts && <ShortcutsButton editableProjects={editableProjects} />}
    </>
  );
}
