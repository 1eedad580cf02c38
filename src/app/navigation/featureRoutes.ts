/** The stack screens of each feature. */
export const featureRoutes = {};
