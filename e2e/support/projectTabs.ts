import type { Page } from '@playwright/test';

type ProjectTabLabel = 'Schedule' | 'Checklist' | 'Budget' | 'To-dos' | 'Notes' | 'Files';

/** Starts on the dashboard. */
export async function openProjectTab(
  page: Page,
  tabLabel: ProjectTabLabel,
  projectName = 'Kitchen remodel',
): Promise<void> {
  // The lookahead excludes budget alerts, whose titles also start with the project's name.
  await page
    .getByRole('button', { name: new RegExp(`^${projectName}(?! is | has )`) })
    .first()
    .click();
  await page.getByRole('tab', { name: tabLabel }).click();
}
