import type { StorePath } from '@/services/file-store';

import type { FontId } from './fonts';
import type { Point, Rect, Size } from './geometry';

/** A drawing as plain data. Its units are the pixels of the exported file; previews scale it. */
export interface Scene extends Size {
  /** Back to front. */
  layers: Layer[];
}

export type Layer = ShapeLayer | ImageLayer | TextLayer | GroupLayer;

/** A color (#RRGGBB or #RRGGBBAA) or a gradient. */
export type Paint =
  | string
  | { type: 'linear'; start: Point; end: Point; colors: string[] }
  | { type: 'radial'; center: Point; radius: number; colors: string[] };

export type Shape =
  | { type: 'rect' | 'oval'; rect: Rect }
  /** `roundedRect` has circular arcs; `continuousRect` has the iOS 7 curve. */
  | { type: 'roundedRect' | 'continuousRect'; rect: Rect; radius: number }
  /** Every second cell of a grid. */
  | { type: 'checkerboard'; rect: Rect; cellSize: number };

export interface ShapeLayer {
  type: 'shape';
  shape: Shape;
  paint: Paint;
  /** Strokes the outline instead of filling the shape. */
  strokeWidth?: number;
  dashLength?: number;
  /** Blurs only the shape's coverage, which is much cheaper than blurring a group. */
  blurSigma?: number;
}

/** A stored source image. The size is that of the upright original. */
export interface ImageReference extends Size {
  displayName: string;
  isSample?: boolean;
  path: StorePath;
  hasColorProfile: boolean;
  /** A reduced sRGB copy, for everything that is drawn on screen. */
  previewPath: StorePath;
  previewByteCount: number;
}

export interface ImageLayer {
  type: 'image';
  image: ImageReference;
  /** Destination of the whole image. */
  rect: Rect;
  /** Repeats the edge pixels outside `rect`. */
  extendsEdges?: boolean;
  /** Makes `color` transparent. A pixel is opaque from `opaqueDistance` (largest channel difference, 0 to 1). */
  colorKey?: { color: string; opaqueDistance: number };
}

/** Distance between baselines, in font sizes. */
export const LINE_HEIGHT_RATIO = 1.2;

export interface TextBlock {
  text: string;
  fontId: FontId;
  fontSize: number;
  /** Without it the text stays on one line. */
  wrapWidth?: number;
}

export interface TextLayer extends TextBlock {
  type: 'text';
  /** Center of the first line's baseline. */
  anchor: Point;
  paint: Paint;
  /** Strokes the glyph outlines instead of filling them. */
  strokeWidth?: number;
}

/** Scales and rotates about `origin`, then translates. */
export interface Transform {
  origin: Point;
  translation: Point;
  scale: number;
  rotationDeg: number;
}

export type BlendMode = 'srcATop' | 'dstOut' | 'lighten';

export interface GroupLayer {
  type: 'group';
  layers: Layer[];
  /** Applies to `layers` only; `clip` and `shadow` are in the parent's coordinates. */
  transform?: Transform;
  clip?: Shape;
  shadow?: { color: string; sigma: number; dx: number; dy: number };
  blurSigma?: number;
  opacity?: number;
  /** How the group combines with its earlier siblings. */
  blendMode?: BlendMode;
  /** 4 × 5, row-major, on unpremultiplied RGBA from 0 to 1. */
  colorMatrix?: number[];
}
