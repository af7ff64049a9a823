import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { KeyValueStore } from '../key-value-store';
import { readBackups, writeBackup } from './backups';
import { addStorageNotice, removeStorageNotices, type StorageFault } from './storage-notice-store';
import { parseValue, serializeValue, type ValueFormat } from './stored-value';

// Android's AsyncStorage accepts a row of about 2 MB and then fails to read it.
const MAX_VALUE_BYTE_COUNT = 1_000_000;

export interface PersistedStoreOptions<Value> extends ValueFormat<Value> {
  key: string;
  /** What the key holds, in the user's words. */
  label: string;
  /** Combines the stored value with the changes made while it was unreadable. By default a changed field wins. */
  mergeChanges?: (storedValue: Value, changes: Partial<Value>) => Value;
}

export interface LoadableStore {
  load(keyValueStore: KeyValueStore): Promise<void>;
  /** Returns the value and its backups as text. Rejects if the key or a backup is unreadable. */
  readAllText(): Promise<string>;
}

export interface PersistedStore<Value> extends LoadableStore {
  useValue: UseBoundStore<StoreApi<Value>>;
  /** Applies `changes` at once and saves in the background. A fault becomes a storage notice. */
  update(changes: Partial<Value>): void;
}

export function createPersistedStore<Value extends object>(
  options: PersistedStoreOptions<Value>,
): PersistedStore<Value> {
  const { key, label, defaultValue, mergeChanges } = options;
  const useValue = create<Value>(() => defaultValue);
  let storage: KeyValueStore;
  let hasRead = false;
  let unsavedChanges: Partial<Value> | null = null;
  let pendingBackupText: string | null = null;
  let lastSync = Promise.resolve();

  function reportFault(fault: StorageFault): void {
    addStorageNotice({ key, label, fault, retry: enqueueSync });
  }

  async function readValue(): Promise<void> {
    const text = await storage.getItem(key);
    if (text === null) return;

    const { value, isDamaged } = parseValue(text, options);
    if (isDamaged || unsavedChanges) pendingBackupText = text;
    const changes = unsavedChanges ?? {};
    useValue.setState(mergeChanges?.(value, changes) ?? { ...value, ...changes }, true);
    if (isDamaged) {
      unsavedChanges ??= {};
      reportFault('damaged');
    }
  }

  async function writeValue(): Promise<void> {
    if (pendingBackupText !== null) await writeBackup(storage, key, pendingBackupText);
    pendingBackupText = null;

    const writtenChanges = unsavedChanges;
    const text = serializeValue(useValue.getState());
    if (new TextEncoder().encode(text).length > MAX_VALUE_BYTE_COUNT) return reportFault('tooLarge');

    await storage.setItem(key, text);
    if (unsavedChanges === writtenChanges) unsavedChanges = null;
    removeStorageNotices(key, ['writeFailed', 'tooLarge']);
  }

  /** The key is written only after it has been read, and backed up if it was damaged. */
  async function syncValue(): Promise<void> {
    try {
      if (!hasRead) await readValue();
      hasRead = true;
      removeStorageNotices(key, ['readFailed']);
      if (unsavedChanges) await writeValue();
    } catch {
      reportFault(hasRead ? 'writeFailed' : 'readFailed');
    }
  }

  function enqueueSync(): Promise<void> {
    lastSync = lastSync.then(syncValue);
    return lastSync;
  }

  return {
    useValue,

    async load(keyValueStore) {
      await lastSync;
      storage = keyValueStore;
      hasRead = false;
      unsavedChanges = null;
      pendingBackupText = null;
      useValue.setState(defaultValue, true);
      await enqueueSync();
    },

    update(changes) {
      useValue.setState(changes);
      unsavedChanges = { ...unsavedChanges, ...changes };
      void enqueueSync();
    },

    async readAllText() {
      if (!hasRead) throw new Error(`Stored value has not been read: key=${key}`);
      return [serializeValue(useValue.getState()), pendingBackupText, ...(await readBackups(storage, key))].join('\n');
    },
  };
}
