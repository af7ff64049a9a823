import { partition } from 'es-toolkit';

import { createTextOutput, type TextOutput } from '@/features/export/export-plan';
import type { TemplateDestination } from '@/features/templates/services/template-directories';
import { hasFormat, type SizeSpec } from '@/features/templates/template';
import { createSplashThemeXml } from '@/formats/android-resources';
import { type CatalogImage, CONTENTS_FILENAME, createColorSetJson, createImagesJson } from '@/formats/contents-json';
import { createLaunchStoryboard, LAUNCH_COLOR_NAME, LAUNCH_IMAGE_NAME } from '@/formats/launch-storyboard';

import { createSplashImage } from '../scenes/splash-scenes';
import type { SplashDesign } from '../splash-job';

export const STORYBOARD_FILENAME = 'LaunchScreen.storyboard';

function createLaunchImageRow({
  filename,
  idiom,
  scale,
  subtype,
  minimumSystemVersion,
  widthPx,
  heightPx,
}: SizeSpec): CatalogImage {
  const orientation = widthPx > heightPx ? 'landscape' : 'portrait';
  return { filename, idiom, scale, subtype, minimumSystemVersion, orientation, extent: 'full-screen' };
}

function createLaunchScreenOutputs(design: SplashDesign, size: SizeSpec): TextOutput[] {
  const imageSidePx = createSplashImage(design, size).scene.width;
  return [
    createTextOutput(
      `${LAUNCH_IMAGE_NAME}.imageset`,
      CONTENTS_FILENAME,
      createImagesJson([{ filename: size.filename, idiom: size.idiom }]),
    ),
    createTextOutput(`${LAUNCH_COLOR_NAME}.colorset`, CONTENTS_FILENAME, createColorSetJson(design.backgroundColor)),
    createTextOutput('', STORYBOARD_FILENAME, createLaunchStoryboard(imageSidePx, design.backgroundColor)),
  ];
}

export function createSplashFormatOutputs(
  design: SplashDesign,
  { template, directory }: TemplateDestination,
): TextOutput[] {
  if (hasFormat(template, 'splashTheme')) {
    return [createTextOutput(directory, 'res/values/splash_theme.xml', createSplashThemeXml(design.backgroundColor))];
  }
  if (!hasFormat(template, 'iosLaunch')) return [];

  const [launchScreenSizes, launchImageSizes] = partition(template.sizes, (size) => size.variant === 'launchScreen');
  return [
    createTextOutput(
      'LaunchImage.launchimage',
      CONTENTS_FILENAME,
      createImagesJson(launchImageSizes.map(createLaunchImageRow)),
    ),
    ...launchScreenSizes.flatMap((size) => createLaunchScreenOutputs(design, size)),
  ];
}
