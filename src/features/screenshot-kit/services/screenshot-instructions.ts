import type { Instructions } from '@/features/export/export-plan';
import { createCopyInstructions } from '@/features/export/instructions';
import type { TemplateDestination } from '@/features/templates/services/template-directories';

import type { ScreenshotJob } from '../screenshot-job';
import { isForFastlane } from './screenshot-destinations';

export function getScreenshotInstructions(job: ScreenshotJob, destination: TemplateDestination): Instructions {
  const isForPlay = destination.template.platform === 'googlePlay';
  if (isForFastlane(job, destination)) {
    return {
      title: 'Upload with fastlane',
      steps: [
        'Merge the `fastlane` folder into your project’s.',
        `Run \`fastlane ${isForPlay ? 'supply' : 'deliver'}\`.`,
      ],
    };
  }
  if (destination.template.platform === 'custom') return createCopyInstructions(destination.directory);
  return {
    title: isForPlay ? 'Upload to Play Console' : 'Upload to App Store Connect',
    steps: [
      'Open the screenshots of your store listing.',
      'Add each folder’s images to the device of the same name, in file order.',
    ],
  };
}
