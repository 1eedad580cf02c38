import { authRoutes } from '@/features/auth';
import { checklistTransferRoutes } from '@/features/checklist-transfer';
import { deliveriesRoutes } from '@/features/deliveries';
import { forecastRoutes } from '@/features/forecast';
import { homesRoutes } from '@/features/homes';
import { itemDetailRoutes } from '@/features/item-detail';
import { mailboxRoutes } from '@/features/mailbox';
import { plansRoutes } from '@/features/plans';
import { projectWorkspaceRoutes } from '@/features/project-workspace';
import { projectsRoutes } from '@/features/projects';
import { roomsRoutes } from '@/features/rooms';
import { settingsRoutes } from '@/features/settings';
import { syncStatusRoutes } from '@/features/sync-status';

/** The stack screens of each feature. */
export const featureRoutes = {
  ...authRoutes,
  ...checklistTransferRoutes,
  ...deliveriesRoutes,
  ...forecastRoutes,
  ...homesRoutes,
  ...itemDetailRoutes,
  ...mailboxRoutes,
  ...plansRoutes,
  ...projectWorkspaceRoutes,
  ...projectsRoutes,
  ...roomsRoutes,
  ...settingsRoutes,
  ...syncStatusRoutes,
};
