import { AUTOSAVE_DELAY_MS, NoteDraft } from '../application/noteDraft';

const writeBody = jest.fn<Promise<boolean>, [string, string | null]>();

beforeEach(() => {
  jest.useFakeTimers();
  writeBody.mockReset().mockResolvedValue(true);
});

afterEach(() => {
  jest.useRealTimers();
});

test('keystrokes before a pause become one edit', async () => {
  const draft = new NoteDraft('base', writeBody);

  for (const text of ['a', 'ab', 'abc']) {
    draft.setText(text);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  }
  await jest.runAllTimersAsync();

  expect(writeBody.mock.calls).toEqual([['abc', 'base']]);
});

test('a save that overlaps another has the earlier text as its base', async () => {
  writeBody.mockImplementationOnce(() => new Promise(resolve => setTimeout(resolve, 5000, true)));
  const draft = new NoteDraft('base', writeBody);
  draft.setText('first');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  draft.setText('second');
  await jest.runAllTimersAsync();

  expect(writeBody.mock.calls).toEqual([
    ['first', 'base'],
    ['second', 'first'],
  ]);
});

test('a remote body changes neither unsaved text nor its base', async () => {
  const draft = new NoteDraft('base', writeBody);
  draft.setText('typed');

  draft.acceptRemoteBody('remote');
  await draft.save();

  expect(writeBody.mock.calls).toEqual([['typed', 'base']]);
});

test('a remote body becomes the base of a saved draft', async () => {
  const draft = new NoteDraft('base', writeBody);

  draft.acceptRemoteBody('remote');
  draft.setText('remote, edited');
  await draft.save();

  expect(writeBody.mock.calls).toEqual([['remote, edited', 'remote']]);
});

test('a failed save is retried with the same text and base', async () => {
  writeBody.mockResolvedValueOnce(false);
  const draft = new NoteDraft('base', writeBody);
  draft.setText('typed');
  await draft.save();

  await draft.save();

  expect(writeBody).toHaveBeenNthCalledWith(2, 'typed', 'base');
});

test('a blank new note is not created', async () => {
  const draft = new NoteDraft(null, writeBody);
  draft.setText(' \n');

  await draft.save();

  expect(writeBody).not.toHaveBeenCalled();
});
