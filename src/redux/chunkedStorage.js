import range from 'lodash-es/range';

// Android writes a row over about 2 MB and then fails to read it. A UTF-16
// code unit takes at most 3 bytes.
const MAX_ROW_LENGTH = 500000;
const MANIFEST_PATTERN = /^chunks:([01]):(\d+)$/;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

const splitText = text => {
  const chunks = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + MAX_ROW_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
  }
  return chunks;
};

const parseManifest = row => {
  const match = MANIFEST_PATTERN.exec(row ?? '');
  return match && {generation: Number(match[1]), count: Number(match[2])};
};

const getChunkKeys = (key, manifest) =>
  range(manifest?.count ?? 0).map(
    index => `${key}:${manifest.generation}:${index}`,
  );

/**
 * Wraps a key-value store so that a long value is stored as several rows.
 * The key's own row then names its chunks and is written last, so an
 * interrupted write leaves the previous value readable. Calls for one key
 * must not overlap.
 */
export const createChunkedStorage = keyValueStore => {
  const manifests = new Map();

  const replaceManifest = async (key, manifest) => {
    const obsoleteKeys = getChunkKeys(key, manifests.get(key));
    manifests.set(key, manifest);
    await Promise.all(
      obsoleteKeys.map(chunkKey => keyValueStore.removeItem(chunkKey)),
    );
  };

  const getItem = async key => {
    const row = await keyValueStore.getItem(key);
    const manifest = parseManifest(row);
    manifests.set(key, manifest);
    if (!manifest) {
      return row;
    }
    const chunks = await Promise.all(
      getChunkKeys(key, manifest).map(chunkKey =>
        keyValueStore.getItem(chunkKey),
      ),
    );
    return chunks.join('');
  };

  const setItem = async (key, value) => {
    if (value.length <= MAX_ROW_LENGTH) {
      await keyValueStore.setItem(key, value);
      await replaceManifest(key, null);
      return;
    }
    const chunks = splitText(value);
    const generation = manifests.get(key)?.generation === 0 ? 1 : 0;
    const manifest = {generation, count: chunks.length};
    await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey, index) =>
        keyValueStore.setItem(chunkKey, chunks[index]),
      ),
    );
    await keyValueStore.setItem(key, `chunks:${generation}:${chunks.length}`);
    await replaceManifest(key, manifest);
  };

  const removeItem = async key => {
    await keyValueStore.removeItem(key);
    await replaceManifest(key, null);
  };

  return {getItem, setItem, removeItem};
};
