import { pickDocument } from '../documentPicker';

const mockPick = jest.fn();
const mockKeepLocalCopy = jest.fn();

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  types: {},
  isErrorWithCode: (error: object) => 'code' in error,
  pick: () => mockPick(),
  keepLocalCopy: () => mockKeepLocalCopy(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { stat: async () => ({ size: 42 }) } }));

const CLOUD_DOCUMENT = { uri: 'content://drive/7', name: 'My list.csv', type: null, size: null };

test('a content:// document is returned as a measured local copy', async () => {
  mockPick.mockResolvedValue([CLOUD_DOCUMENT]);
  mockKeepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///c/My%20list.csv' }]);

  expect(await pickDocument('csv')).toEqual({
    status: 'picked',
    file: {
      uri: 'file:///c/My%20list.csv',
      name: 'My list.csv',
      mime: 'application/octet-stream',
      sizeBytes: 42,
    },
  });
});

test('a failed copy rejects', async () => {
  mockPick.mockResolvedValue([CLOUD_DOCUMENT]);
  mockKeepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(pickDocument('any')).rejects.toThrow('No space left');
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s is a cancellation', async code => {
  mockPick.mockRejectedValue({ code });

  expect(await pickDocument('any')).toEqual({ status: 'cancelled' });
});

test('any other error code rejects', async () => {
  mockPick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickDocument('any')).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
