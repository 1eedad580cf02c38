import { getProjectTemplate, listTemplateItems, PROJECT_TEMPLATES } from '@/features/templates';
import type { Change } from '@/shared/domain/changes';
import type { EntityRows, Item, Project } from '@/shared/domain/entities';

import { createHomeReader } from '../../../../dev/testing/rows';
import { buildSpreadChanges } from '../application/buildSpreadChanges';
import type { ProjectCosts } from '../domain/projectCosts';
import { computeSpread } from '../domain/spread';
import { buildExpense, buildItem, buildProject, computeCostsAfter } from './fixtures';

function buildTemplateItems({ templateKey }: Project): Item[] {
  return listTemplateItems(getProjectTemplate(templateKey)).map(({ id }) =>
    buildItem({ templateItemId: id }),
  );
}

function computeCostsAfterSpread(project: Project, rows: EntityRows): ProjectCosts {
  return computeCostsAfter(rows, reader =>
    buildSpreadChanges(project.id, computeSpread(reader, project), 'Labor'),
  );
}

describe('computeSpread', () => {
  it.each(PROJECT_TEMPLATES)('makes a new $key project head for its total exactly', ({ key }) => {
    const project = buildProject(33_333.33, { templateKey: key });

    const costs = computeCostsAfterSpread(project, { item: buildTemplateItems(project) });

    expect(costs.forecast).toBe(project.budgetTotal);
  });

  it('gives whole yen', () => {
    const project = buildProject(1_234_567);
    const reader = createHomeReader({ item: buildTemplateItems(project) });

    const remainders = computeSpread(reader, project).map(({ amount }) => amount % 1000);

    expect(new Set(remainders)).toEqual(new Set([0]));
  });

  it('spreads only what is left of the total', () => {
    const project = buildProject(10_000);
    const rows = { item: buildTemplateItems(project), expense: [buildExpense(4000)] };

    expect(computeCostsAfterSpread(project, rows).estimate).toBe(6_000_000);
  });

  it('leaves an existing estimate alone', () => {
    const item = buildItem({ templateItemId: 'kitchen.sink', estCost: 1000 });

    const shares = computeSpread(createHomeReader({ item: [item] }), buildProject(10_000));

    expect(shares.map(({ entity }) => entity)).toEqual(['laborEntry']);
  });

  it('gives labor the same share when it is the only target', () => {
    const project = buildProject(10_000);
    const getLaborAmount = (item: Item[]): number | undefined =>
      computeSpread(createHomeReader({ item }), project).pop()?.amount;

    expect(getLaborAmount([])).toBe(getLaborAmount(buildTemplateItems(project)));
  });

  it('offers nothing when the total is used up', () => {
    const reader = createHomeReader({ expense: [buildExpense(10_000)] });

    expect(computeSpread(reader, buildProject(10_000))).toEqual([]);
  });

  it('creates one labor entry when two offline devices spread the total', () => {
    const project = buildProject(10_000);
    const spreadTotal = (): Change[] =>
      buildSpreadChanges(project.id, computeSpread(createHomeReader({}), project), 'Labor');

    const reader = createHomeReader({}, [...spreadTotal(), ...spreadTotal()]);

    expect(reader.listRows('laborEntry')).toHaveLength(1);
  });
});
