import { authRoutes } from '@/features/auth';
import { checklistTransferRoutes } from '@/features/checklist-transfer';
import { homesRoutes } from '@/features/homes';
import { roomsRoutes } from '@/features/rooms';

/** The stack screens of each feature. */
export const featureRoutes = {
  ...authRoutes,
  ...checklistTransferRoutes,
  ...homesRoutes,
  ...roomsRoutes,
};
