import type { SourceImage } from '@/features/source-image/source-image';
import { createSourceLayer } from '@/features/source-image/source-scene';
import type { Platform } from '@/features/templates/template';
import { createRect, getFillRect, getFitRect, getShortSide, insetRect, type Size } from '@/rendering/geometry';
import type { MeasureText } from '@/rendering/image-renderer';
import { createFillLayer, createScene, createVerticalPaint } from '@/rendering/layers';
import { type Layer, LINE_HEIGHT_RATIO, type Scene } from '@/rendering/scene';

import { type Screenshot, type ScreenshotJob, showsCaptions } from '../screenshot-job';
import { type CaptionLayout, createBalancedBlock, fitCaptions } from './caption-layout';
import { createDeviceLayers } from './device-frame';

/** Mac and Apple Watch accept one orientation, and a custom size is taken as the user entered it. */
const ROTATABLE_PLATFORMS: Platform[] = ['ios', 'ipados', 'googlePlay'];
/** As a share of the output's short side. */
const MARGIN_SHARE = 0.07;
/** In font sizes: from the top of the caption area to the first baseline, and the area's padding. */
const FIRST_BASELINE_EM = 1.35;
const CAPTION_PADDING_EM = 1.05;

export function getOutputSize(classSize: Size, platform: Platform, source: SourceImage): Size {
  const hasOppositeOrientation = (source.width - source.height) * (classSize.width - classSize.height) < 0;
  return hasOppositeOrientation && ROTATABLE_PLATFORMS.includes(platform)
    ? { width: classSize.height, height: classSize.width }
    : classSize;
}

function createResizedLayers({ fitMode, fillColor }: ScreenshotJob, source: SourceImage, size: Size): Layer[] {
  const frame = createRect(size);
  const rect = fitMode === 'fill' ? getFillRect(source, frame) : getFitRect(source, frame);
  return [createFillLayer(frame, fillColor), createSourceLayer(source, rect)];
}

function createFramedLayers(
  job: ScreenshotJob,
  { source, caption }: Screenshot,
  size: Size,
  layout: CaptionLayout,
  measureText: MeasureText,
): Layer[] {
  const frame = createRect(size);
  const content = insetRect(frame, MARGIN_SHARE * getShortSide(size));
  const background = createFillLayer(frame, createVerticalPaint(frame, job.backgroundColor, job.backgroundEndColor));
  if (!showsCaptions(job)) return [background, ...createDeviceLayers(source, content, job.fillColor)];

  const isAbove = job.layout === 'captionAbove';
  const captionHeight =
    layout.fontSize * (LINE_HEIGHT_RATIO * (layout.lineCountByWidth[size.width] ?? 1) + CAPTION_PADDING_EM);
  const deviceArea = {
    ...content,
    y: content.y + (isAbove ? captionHeight : 0),
    height: content.height - captionHeight,
  };
  const captionTop = isAbove ? content.y : content.y + deviceArea.height + 0.4 * layout.fontSize;
  const anchor = { x: size.width / 2, y: captionTop + FIRST_BASELINE_EM * layout.fontSize };
  const text: Layer = {
    ...createBalancedBlock({ text: caption, outputSize: size }, layout, measureText),
    type: 'text',
    anchor,
    paint: job.captionColor,
  };
  return [background, ...createDeviceLayers(source, deviceArea, job.fillColor), text];
}

/** Returns the scene of each screenshot for one size of a device class. */
export function createScreenshotScenes(
  job: ScreenshotJob,
  classSize: Size,
  platform: Platform,
  measureText: MeasureText,
): Scene[] {
  const entries = job.screenshots.map((screenshot) => ({
    screenshot,
    text: screenshot.caption,
    outputSize: getOutputSize(classSize, platform, screenshot.source),
  }));
  const layout = fitCaptions(showsCaptions(job) ? entries : [], classSize, job.fontId, measureText);
  return entries.map(({ screenshot, outputSize }) =>
    createScene(
      outputSize,
      job.layout === 'plain'
        ? createResizedLayers(job, screenshot.source, outputSize)
        : createFramedLayers(job, screenshot, outputSize, layout, measureText),
    ),
  );
}
