import type { SkPicture } from '@shopify/react-native-skia';

import type { Rect, Size } from './geometry';
import type { ImageReference, Scene, TextBlock } from './scene';

export interface PngRequest {
  scene: Scene;
  /** False writes PNG color type 2. The scene must then cover every pixel with an opaque color. */
  hasAlpha: boolean;
  /** Trims transparent borders, which makes the scene's size a maximum. */
  cropToOpaque?: boolean;
}

/** Renders from the original sources. It keeps those of the latest request decoded until it is disposed. */
export interface RenderSession {
  renderPng(request: PngRequest): Promise<Uint8Array>;
  dispose(): void;
}

/** Records scenes for a live canvas from preview copies that stay decoded until it is disposed. */
export interface SceneRecorder {
  recordPicture(scene: Scene, size: Size): SkPicture;
  dispose(): void;
}

export interface TextMetrics {
  /** Bounds of the drawn pixels, relative to the text layer's anchor. */
  bounds: Rect;
  lineCount: number;
  longestWordWidth: number;
  /** Characters that no available font covers. */
  missingCharacters: string[];
}

export type MeasureText = (block: TextBlock) => TextMetrics;

/** Unpremultiplied sRGB RGBA. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

export interface ImageInspection extends Size {
  previewPng: Uint8Array;
  /** A copy that is small enough to analyze in JavaScript. */
  sample: Bitmap;
}

export interface ImageRenderer {
  /** Must resolve before text is measured or drawn. */
  loadFonts(): Promise<void>;
  measureText: MeasureText;
  /** Returns null when Skia cannot decode `bytes`. */
  inspectImage(bytes: Uint8Array, hasColorProfile: boolean): ImageInspection | null;
  /** Applies an EXIF orientation (2 to 8) and returns an sRGB PNG. Skia's PNG decoder ignores the tag. */
  orientPng(bytes: Uint8Array, orientation: number): Uint8Array;
  openSession(): RenderSession;
  openRecorder(images: ImageReference[]): Promise<SceneRecorder>;
  /** Resolves with a data URI, or with null if `signal` aborts while the request is queued. */
  renderThumbnail(scene: Scene, sizePx: Size, signal: AbortSignal): Promise<string | null>;
  /** Returns a data URI of `png` in which each pixel is a square of `factor` pixels. */
  magnifyPng(png: Uint8Array, factor: number): string;
}
