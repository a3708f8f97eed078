import {
  createTestPhone,
  flushPromises,
  startSignedInStore,
} from '../../../dev/jest/testPhone';
import {fetchCachedFile, shareDownload} from './files';
import {signOut} from './session';

const FILE = {
  id: 'plan',
  url: '/files/plan',
  name: '../Floor plan.pdf',
  type: 'application/pdf',
};

let phone;
let files;
let app;

beforeEach(async () => {
  phone = createTestPhone();
  files = phone.device.fileStore.files;
  phone.server.setRoute('GET /files/:id', () => 'content');
  app = await startSignedInStore(phone);
});

test('keeps a download inside the downloads directory', async () => {
  const file = await app.dispatch(fetchCachedFile(FILE));

  expect(file.path).toMatch(/^downloads\/[^/]+\.pdf$/);
});

test('returns a cached file offline', async () => {
  await app.dispatch(fetchCachedFile(FILE));
  await phone.setOffline(true);

  const file = await app.dispatch(fetchCachedFile(FILE));

  expect(files.get(file.path)).toBe('content');
});

test('discards a download that finishes after a sign-out', async () => {
  const releaseResponse = phone.server.holdNextResponse('GET /files/:id');
  const download = app.dispatch(fetchCachedFile(FILE));
  await flushPromises();

  await app.dispatch(signOut());
  releaseResponse();

  await expect(download).rejects.toMatchObject({code: 'cancelled'});
  expect(files.size).toBe(0);
});

test('shares a download under its own name', async () => {
  const sharedFiles = [];
  phone.device.fileSharer.shareFile.mockImplementation(async ({name, path}) =>
    sharedFiles.push({name, content: files.get(path)}),
  );

  await app.dispatch(shareDownload({...FILE, name: 'Q-0001.pdf'}));

  expect(sharedFiles).toEqual([{name: 'Q-0001.pdf', content: 'content'}]);
});

test('deletes a download once it has been shared', async () => {
  await app.dispatch(shareDownload(FILE));

  expect(files.size).toBe(0);
});

test('reports a refused download as an ApiError', async () => {
  phone.server.failNext('GET /files/:id', {status: 403});

  await expect(app.dispatch(shareDownload(FILE))).rejects.toEqual({
    status: 403,
    code: 'forbidden',
  });
});
