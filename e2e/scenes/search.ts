import type { Scene, SceneContext } from '../support/scene';

async function searchFor({ page }: SceneContext, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Search this home' }).click();
  await page.getByRole('searchbox').fill(query);
}

export const scenes: Scene[] = [
  { name: 'start', open: context => searchFor(context, '') },
  { name: 'results', isMain: true, open: context => searchFor(context, 'plumb') },
  { name: 'paint-colors', open: context => searchFor(context, 'bath paint') },
  { name: 'no-results', open: context => searchFor(context, 'skylight') },
];
