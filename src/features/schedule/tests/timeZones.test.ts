import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Daylight saving changes: Los Angeles on 2026-11-01 and 2027-03-14, Berlin on 2026-10-25 and
// 2027-03-28, Auckland on 2026-09-27 and 2027-04-04.
describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])('in %s', timeZone => {
  let output: Record<string, unknown>;

  beforeAll(() => {
    const script = path.join(__dirname, 'printZonedDates.ts');
    output = JSON.parse(
      execFileSync(process.execPath, ['--import', 'tsx', script], {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      }),
    );
  });

  it('runs in that time zone', () => {
    expect(output.timeZone).toBe(timeZone);
  });

  it('counts calendar days across the March and April clock changes', () => {
    expect(output.spring).toEqual([
      { startDate: '2027-03-08', endDate: '2027-03-17' },
      { startDate: '2027-03-20', endDate: '2027-04-18' },
    ]);
  });

  it('counts calendar days across the September to November clock changes', () => {
    expect(output.autumn).toEqual([
      { startDate: '2026-09-24', endDate: '2026-10-03' },
      { startDate: '2026-10-06', endDate: '2026-11-04' },
    ]);
  });

  it('counts 29 February', () => {
    expect(output.leapDay).toEqual([
      { startDate: '2028-02-20', endDate: '2028-02-29' },
      { startDate: '2028-03-03', endDate: '2028-04-01' },
    ]);
  });

  it('counts order-by dates backward across a clock change and onto 29 February', () => {
    expect(output.orderByDates).toEqual(['2026-09-04', '2028-02-29']);
  });
});
