export function createKeyValueStore(initialItems = {}) {
  const items = { ...initialItems };
  return {
    items,
    getItem: jest.fn(async (key) => items[key] ?? null),
    setItem: jest.fn(async (key, value) => void (items[key] = value)),
  };
}
