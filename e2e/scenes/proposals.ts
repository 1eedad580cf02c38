import { updateRow } from '@/shared/domain/changes';

import { openPortal, openProject } from '../support/collaboration';
import type { Scene, SceneContext } from '../support/scene';

const CARD = { name: /^Floor installer asks for/ };

async function openForm(context: SceneContext): Promise<void> {
  await openPortal(context);
  await openProject(context.page);
  await context.page.getByRole('button', { name: 'Propose date change' }).click();
  await context.page.getByRole('textbox', { name: 'Reason' }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'pending',
    isMain: true,
    async open({ page }) {
      await openProject(page);
      await page.getByRole('button', CARD).waitFor();
    },
  },
  {
    name: 'review',
    isMain: true,
    async open({ page }) {
      await page.getByRole('button', CARD).click();
      await page.getByRole('heading', { name: 'If approved' }).waitFor();
    },
  },
  {
    name: 'out-of-date',
    prepare: ({ home, getId }) =>
      home.commit([updateRow('phase', getId('phase.kitchen.demolition'), { durationDays: 8 })]),
    async open({ page }) {
      await page.getByText('no longer fit').scrollIntoViewIfNeeded();
    },
  },
  { name: 'form', isMain: true, open: openForm },
  {
    name: 'form-invalid',
    async open(context) {
      await openForm(context);
      await context.page.getByRole('button', { name: 'Send proposal' }).click();
      await context.page.getByText('Tell the homeowner why.').waitFor();
    },
  },
];
