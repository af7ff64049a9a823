import type { Instructions } from '@/features/export/export-plan';
import {
  createAndroidInstructions,
  createCopyInstructions,
  createXcodeInstructions,
} from '@/features/export/instructions';
import { hasFormat, type Platform } from '@/features/templates/template';

import { type IconSet, isCatalogSet } from './icon-formats';

const PLATFORM_INSTRUCTIONS: Partial<Record<Platform, Instructions>> = {
  android: createAndroidInstructions('Delete any `.webp` files of the same names, or the build reports duplicates.'),
  googlePlay: {
    title: 'Upload to Play Console',
    steps: ['Add `icon.png` and `featureGraphic.png` to your store listing.'],
  },
  web: {
    title: 'Add to your website',
    steps: [
      'Copy the files in `Web` to the root of your site.',
      'Paste the lines of `head.html` into your page’s `<head>`.',
    ],
  },
  windows: { title: 'Add to your Windows app', steps: ['Set `Windows/app.ico` as the application icon.'] },
  expo: {
    title: 'Add to your Expo project',
    steps: [
      'Copy the images in `Expo/assets` to your `assets` folder.',
      'Merge the keys of `Expo/app.json` into your own.',
    ],
  },
};

export function getIconInstructions(set: IconSet, hasContentsJson: boolean): Instructions {
  const { template, directory } = set;
  if (hasFormat(template, 'iconComposer')) {
    return createXcodeInstructions(
      `Drag \`${directory}\` into the project, beside \`Assets.xcassets\`. Xcode 26 and later prefer it to the icon set.`,
    );
  }
  if (isCatalogSet(set)) {
    return createXcodeInstructions(
      hasContentsJson
        ? `Drag \`${directory}\` into \`Assets.xcassets\`, in place of the old set.`
        : `Drag the images in \`${directory}\` onto the slots of your icon set.`,
    );
  }
  return (template.builtIn && PLATFORM_INSTRUCTIONS[template.platform]) || createCopyInstructions(directory);
}
