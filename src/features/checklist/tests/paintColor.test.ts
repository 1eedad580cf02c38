import { i18n } from '@/app/i18n';

import { createPaintSchema, NO_PAINT, toPaintValues } from '../domain/paintColor';

const schema = createPaintSchema(i18n.getFixedT('en', 'checklist'));
const VALUES = { ...toPaintValues(NO_PAINT), paintColor: 'Sea Glass' };

it('stores blank fields as null', () => {
  expect(schema.parse(VALUES)).toEqual({ ...NO_PAINT, paintColor: 'Sea Glass' });
});

it('normalizes a swatch to #RRGGBB', () => {
  expect(schema.parse({ ...VALUES, paintSwatch: 'b8c7ba' }).paintSwatch).toBe('#B8C7BA');
});

it('rejects a swatch that is not six hex digits', () => {
  const { error } = schema.safeParse({ ...VALUES, paintSwatch: 'green' });

  expect(error?.issues).toMatchObject([{ path: ['paintSwatch'] }]);
});

it('requires a color name', () => {
  const { error } = schema.safeParse({ ...VALUES, paintColor: ' ' });

  expect(error?.issues).toMatchObject([{ path: ['paintColor'] }]);
});
