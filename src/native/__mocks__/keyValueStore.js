const storedItems = new Map();

beforeEach(() => storedItems.clear());

export const keyValueStore = {
  getItem: async key => storedItems.get(key) ?? null,
  setItem: async (key, value) => {
    storedItems.set(key, value);
  },
  clear: async () => storedItems.clear(),
};
