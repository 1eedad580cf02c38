import { createRow } from '@/shared/domain/changes';

import type { Scene } from './scene';

/** The options of a scene whose home has one project, "Kitchen remodel", with no rows in it. */
export const EMPTY_PROJECT_OPTIONS: Pick<Scene, 'user' | 'prepare'> = {
  user: { home: 'empty' },
  prepare: ({ home, getId }) =>
    home.commit([
      createRow('project', getId('project'), {
        name: 'Kitchen remodel',
        templateKey: 'kitchen',
        startDate: '2027-03-01',
      }),
    ]),
};
