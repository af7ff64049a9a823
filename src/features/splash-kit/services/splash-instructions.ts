import type { Instructions } from '@/features/export/export-plan';
import {
  createAndroidInstructions,
  createCopyInstructions,
  createXcodeInstructions,
} from '@/features/export/instructions';
import type { TemplateDestination } from '@/features/templates/services/template-directories';
import { hasFormat } from '@/features/templates/template';
import { LAUNCH_COLOR_NAME, LAUNCH_IMAGE_NAME } from '@/formats/launch-storyboard';

export function getSplashInstructions({ template, directory }: TemplateDestination): Instructions {
  if (hasFormat(template, 'iosLaunch')) {
    return createXcodeInstructions(
      `Drag \`${LAUNCH_IMAGE_NAME}.imageset\` and \`${LAUNCH_COLOR_NAME}.colorset\` into \`Assets.xcassets\`.`,
      'Add `LaunchScreen.storyboard` and choose it as the target’s launch screen. **The App Store requires it.**',
      'Use `LaunchImage.launchimage` only in an older project that still has a launch image set.',
    );
  }
  if (hasFormat(template, 'splashTheme')) {
    return createAndroidInstructions(
      'Add `androidx.core:core-splashscreen`, and call `installSplashScreen()` in your first activity.',
      'Give that activity the theme `Theme.App.Starting`. It then switches to `AppTheme`; rename that in `splash_theme.xml` if yours differs.',
    );
  }
  return template.builtIn
    ? createAndroidInstructions('Use `@drawable/splash` as your launch theme’s background.')
    : createCopyInstructions(directory);
}
