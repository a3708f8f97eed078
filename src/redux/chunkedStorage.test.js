import {Buffer} from 'buffer';
import {createChunkedStorage} from './chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const LONG_TEXT = `a${'😀€'.repeat(700000)}`;

let rows;
let keyValueStore;
let storage;

beforeEach(() => {
  rows = new Map();
  // Stores UTF-8, as the native database does.
  keyValueStore = {
    getItem: async key => rows.get(key)?.toString() ?? null,
    setItem: jest.fn(async (key, value) => rows.set(key, Buffer.from(value))),
    removeItem: async key => rows.delete(key),
  };
  storage = createChunkedStorage(keyValueStore);
});

const readAfterRestart = () =>
  createChunkedStorage(keyValueStore).getItem('key');

test("keeps every row within Android's limit", async () => {
  await storage.setItem('key', LONG_TEXT);

  const sizes = [...rows.values()].map(row => row.length);
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('reads a long value back with its surrogate pairs intact', async () => {
  await storage.setItem('key', LONG_TEXT);

  expect((await readAfterRestart()) === LONG_TEXT).toBe(true);
});

test('keeps the previous value when a write fails partway', async () => {
  await storage.setItem('key', LONG_TEXT);
  keyValueStore.setItem.mockRejectedValueOnce(new Error('Disk is full'));

  await expect(storage.setItem('key', `b${LONG_TEXT}`)).rejects.toThrow();

  expect((await readAfterRestart()) === LONG_TEXT).toBe(true);
});

test('removes the chunks of a replaced value', async () => {
  await storage.setItem('key', LONG_TEXT);

  await storage.setItem('key', 'short');

  expect([...rows.keys()]).toEqual(['key']);
});

test('removes the chunks with the key', async () => {
  await storage.setItem('key', LONG_TEXT);

  await storage.removeItem('key');

  expect(rows.size).toBe(0);
});
