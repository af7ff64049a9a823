import { assignRowDirectories, type TemplateDestination } from '@/features/templates/services/template-directories';
import type { SizeSpec } from '@/features/templates/template';
import { joinPath, removeExtension } from '@/formats/file-names';

import { LISTING_LOCALES } from '../listing-locales';
import type { ScreenshotJob } from '../screenshot-job';

export const FASTLANE_DIRECTORY = 'fastlane';

interface RowDestination {
  size: SizeSpec;
  directory: string;
  /** Precedes the sequence number. */
  filenamePrefix: string;
}

/** fastlane rejects a size that it does not know, so a custom class stays outside its directories. */
export function isForFastlane(job: ScreenshotJob, { template }: TemplateDestination): boolean {
  return job.usesFastlaneLayout && template.builtIn;
}

export function listRowDestinations(job: ScreenshotJob, destination: TemplateDestination): RowDestination[] {
  if (!isForFastlane(job, destination))
    return assignRowDirectories(destination).map((row) => ({ ...row, filenamePrefix: '' }));

  const { platform, sizes } = destination.template;
  const supplyDirectory = `${FASTLANE_DIRECTORY}/metadata/android/${LISTING_LOCALES[job.locale]?.playLocale}/images`;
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
