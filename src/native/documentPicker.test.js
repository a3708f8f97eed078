import {files} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documentPicker} from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./__mocks__/memoryFileSystem'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {
    allFiles: '*/*',
    csv: ['text/csv', 'text/comma-separated-values'],
    plainText: 'text/plain',
    xls: 'application/vnd.ms-excel',
  },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const pickedDocument = {
  uri: 'content://provider/1',
  name: 'Site plan.pdf',
  type: 'application/pdf',
  size: null,
};

beforeEach(() => {
  files.set('/caches/1/Site plan.pdf', '12345');
  pick.mockResolvedValue([pickedDocument]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///caches/1/Site%20plan.pdf'},
  ]);
});

test('stores a picked file in the outbox and measures its size', async () => {
  expect(await documentPicker.pickFiles({kind: 'any'})).toEqual({
    status: 'picked',
    files: [
      {
        path: expect.stringMatching(/^outbox\/[\w-]+\.pdf$/),
        name: 'Site plan.pdf',
        type: 'application/pdf',
        size: 5,
      },
    ],
  });
});

test('gives a file of unknown type a generic media type', async () => {
  pick.mockResolvedValue([{...pickedDocument, type: null}]);
  const result = await documentPicker.pickFiles({kind: 'any'});
  expect(result.files[0].type).toBe('application/octet-stream');
});

test('filters by the CSV media types', async () => {
  await documentPicker.pickFiles({kind: 'csv'});
  expect(pick.mock.lastCall[0].type).toEqual([
    'text/csv',
    'text/comma-separated-values',
    'text/plain',
    'application/vnd.ms-excel',
  ]);
});

test('reports a cancellation', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await documentPicker.pickFiles({kind: 'any'})).toEqual({
    status: 'cancelled',
    files: [],
  });
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);
  await expect(documentPicker.pickFiles({kind: 'any'})).rejects.toThrow(
    'ENOSPC',
  );
});
