export { createApiClient } from './apiClient';
export { ApiError, hasErrorCode, hasErrorStatus } from './apiError';
export type { ApiClient, Schemas } from './apiTypes';
export { createQueryClient, createStoredQueryCache } from './queryCache';
export type { StoredQueryCache } from './queryCache';
export { useRequestFailureText } from './useRequestFailureText';
