import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRow, renderHookWithHome, renderWithHome } from '../../../../dev/testing';
import { addSecondHome, SECOND_HOME_ID } from '../../../../dev/testing/secondHome';
import { useMailboxAttentionCount } from '../hooks/useMailboxQueries';
import { AssignMessageScreen } from '../screens/AssignMessageScreen';
import { MailboxScreen } from '../screens/MailboxScreen';
import { MailMessageScreen } from '../screens/MailMessageScreen';
import { ADDRESS, buildMessage, createMailboxApi } from './messages';

const project = buildRow('project', { name: 'Kitchen' });
const faucet = buildRow('item', { projectId: project.id, name: 'Faucet' });
const sink = buildRow('item', { projectId: project.id, name: 'Sink' });
const rows = { project: [project], item: [faucet, sink] };
const unmatched = buildMessage({
  needsAttention: true,
  suggestions: [{ id: faucet.id, name: 'Faucet', projectName: 'Kitchen', vendor: null }],
});

function recordRequests(api: ReturnType<typeof createMailboxApi>, route: string): unknown[] {
  const bodies: unknown[] = [];
  api.setRoute(route, ({ body }) => {
    bodies.push(body);
    return unmatched;
  });
  return bodies;
}

describe('MailboxScreen', () => {
  it('copies the address', async () => {
    const { device } = await renderWithHome(<MailboxScreen />, { api: createMailboxApi([]) });

    fireEvent.press(await screen.findByRole('button', { name: 'Copy address' }));

    await screen.findByText('Address copied');
    expect(await device.services.clipboard.getText()).toBe(ADDRESS);
  });

  it('offers to try again when the first load fails', async () => {
    await renderWithHome(<MailboxScreen />);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('assigns the suggested item in one tap', async () => {
    const api = createMailboxApi([unmatched]);
    const bodies = recordRequests(api, `POST /mailbox/messages/${unmatched.id}/assign`);
    await renderWithHome(<MailboxScreen />, { api });

    fireEvent.press(await screen.findByRole('button', { name: 'Match to Faucet' }));

    await screen.findByText(/^Matched to/);
    expect(bodies).toEqual([{ itemIds: [faucet.id] }]);
  });

  it('keeps the message and says why when assigning fails offline', async () => {
    const api = createMailboxApi([unmatched]);
    const { device } = await renderWithHome(<MailboxScreen />, { api });
    const button = await screen.findByRole('button', { name: 'Match to Faucet' });
    await act(async () => device.services.connectivity.setOnline(false));

    fireEvent.press(button);

    expect(await screen.findByText(/^You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('Harbor Plumbing')).toBeOnTheScreen();
  });
});

describe('AssignMessageScreen', () => {
  it('assigns several items', async () => {
    const api = createMailboxApi([unmatched], { rows });
    const bodies = recordRequests(api, `POST /mailbox/messages/${unmatched.id}/assign`);
    const route = { params: { messageId: unmatched.id } };
    await renderWithHome(<AssignMessageScreen route={route} />, { api });
    await screen.findByText('Suggested');

    fireEvent.press(screen.getByRole('checkbox', { name: /Faucet/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /Sink/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Match 2 items' }));

    await screen.findByText(/^Matched to/);
    expect(bodies).toEqual([{ itemIds: [faucet.id, sink.id] }]);
  });

  it('offers the items of a home that is not the active one', async () => {
    const api = createMailboxApi([unmatched]);
    addSecondHome(api, rows);
    const route = { params: { messageId: unmatched.id } };

    await renderWithHome(<AssignMessageScreen route={route} />, { api });

    expect(await screen.findByText('Kitchen · Cabin')).toBeOnTheScreen();
  });
});

describe('MailMessageScreen', () => {
  it('switches to the home of the item that it opens', async () => {
    const items = [{ id: sink.id, name: 'Sink', projectName: 'Kitchen', changes: [] }];
    const message = buildMessage({ outcome: 'unchanged', items });
    const api = createMailboxApi([message]);
    addSecondHome(api, rows);
    const { device } = await renderWithHome(
      <MailMessageScreen route={{ params: { messageId: message.id } }} />,
      { api, screens: { ItemDetail: null } },
    );

    fireEvent.press(await screen.findByRole('button', { name: /^Sink/ }));

    await waitFor(() => expect(device.engine.data.activeHomeId).toBe(SECOND_HOME_ID));
  });

  it('confirms a cancellation for the checked items only', async () => {
    const message = buildMessage({
      outcome: 'cancellation_requested',
      needsAttention: true,
      items: rows.item.map(({ id, name }) => ({ id, name, projectName: 'Kitchen', changes: [] })),
    });
    const api = createMailboxApi([message]);
    const bodies = recordRequests(api, `POST /mailbox/messages/${message.id}/confirm-cancellation`);
    await renderWithHome(<MailMessageScreen route={{ params: { messageId: message.id } }} />, {
      api,
    });

    fireEvent.press(await screen.findByRole('checkbox', { name: /Sink/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Order again' }));

    await screen.findByText('Back on your list to order');
    expect(bodies).toEqual([{ itemIds: [faucet.id] }]);
  });
});

describe('useMailboxAttentionCount', () => {
  it('counts the messages that need the user', async () => {
    const api = createMailboxApi([unmatched, buildMessage()]);

    const { result } = await renderHookWithHome(useMailboxAttentionCount, { api });

    await waitFor(() => expect(result.current).toBe(1));
  });
});
