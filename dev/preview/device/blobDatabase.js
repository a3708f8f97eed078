const STORE_NAME = 'files';

function getResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Opens the IndexedDB store of `{path, blob}` records. */
export async function openBlobDatabase(name = 'preview') {
  const request = indexedDB.open(name);
  request.onupgradeneeded = () =>
    request.result.createObjectStore(STORE_NAME, {keyPath: 'path'});
  const database = await getResult(request);
  const getStore = () =>
    database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);

  return {
    get: path => getResult(getStore().get(path)),
    getAll: () => getResult(getStore().getAll()),
    put: record => getResult(getStore().put(record)),
    delete: path => getResult(getStore().delete(path)),
  };
}
