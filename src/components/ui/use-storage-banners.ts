import {
  removeStorageNotices,
  type StorageNotice,
  useStorageNoticeStore,
} from '@/services/storage/storage-notice-store';

import type { BannerContent } from './banner';

function createBanner({ key, label, fault, retry }: StorageNotice): BannerContent {
  const action = { label: 'Try again', onPress: retry };
  switch (fault) {
    case 'damaged':
      return {
        status: 'warning',
        message: `Some of your ${label} were damaged and have been left out. The original data is kept as a backup.`,
        onDismiss: () => removeStorageNotices(key, [fault]),
      };
    case 'readFailed':
      return {
        status: 'error',
        message: `Your ${label} couldn’t be opened. They are untouched, and new changes are saved once they open.`,
        action,
      };
    case 'writeFailed':
      return {
        status: 'error',
        message: `Your ${label} couldn’t be saved. Keep Diecut open and free up some storage.`,
        action,
      };
    case 'tooLarge':
      return {
        status: 'error',
        message: `Your ${label} are over the 1 MB limit, so the latest change isn’t saved. Remove what you don’t need.`,
      };
  }
}

export function useStorageBanners(): BannerContent[] {
  return useStorageNoticeStore((state) => state.notices).map(createBanner);
}
