import { fireEvent, screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';

import type { TestDevice } from '../../../../dev/testing/testDevice';
import {
  acceptUploads,
  addFile,
  advanceTime,
  failUploads,
  renderFilesTab,
  SERVER_CONTENT,
} from './support';

const PHOTO = { name: 'Wall.jpg', mime: 'image/jpeg', content: 'content with a location' };

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1000);
}

async function addAndSharePhoto(device: TestDevice): Promise<void> {
  await addFile(device, PHOTO);
  await pressButton('Close');
  await pressButton(/^Wall/);
  await pressButton('Share');
}

function readSharedContents({ services }: TestDevice): Promise<string[]> {
  return Promise.all(
    services.share.sharedFiles.map(async ({ path }) =>
      Buffer.from(await services.localFiles.readBytes(path)).toString(),
    ),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the phone that added an uploaded photo shares the server’s copy', async () => {
  const { device } = await renderFilesTab();
  acceptUploads(device);

  await addAndSharePhoto(device);

  expect(await readSharedContents(device)).toEqual([SERVER_CONTENT]);
});

test.each([
  [true, [PHOTO.content]],
  [false, []],
])(
  'a photo that is not uploaded is shared only if the location warning is accepted (%s)',
  async (isConfirmed, expectedContents) => {
    const { device } = await renderFilesTab();
    failUploads(device, 503, 'unavailable');
    device.services.dialogs.setAnswer(isConfirmed);

    await addAndSharePhoto(device);

    expect(await readSharedContents(device)).toEqual(expectedContents);
  },
);
