import {downloadFile, files} from '@dr.pogodin/react-native-fs';
import {fileStore} from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./__mocks__/memoryFileSystem'),
);

const request = {
  url: 'https://api.example.com/attachments/1',
  headers: {Authorization: 'Bearer token'},
  path: 'downloads/plan.pdf',
};

const mockTransfer = getPromise =>
  downloadFile.mockImplementation(options => {
    files.set(options.toFile, 'new content');
    return {jobId: 1, promise: getPromise(options)};
  });

describe('download', () => {
  test('replaces the file at path', async () => {
    await fileStore.writeText(request.path, 'old content');
    mockTransfer(async () => ({statusCode: 200}));
    await fileStore.download(request);

    expect([...files]).toEqual([
      ['/documents/downloads/plan.pdf', 'new content'],
    ]);
  });

  test('sends the headers', async () => {
    mockTransfer(async () => ({statusCode: 200}));
    await fileStore.download(request);
    expect(downloadFile.mock.lastCall[0].headers).toEqual(request.headers);
  });

  test('rejects with the status of a non-2xx response', async () => {
    mockTransfer(async () => ({statusCode: 403}));
    await expect(fileStore.download(request)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('keeps only the previous file after a network failure', async () => {
    await fileStore.writeText(request.path, 'old content');
    mockTransfer(() => Promise.reject(new Error('timeout')));

    await expect(fileStore.download(request)).rejects.toThrow('timeout');
    expect([...files.values()]).toEqual(['old content']);
  });

  test('rejects when iOS reports a resumable interruption', async () => {
    mockTransfer(options => new Promise(() => options.resumable()));
    await expect(fileStore.download(request)).rejects.toThrow('interrupted');
  });

  test('shares one transfer between concurrent calls', async () => {
    mockTransfer(async () => ({statusCode: 200}));
    await Promise.all([
      fileStore.download(request),
      fileStore.download(request),
    ]);
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });
});

test('removes a directory with its files', async () => {
  await fileStore.writeText('downloads/a.csv', 'a');
  await fileStore.remove('downloads');
  expect(await fileStore.hasFile('downloads/a.csv')).toBe(false);
});

test('ignores the removal of a missing path', async () => {
  await expect(fileStore.remove('downloads')).resolves.toBeUndefined();
});

test('percent-encodes a file URI', () => {
  expect(fileStore.getUri('downloads/Plan #2.pdf')).toBe(
    'file:///documents/downloads/Plan%20%232.pdf',
  );
});

test('builds a FormData file part', async () => {
  const file = {path: 'outbox/1.jpg', name: 'Door.jpg', type: 'image/jpeg'};
  expect(await fileStore.createUploadPart(file)).toEqual({
    uri: 'file:///documents/outbox/1.jpg',
    name: 'Door.jpg',
    type: 'image/jpeg',
  });
});

describe('listFiles', () => {
  test('returns relative paths', async () => {
    await fileStore.writeText('outbox/a.jpg', 'content');
    expect(await fileStore.listFiles('outbox')).toEqual(['outbox/a.jpg']);
  });

  test('returns none for a missing directory', async () => {
    expect(await fileStore.listFiles('outbox')).toEqual([]);
  });
});
