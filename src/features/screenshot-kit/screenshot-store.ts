import { unionBy } from 'es-toolkit';

import { showToast } from '@/components/ui/toast';
import { createJobStore } from '@/features/kit-editor/job-store';
import { quoteText } from '@/utils/format-text';
import { insertItems, removeItem, updateItem } from '@/utils/lists';

import {
  DEFAULT_SCREENSHOT_JOB,
  MAX_SCREENSHOT_COUNT,
  type Screenshot,
  screenshotJobSchema,
  showsCaptions,
  TOO_MANY_SCREENSHOTS_MESSAGE,
} from './screenshot-job';

export const screenshotStore = createJobStore('screenshot', {
  schema: screenshotJobSchema,
  defaultValue: DEFAULT_SCREENSHOT_JOB,
  mergeChanges: (stored, changes) => ({
    ...stored,
    ...changes,
    screenshots: unionBy(changes.screenshots ?? [], stored.screenshots, (screenshot) => screenshot.id),
  }),
});

export const { useJob: useScreenshotJob, updateJob: updateScreenshotJob } = screenshotStore;

export function getScreenshots(): Screenshot[] {
  return useScreenshotJob.getState().screenshots;
}

function insertScreenshot(screenshot: Screenshot, index: number): void {
  if (getScreenshots().length >= MAX_SCREENSHOT_COUNT) return showToast(TOO_MANY_SCREENSHOTS_MESSAGE);
  updateScreenshotJob({ screenshots: insertItems(getScreenshots(), index, [screenshot]) });
}

/** `index` is clamped to the list. */
export function moveScreenshot(screenshot: Screenshot, index: number): void {
  const otherScreenshots = removeItem(getScreenshots(), screenshot.id);

  updateScreenshotJob({ screenshots: insertItems(otherScreenshots, Math.max(0, index), [screenshot]) });
}

export function removeScreenshot(screenshot: Screenshot): void {
  const index = getScreenshots().indexOf(screenshot);
  updateScreenshotJob({ screenshots: removeItem(getScreenshots(), screenshot.id) });
  showToast(`Removed ${quoteText(screenshot.source.displayName)}`, () => insertScreenshot(screenshot, index));
}

/** Also switches to a layout that shows captions, so that a typed caption is never invisible. */
export function setCaption(screenshot: Screenshot, caption: string): void {
  updateScreenshotJob({ screenshots: updateItem(getScreenshots(), screenshot.id, { caption }) });
  if (caption !== '' && !showsCaptions(useScreenshotJob.getState())) {
    screenshotStore.updateWithUndo({ layout: 'captionAbove' }, 'Switched to Caption above');
  }
}
