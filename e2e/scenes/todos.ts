import { EMPTY_PROJECT_OPTIONS } from '../support/emptyProject';
import { openProjectTab } from '../support/projectTabs';
import type { Scene, SceneContext } from '../support/scene';

async function openTodos({ page }: SceneContext): Promise<void> {
  await openProjectTab(page, 'To-dos');
  await page.getByRole('textbox', { name: 'New to-do' }).waitFor();
}

function createButtonScene(name: string, buttonName: RegExp): Scene {
  return {
    name,
    async open(context) {
      await openTodos(context);
      await context.page.getByRole('button', { name: buttonName }).click();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'list', isMain: true, open: openTodos },
  {
    name: 'empty',
    ...EMPTY_PROJECT_OPTIONS,
    open: openTodos,
  },
  createButtonScene('add-subtask', /^Add a subtask to Get ready/),
  createButtonScene('edit', /^Get ready/),
  {
    name: 'dashboard',
    open: ({ page }) => page.getByRole('checkbox', { name: /^Get ready/ }).scrollIntoViewIfNeeded(),
  },
];
