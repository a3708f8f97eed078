import {
  downloadFile,
  exists,
  moveFile,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  createParentDirectory,
  removeIfPresent,
  resolvePath,
  toFileUri,
} from './fileSystem';

const getUri = path => toFileUri(resolvePath(path));

const transferFile = (url, headers, toFile) =>
  new Promise((resolve, reject) => {
    const {promise} = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      // iOS reports an interrupted transfer here and never settles `promise`.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });
    promise.then(resolve, reject);
  });

const downloadAtomically = async ({url, headers, path}) => {
  const destinationPath = resolvePath(path);
  const temporaryPath = `${destinationPath}.part`;
  await createParentDirectory(destinationPath);
  try {
    const {statusCode} = await transferFile(url, headers, temporaryPath);
    if (statusCode < 200 || statusCode >= 300) {
      const error = new Error(`Download of ${url} returned HTTP ${statusCode}`);
      throw Object.assign(error, {status: statusCode});
    }
    // On iOS, moveFile rejects an existing destination.
    await removeIfPresent(destinationPath);
    await moveFile(temporaryPath, destinationPath);
  } finally {
    await removeIfPresent(temporaryPath);
  }
};

// Concurrent downloads to one path would write the same temporary file.
const downloadsByPath = new Map();

const downloadOnce = request => {
  const {path} = request;
  if (!downloadsByPath.has(path)) {
    downloadsByPath.set(
      path,
      downloadAtomically(request).finally(() => downloadsByPath.delete(path)),
    );
  }
  return downloadsByPath.get(path);
};

const writeText = async (path, text) => {
  await createParentDirectory(resolvePath(path));
  await writeFile(resolvePath(path), text, 'utf8');
};

const listFiles = async directory => {
  const absolutePath = resolvePath(directory);
  const names = (await exists(absolutePath)) ? await readdir(absolutePath) : [];
  return names.map(name => `${directory}/${name}`);
};

export const fileStore = {
  getUri,
  hasFile: path => exists(resolvePath(path)),
  listFiles,
  download: downloadOnce,
  writeText,
  remove: path => removeIfPresent(resolvePath(path)),
  createUploadPart: async ({path, name, type}) => ({
    uri: getUri(path),
    name,
    type,
  }),
};
