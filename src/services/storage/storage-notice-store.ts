import { create } from 'zustand';

export type StorageFault = 'damaged' | 'readFailed' | 'writeFailed' | 'tooLarge';

export interface StorageNotice {
  key: string;
  /** What the key holds, in the user's words. */
  label: string;
  fault: StorageFault;
  retry: () => Promise<void>;
}

export const useStorageNoticeStore = create<{ notices: StorageNotice[] }>(() => ({ notices: [] }));

export function removeStorageNotices(key: string, faults: StorageFault[]): void {
  const { notices } = useStorageNoticeStore.getState();
  const remainingNotices = notices.filter((notice) => notice.key !== key || !faults.includes(notice.fault));
  if (remainingNotices.length < notices.length) useStorageNoticeStore.setState({ notices: remainingNotices });
}

export function addStorageNotice(notice: StorageNotice): void {
  removeStorageNotices(notice.key, [notice.fault]);
  useStorageNoticeStore.setState(({ notices }) => ({ notices: [notice, ...notices] }));
}
