import {files} from '@dr.pogodin/react-native-fs';
import {viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import {fileSharer} from './fileSharer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./__mocks__/memoryFileSystem'),
);
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {path: 'downloads/1', name: 'Pay report.csv', type: 'text/csv'};
const exportUri = 'file:///caches/export/Pay%20report.csv';

beforeEach(() => {
  files.set('/documents/downloads/1', 'content');
  viewDocument.mockReset();
  Share.open.mockReset();
});

test('shares a copy in the cache directory under the display name', async () => {
  await fileSharer.shareFile(file);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: exportUri,
    type: 'text/csv',
  });
  expect(files.get('/caches/export/Pay report.csv')).toBe('content');
});

test('shares the same file twice', async () => {
  await fileSharer.shareFile(file);
  await fileSharer.shareFile(file);
  expect(Share.open).toHaveBeenCalledTimes(2);
});

test('keeps a name with path separators inside the export directory', async () => {
  await fileSharer.shareFile({...file, name: '../a/b.csv'});
  expect(files.has('/caches/export/_._a_b.csv')).toBe(true);
});

test('resolves when the share sheet is cancelled', async () => {
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });
  await expect(fileSharer.shareFile(file)).resolves.toBeUndefined();
});

test('rejects when the file is missing', async () => {
  files.clear();
  await expect(fileSharer.shareFile(file)).rejects.toThrow('ENOENT');
});

test('opens a file in the system viewer', async () => {
  await fileSharer.openFile(file);
  expect(viewDocument.mock.lastCall[0]).toMatchObject({
    uri: exportUri,
    mimeType: 'text/csv',
  });
});

test('shares a file that no app can display', async () => {
  viewDocument.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await fileSharer.openFile(file);
  expect(Share.open.mock.lastCall[0].url).toBe(exportUri);
});

test('rejects on any other viewer failure', async () => {
  viewDocument.mockRejectedValue(new Error('current activity is null'));
  await expect(fileSharer.openFile(file)).rejects.toThrow('activity is null');
});
