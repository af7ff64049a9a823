import type { FileStore } from '@/services/file-store';

import type { ImageRenderer } from '../image-renderer';
import { FontLibrary, type ReadAssetBytes } from './font-library';
import { inspectImage } from './inspect-image';
import { createMeasureText } from './measure-text';
import { openRenderSession } from './render-session';
import { openSceneRecorder } from './scene-recorder';
import { createRenderThumbnail } from './thumbnail-renderer';
import { magnifyPng, orientPng } from './transform-png';

export function createSkiaImageRenderer(fileStore: FileStore, readAssetBytes: ReadAssetBytes): ImageRenderer {
  const fonts = new FontLibrary();
  return {
    loadFonts: () => fonts.load(readAssetBytes),
    measureText: createMeasureText(fonts),
    inspectImage,
    orientPng,
    magnifyPng,
    openSession: () => openRenderSession(fileStore, fonts),
    openRecorder: (images) => openSceneRecorder(fileStore, fonts, images),
    renderThumbnail: createRenderThumbnail(fileStore, fonts),
  };
}
