import { createI18n } from '../createI18n';
import { createDateFormatters } from '../dateFormatters';
import { createNumberFormatters } from '../numberFormatters';

const { t } = createI18n({});
const TODAY = '2027-01-11';

describe('date formatters', () => {
  const format = createDateFormatters('en-US', TODAY, t);

  it('includes the year of a date in another year', () => {
    expect(format.date('2026-09-03')).toBe('Sep 3, 2026');
  });

  it('names the month once in a range within one month', () => {
    expect(format.dateRange('2027-01-04', '2027-01-08')).toBe('Jan 4 – 8');
  });

  it('puts the month last in a day-first locale', () => {
    const british = createDateFormatters('en-GB', TODAY, t);
    expect(british.dateRange('2027-01-04', '2027-01-08')).toBe('4 – 8 Jan');
  });

  it('keeps the ordinal dot of both days in German', () => {
    const german = createDateFormatters('de-DE', TODAY, t);
    expect(german.dateRange('2027-01-04', '2027-01-08')).toBe('4. – 8. Jan.');
  });

  it.each([
    ['2027-01-12', 'tomorrow'],
    ['2027-01-14', 'Thu'],
    ['2027-01-18', 'Jan 18'],
    ['2027-01-09', 'Jan 9'],
  ])('describes %s as %s', (date, expected) => {
    expect(format.relativeDay(date)).toBe(expected);
  });
});

describe('number formatters', () => {
  it.each([
    ['USD', 14_200_000, '$14,200'],
    ['USD', 99_900, '$99.90'],
    ['USD', -0, '$0'],
    ['JPY', 1_500_000, '¥1,500'],
    ['KWD', 1_234, 'KWD\u00a01.234'],
  ])('formats %s %d as %s', (currency, amount, expected) => {
    const format = createNumberFormatters('en-US', { currency, units: 'imperial' }, t);
    expect(format.money(amount)).toBe(expected);
  });

  it.each([
    ['imperial', 12.5, '12 ft 6 in'],
    ['imperial', 11.99999999, '12 ft'],
    ['metric', 2.45 / 0.3048, '2.45 m'],
  ])('formats a length in %s units: %d ft is %s', (units, feet, expected) => {
    const format = createNumberFormatters('en-US', { currency: 'USD', units }, t);
    expect(format.length(feet)).toBe(expected);
  });
});
