import { fireEvent, screen } from '@testing-library/react-native';

import { buildRow, createTestApi, renderWithHome, TEST_HOME_ID } from '../../../../dev/testing';
import { KIND_TRAITS, type ActivityEntry } from '../domain/activity';
import strings from '../locales/en.json';
import { ActivityScreen } from '../screens/ActivityScreen';

const project = buildRow('project', {});

const ENTRY: ActivityEntry = {
  id: 2,
  actorId: 'former-member',
  source: 'app',
  kind: 'item_price',
  subjectId: 'item',
  subjectName: 'Cabinets',
  oldValue: 13_500_000,
  newValue: 14_200_000,
  createdAt: '2027-01-11T12:00:00Z',
};

/** Serves each of `entries` as one page. */
async function renderActivity(...entries: ActivityEntry[]): Promise<void> {
  const api = createTestApi({ rows: { project: [project] } });
  api.setRoute(`GET /homes/${TEST_HOME_ID}/members`, () => []);
  api.setRoute(`GET /homes/${TEST_HOME_ID}/projects/${project.id}/activity`, ({ query }) => {
    const [entry, nextEntry] = entries.filter(({ id }) => id < Number(query.before ?? Infinity));
    return { entries: [entry], nextCursor: nextEntry ? entry?.id : null };
  });
  await renderWithHome(<ActivityScreen route={{ params: { projectId: project.id } }} />, { api });
}

test('every kind of entry has a sentence', () => {
  expect(Object.keys(strings.kind)).toEqual(expect.arrayContaining(Object.keys(KIND_TRAITS)));
});

test('a change by a member who left shows both amounts and no name', async () => {
  await renderActivity(ENTRY);

  expect(await screen.findByText('Cabinets: price $14,200')).toBeOnTheScreen();
  expect(await screen.findByText('A former member · was $13,500')).toBeOnTheScreen();
});

test('a change from the mailbox says so', async () => {
  await renderActivity({
    ...ENTRY,
    source: 'mailbox',
    kind: 'item_status',
    oldValue: 'ordered',
    newValue: 'shipped',
  });

  expect(await screen.findByText('From the mailbox · was Ordered')).toBeOnTheScreen();
});

test('earlier entries load on request', async () => {
  await renderActivity(ENTRY, { ...ENTRY, id: 1, subjectName: 'Sink', newValue: null });

  fireEvent.press(await screen.findByRole('button', { name: 'Show earlier' }));

  expect(await screen.findByText('Sink: price removed')).toBeOnTheScreen();
});
