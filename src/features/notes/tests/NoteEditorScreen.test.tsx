import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { deleteRow, updateRow } from '@/shared/domain/changes';
import { MAX_NOTE_LENGTH } from '@/shared/domain/limits';

import { createFakeServices } from '../../../../dev/fakeServices';
import { buildRow, renderWithHome } from '../../../../dev/testing';
import type { RenderedApp, RenderOptions } from '../../../../dev/testing/render';
import { hashNoteBody } from '../domain/noteText';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';

const project = buildRow('project');
const note = buildRow('note', { projectId: project.id, body: 'Original' });

function renderNote(body = note.body, options: RenderOptions = {}): Promise<RenderedApp> {
  const route = { params: { projectId: project.id, noteId: note.id } };
  const rows = { project: [project], note: [{ ...note, body }] };
  return renderWithHome(<NoteEditorScreen route={route} />, { rows, ...options });
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function enterText(text: string): Promise<void> {
  await pressButton('Edit note');
  fireEvent.changeText(screen.getByLabelText('Note text'), text);
}

describe('saving', () => {
  test('backgrounding saves without waiting for a pause', async () => {
    const { device } = await renderNote();
    await enterText('Typed');

    await act(async () => device.services.lifecycle.setInForeground(false));

    expect(device.reader.getRow('note', note.id)?.body).toBe('Typed');
  });

  test('Back saves before it leaves', async () => {
    const { device, navigation } = await renderNote();
    await enterText('Typed');

    await pressButton('Back');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));
    expect(device.reader.getRow('note', note.id)?.body).toBe('Typed');
  });

  test('Back keeps the text on screen when saving fails and discarding is declined', async () => {
    const services = createFakeServices();
    services.dialogs.setAnswer(false);
    const { device } = await renderNote(note.body, { services });
    jest.spyOn(device.engine, 'commit').mockRejectedValue(new Error('storage is full'));
    await enterText('Typed');

    await pressButton('Back');

    expect(await screen.findByText('Your latest changes aren’t saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Typed');
  });

  test('text over the limit is refused with the limit', async () => {
    await renderNote();

    await enterText('a'.repeat(MAX_NOTE_LENGTH + 1));

    expect(screen.getByText(/100,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Original');
  });
});

describe('a change from elsewhere', () => {
  test('replaces the preview', async () => {
    const { device } = await renderNote();

    await act(() => device.commit([updateRow('note', note.id, { body: 'Remote' })]));

    expect(await screen.findByText('Remote')).toBeOnTheScreen();
  });

  test('leaves unsaved text to be saved with its original base hash', async () => {
    const { device } = await renderNote();
    await enterText('Typed');

    await act(() => device.commit([updateRow('note', note.id, { body: 'Remote' })]));
    await pressButton('Preview');

    expect(device.reader.getRow('note', note.id)).toMatchObject({
      body: 'Typed',
      baseHash: hashNoteBody('Original'),
    });
  });

  test('that deletes the note is reverted by unsaved text', async () => {
    const { device } = await renderNote();
    await enterText('Typed');

    await act(() => device.commit([deleteRow('note', note.id)]));
    await pressButton('Preview');

    expect(device.reader.getRow('note', note.id)?.body).toBe('Typed');
  });
});

describe('preview', () => {
  test('opens a web link through the links port', async () => {
    const { device } = await renderNote('[Guide](https://example.com/guide)');

    await userEvent.press(screen.getByRole('link', { name: 'Guide' }));

    expect(device.services.links.openedUrls).toEqual(['https://example.com/guide']);
  });

  /* eslint-disable no-script-url -- These are the inputs under test. */
  test.each(['javascript:alert(1)', 'JaVaScRiPt:alert(1)', 'java&#115;cript:alert(1)'])(
    'creates no link for %s',
    async url => {
      await renderNote(`[Guide](${url})`);

      expect(screen.getByText(/Guide/)).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    },
  );
  /* eslint-enable no-script-url */

  test('does not open another scheme', async () => {
    const { device } = await renderNote('[Settings](newel://settings)');

    await userEvent.press(screen.getByRole('link', { name: 'Settings' }));

    expect(device.services.links.openedUrls).toEqual([]);
  });

  test('shows an image as a link', async () => {
    await renderNote('![Tile](https://example.com/tile.png)');

    expect(screen.getByRole('link', { name: 'Image: Tile' })).toBeOnTheScreen();
  });
});

test('a read-only project offers no editing', async () => {
  await renderNote(note.body, { capabilities: { readOnlyProjectIds: [project.id] } });

  expect(screen.getByText('Original')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit note' })).toBeNull();
});
