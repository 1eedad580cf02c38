export type PaywallReason =
  | 'projects'
  | 'templates'
  | 'budget'
  | 'collaboration'
  | 'photos'
  | 'records'
  | 'recalls'
  | 'storage';

const REASONS_BY_ERROR_CODE: Record<string, PaywallReason> = {
  project_limit: 'projects',
  project_read_only: 'projects',
  template_locked: 'templates',
  budget_locked: 'budget',
  collaboration_locked: 'collaboration',
  photos_locked: 'photos',
  records_locked: 'records',
  recalls_locked: 'recalls',
  storage_limit: 'storage',
};

/** Maps the `code` of a 402 response. An unknown code has no reason. */
export function getPaywallReason(errorCode: string): PaywallReason | undefined {
  return REASONS_BY_ERROR_CODE[errorCode];
}
