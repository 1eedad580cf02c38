import { createI18n } from '../createI18n';

const { t } = createI18n({ sample: { finish: 'Finish moves to {{date}}. Order now.' } });

it('ends a sentence with one period after an abbreviation', () => {
  expect(t('sample:finish', { date: '2. Apr.' })).toBe('Finish moves to 2. Apr. Order now.');
});

it('keeps an ellipsis', () => {
  expect(t('sample:finish', { date: 'May..' })).toBe('Finish moves to May... Order now.');
});
