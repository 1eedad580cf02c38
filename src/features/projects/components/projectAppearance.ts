import type { Project } from '@/shared/domain/entities';
import type { Tone } from '@/shared/ui';

export const PROJECT_STATUS_TONES: Record<Project['status'], Tone> = {
  planning: 'info',
  active: 'success',
  completed: 'success',
  archived: 'neutral',
};
