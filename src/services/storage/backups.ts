import type { KeyValueStore } from '../key-value-store';

function getBackupKey(key: string, index: number): string {
  return index === 0 ? `${key}.backup` : `${key}.backup.${index + 1}`;
}

export async function readBackups(keyValueStore: KeyValueStore, key: string): Promise<string[]> {
  const backups: string[] = [];
  while (true) {
    const text = await keyValueStore.getItem(getBackupKey(key, backups.length));
    if (text === null) return backups;
    backups.push(text);
  }
}

/** Writes `text` to the first unused backup key, so that an earlier backup is never overwritten. */
export async function writeBackup(keyValueStore: KeyValueStore, key: string, text: string): Promise<void> {
  const backups = await readBackups(keyValueStore, key);
  if (!backups.includes(text)) await keyValueStore.setItem(getBackupKey(key, backups.length), text);
}
