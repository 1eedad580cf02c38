import { sumBy } from '@/shared/domain/decimal';

import {
  findTemplateItem,
  getProjectTemplate,
  listTemplateItems,
  PROJECT_TEMPLATES,
} from '../domain/catalog';
import { projectTemplateSchema } from '../domain/templateSchema';

describe.each(PROJECT_TEMPLATES)('the $key template', template => {
  const items = listTemplateItems(template);

  it('matches the schema', () => {
    expect(projectTemplateSchema.safeParse(template).error).toBeUndefined();
  });

  it('is returned for its own key', () => {
    expect(getProjectTemplate(template.key)).toBe(template);
  });

  it('allocates at most the whole budget to items and labor', () => {
    expect(sumBy(items, item => item.costPct) + template.laborCostPct).toBeLessThanOrEqual(100);
  });

  it('overrides the lead time only in the category "other"', () => {
    const overridden = items.filter(item => item.leadTimeDays !== undefined);

    expect(new Set(overridden.map(item => item.category))).toEqual(new Set(['other']));
  });

  it('gives every custom surface an area', () => {
    const itemsWithoutArea = items.filter(
      item =>
        'calculator' in item &&
        item.calculator.calcSurface === 'custom' &&
        item.calculator.customAreaSqFt === undefined,
    );

    expect(itemsWithoutArea).toEqual([]);
  });
});

it('uses each id once across all templates', () => {
  const ids = PROJECT_TEMPLATES.flatMap(template => [
    ...template.phases,
    ...listTemplateItems(template),
  ]).map(entry => entry.id);

  expect(new Set(ids).size).toBe(ids.length);
});

it('finds an item by its stable id', () => {
  expect(findTemplateItem('kitchen.sink')?.tip).toMatch(/before the countertop is measured/);
});

it('finds no item for an id that a later version removed', () => {
  expect(findTemplateItem('kitchen.removed')).toBeUndefined();
});
