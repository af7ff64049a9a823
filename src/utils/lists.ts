export function insertItems<Item>(list: Item[], index: number, items: Item[]): Item[] {
  return [...list.slice(0, index), ...items, ...list.slice(index)];
}

export function updateItem<Item extends { id: string }>(list: Item[], id: string, changes: Partial<Item>): Item[] {
  return list.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export function removeItem<Item extends { id: string }>(list: Item[], id: string): Item[] {
  return list.filter((item) => item.id !== id);
}
