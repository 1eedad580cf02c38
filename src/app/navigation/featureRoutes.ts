import { authRoutes } from '@/features/auth';
import { homesRoutes } from '@/features/homes';
import { mailboxRoutes } from '@/features/mailbox';

/** The stack screens of each feature. */
export const featureRoutes = {
  ...authRoutes,
  ...homesRoutes,
  ...mailboxRoutes,
};
