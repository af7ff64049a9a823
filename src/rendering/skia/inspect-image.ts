import { AlphaType, type SkImage } from '@shopify/react-native-skia';

import { limitSize, type Size } from '../geometry';
import type { ImageInspection } from '../image-renderer';
import { getPreviewSize } from '../scene-images';
import { decodeImage } from './decode-image';
import { runInDisposalScope } from './disposal-scope';
import { encodePng } from './encode-png';
import { ImagePyramid, resizeLinear } from './image-pyramid';
import { createRgbaInfo, getImageSize, readPixels } from './raster';

const SAMPLE_MAX_SIDE_PX = 256;

export function inspectImage(bytes: Uint8Array, hasColorProfile: boolean): ImageInspection | null {
  const image = decodeImage(bytes, hasColorProfile);
  if (!image) return null;

  return runInDisposalScope((track) => {
    const pyramid = track(new ImagePyramid(image));
    const reduceImage = (reducedSize: Size): SkImage => track(resizeLinear(pyramid.getLevel(reducedSize), reducedSize));
    const size = getImageSize(image);
    const sampleSize = limitSize(size, SAMPLE_MAX_SIDE_PX);
    const pixels = readPixels(reduceImage(sampleSize), createRgbaInfo(sampleSize, AlphaType.Unpremul));
    return { ...size, previewPng: encodePng(reduceImage(getPreviewSize(size))), sample: { ...sampleSize, pixels } };
  });
}
