import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { listProducts } from '../domain/products';

it.each([
  ['active', 'to_order', 1],
  ['completed', 'installed', 1],
  ['completed', 'to_order', 0],
] as const)(
  'in a project that is %s, lists an appliance with status %s %d times',
  (projectStatus, status, expectedCount) => {
    const project = buildRow('project', { status: projectStatus });
    const item = buildRow('item', { projectId: project.id, isAppliance: true, status });

    expect(listProducts(createHomeReader({ project: [project], item: [item] }))).toHaveLength(
      expectedCount,
    );
  },
);
