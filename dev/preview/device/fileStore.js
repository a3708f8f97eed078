import {openBlobDatabase} from './blobDatabase';

/** Returns the adapter, and the `writeBlob` that the pickers save through. */
export async function createFileStore() {
  const database = await openBlobDatabase();
  // getUri is synchronous, so every stored file is indexed at start-up.
  const filesByPath = new Map();

  function indexFile({path, blob}) {
    filesByPath.set(path, {blob, uri: URL.createObjectURL(blob)});
  }

  async function writeBlob(path, blob) {
    await database.put({path, blob});
    indexFile({path, blob});
  }

  async function download({url, headers, path}) {
    const response = await fetch(url, {headers});
    const {ok, status} = response;
    if (!ok) {
      throw Object.assign(new Error(`GET ${url} returned ${status}`), {status});
    }
    await writeBlob(path, await response.blob());
  }

  async function remove(path) {
    const directoryPrefix = path.endsWith('/') ? path : `${path}/`;
    for (const [filePath, {uri}] of filesByPath) {
      if (filePath === path || filePath.startsWith(directoryPrefix)) {
        await database.delete(filePath);
        filesByPath.delete(filePath);
        URL.revokeObjectURL(uri);
      }
    }
  }

  (await database.getAll()).forEach(indexFile);

  const fileStore = {
    getUri: path => filesByPath.get(path)?.uri,
    hasFile: async path => filesByPath.has(path),
    listFiles: async directory =>
      [...filesByPath.keys()].filter(path => path.startsWith(`${directory}/`)),
    download,
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    remove,
    createUploadPart: async ({path, name, type}) =>
      new File([filesByPath.get(path).blob], name, {type}),
  };
  return {fileStore, writeBlob};
}
