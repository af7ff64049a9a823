import type { Instructions } from '@/features/export/export-plan';
import { createCopyInstructions } from '@/features/export/instructions';
import { assignRowDirectories, type PlacedTemplate } from '@/features/templates/services/template-selection';
import type { SizeSpec } from '@/features/templates/template';
import { joinPath, removeExtension } from '@/formats/file-names';

import type { ScreenshotJob } from '../screenshot-job';
import { STORE_LOCALES } from '../store-locales';

export const FASTLANE_DIRECTORY = 'fastlane';

export interface RowDestination {
  size: SizeSpec;
  directory: string;
  /** Precedes the sequence number. */
  filenamePrefix: string;
}

/** fastlane rejects a size that it does not know, so a custom class stays outside its directories. */
function isForFastlane(job: ScreenshotJob, { template }: PlacedTemplate): boolean {
  return job.usesFastlaneLayout && template.builtIn;
}

export function listRowDestinations(job: ScreenshotJob, placed: PlacedTemplate): RowDestination[] {
  if (!isForFastlane(job, placed)) return assignRowDirectories(placed).map((row) => ({ ...row, filenamePrefix: '' }));

  const { platform, sizes } = placed.template;
  const supplyDirectory = `${FASTLANE_DIRECTORY}/metadata/android/${STORE_LOCALES[job.locale]?.playLocale}/images`;
  // deliver keeps all classes in one directory. It tells iPad Pro 12.9" from iPad 13" by the row's name in the filename.
  return sizes.map((size) =>
    platform === 'googlePlay'
      ? { size, directory: joinPath(supplyDirectory, size.directory), filenamePrefix: '' }
      : {
          size,
          directory: `${FASTLANE_DIRECTORY}/screenshots/${job.locale}`,
          filenamePrefix: `${removeExtension(size.filename)}-`,
        },
  );
}

export function getScreenshotInstructions(job: ScreenshotJob, placed: PlacedTemplate): Instructions {
  const isForPlay = placed.template.platform === 'googlePlay';
  if (isForFastlane(job, placed)) {
    return {
      title: 'Upload with fastlane',
      steps: [
        'Merge the `fastlane` folder into your project’s.',
        `Run \`fastlane ${isForPlay ? 'supply' : 'deliver'}\`.`,
      ],
    };
  }
  if (placed.template.platform === 'custom') return createCopyInstructions(placed.directory);
  return {
    title: isForPlay ? 'Upload to Play Console' : 'Upload to App Store Connect',
    steps: [
      'Open the screenshots of your store listing.',
      'Add each folder’s images to the device of the same name, in file order.',
    ],
  };
}
