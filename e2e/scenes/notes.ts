import { deleteRow, updateRow } from '@/shared/domain/changes';

import { EMPTY_PROJECT_OPTIONS } from '../support/emptyProject';
import { openProjectTab } from '../support/projectTabs';
import type { Scene, SceneContext } from '../support/scene';
import type { TestUser } from '../support/users';

function openNotes(...buttonNames: RegExp[]): Scene['open'] {
  return async ({ page }: SceneContext) => {
    await openProjectTab(page, 'Notes');
    for (const name of buttonNames) {
      await page.getByRole('button', { name }).click();
    }
  };
}

function createConflict({ home, getId }: TestUser): Promise<void> {
  const body = 'Site rules for the crews\n\n- Use the garage door until the path is dry';
  return home.commit([updateRow('note', getId('note.access'), { body })]);
}

export const scenes: Scene[] = [
  { name: 'list', isMain: true, prepare: createConflict, open: openNotes() },
  {
    name: 'empty',
    ...EMPTY_PROJECT_OPTIONS,
    open: openNotes(),
  },
  { name: 'preview', isMain: true, open: openNotes(/^Walkthrough/) },
  { name: 'editor', isMain: true, open: openNotes(/^Walkthrough/, /^Edit note/) },
  { name: 'new', ...EMPTY_PROJECT_OPTIONS, open: openNotes(/^Write a note/) },
  { name: 'conflict-copy', prepare: createConflict, open: openNotes(/Other version/) },
  {
    name: 'deleted-elsewhere',
    async open(context) {
      await openNotes(/^Appliance openings/)(context);
      await context.user.home.commit([deleteRow('note', context.user.getId('note.openings'))]);
      await context.page.getByText('Deleted on another phone').waitFor();
    },
  },
];
