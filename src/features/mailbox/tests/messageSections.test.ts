import { buildMailboxEntries } from '../domain/messageSections';
import { buildMessage } from './messages';

const TODAY = '2027-01-11';

describe('buildMailboxEntries', () => {
  it('puts messages under a header for their age', () => {
    const messages = ['2027-01-11', '2027-01-10', '2027-01-04', '2027-01-03'].map(date =>
      buildMessage({ receivedAt: `${date}T12:00:00` }),
    );

    const headers = buildMailboxEntries(messages, TODAY).filter(({ type }) => type === 'header');

    expect(headers.map(({ key }) => key)).toEqual(['today', 'yesterday', 'week', 'earlier']);
  });

  it('puts a message that needs attention in its own section, whatever its age', () => {
    const message = buildMessage({ needsAttention: true, receivedAt: '2026-06-01T12:00:00' });

    expect(buildMailboxEntries([message], TODAY)[0]?.key).toBe('attention');
  });

  it('lists a message once when two pages have it', () => {
    const message = buildMessage();

    const keys = buildMailboxEntries([message, message], TODAY).map(({ key }) => key);

    expect(keys).toEqual(['today', message.id]);
  });
});
