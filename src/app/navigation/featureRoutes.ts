import { activityRoutes } from '@/features/activity';
import { authRoutes } from '@/features/auth';
import { budgetRoutes } from '@/features/budget';
import { checklistTransferRoutes } from '@/features/checklist-transfer';
import { deliveriesRoutes } from '@/features/deliveries';
import { exportRoutes } from '@/features/export';
import { filesRoutes } from '@/features/files';
import { forecastRoutes } from '@/features/forecast';
import { homesRoutes } from '@/features/homes';
import { inspirationRoutes } from '@/features/inspiration';
import { itemDetailRoutes } from '@/features/item-detail';
import { mailboxRoutes } from '@/features/mailbox';
import { membersRoutes } from '@/features/members';
import { notesRoutes } from '@/features/notes';
import { plansRoutes } from '@/features/plans';
import { portalRoutes } from '@/features/portal';
import { professionalsRoutes } from '@/features/professionals';
import { projectWorkspaceRoutes } from '@/features/project-workspace';
import { projectsRoutes } from '@/features/projects';
import { proposalsRoutes } from '@/features/proposals';
import { recallsRoutes } from '@/features/recalls';
import { recordsRoutes } from '@/features/records';
import { remindersRoutes } from '@/features/reminders';
import { roomDetailRoutes } from '@/features/room-detail';
import { searchRoutes } from '@/features/search';
import { settingsRoutes } from '@/features/settings';
import { syncStatusRoutes } from '@/features/sync-status';

/** The stack screens of each feature. */
export const featureRoutes = {
  ...activityRoutes,
  ...authRoutes,
  ...budgetRoutes,
  ...checklistTransferRoutes,
  ...deliveriesRoutes,
  ...exportRoutes,
  ...filesRoutes,
  ...forecastRoutes,
  ...homesRoutes,
  ...inspirationRoutes,
  ...itemDetailRoutes,
  ...mailboxRoutes,
  ...membersRoutes,
  ...notesRoutes,
  ...plansRoutes,
  ...portalRoutes,
  ...professionalsRoutes,
  ...projectWorkspaceRoutes,
  ...projectsRoutes,
  ...proposalsRoutes,
  ...recallsRoutes,
  ...recordsRoutes,
  ...remindersRoutes,
  ...roomDetailRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...syncStatusRoutes,
};
