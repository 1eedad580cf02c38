import { authRoutes } from '@/features/auth';
import { homesRoutes } from '@/features/homes';

/** The stack screens of each feature. */
export const featureRoutes = {
  ...authRoutes,
  ...homesRoutes,
};
