import { ClipOp, type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Size } from '../geometry';
import type { GroupLayer, ImageLayer, Layer, Scene, Transform } from '../scene';
import { runInDisposalScope, type Track } from './disposal-scope';
import type { FontLibrary } from './font-library';
import type { ImagePyramid } from './image-pyramid';
import { createGroupPaint, createLayerPaint } from './paints';
import { drawParagraph, layOutParagraph } from './paragraph';
import type { SampleImage } from './sampling';
import { createColorKeyShader } from './shaders';
import { createShapePath } from './shape-path';

export interface SceneResources {
  fonts: FontLibrary;
  /** Decoded images by `ImageReference.path`. */
  pyramids: Map<string, ImagePyramid>;
}

interface DrawContext extends SceneResources {
  canvas: SkCanvas;
  sampleImage: SampleImage;
  track: Track;
  /** Destination pixels per unit of the current coordinates. */
  scaleX: number;
  scaleY: number;
}

function drawImageLayer(layer: ImageLayer, context: DrawContext): void {
  const { canvas, track } = context;
  const { rect } = layer;
  const pyramid = context.pyramids.get(layer.image.path);
  if (!pyramid) throw new Error(`Image is not loaded: path=${layer.image.path}`);

  const drawnSize = { width: rect.width * context.scaleX, height: rect.height * context.scaleY };
  const { shader, width, height } = context.sampleImage(pyramid, drawnSize, track);
  const paint = track(Skia.Paint());
  paint.setShader(layer.colorKey ? track(createColorKeyShader(shader, layer.colorKey)) : shader);

  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.width / width, rect.height / height);
  if (layer.extendsEdges) canvas.drawPaint(paint);
  else canvas.drawRect(Skia.XYWHRect(0, 0, width, height), paint);
}

function applyTransform(canvas: SkCanvas, { origin, translation, scale, rotationDeg }: Transform): void {
  canvas.translate(origin.x + translation.x, origin.y + translation.y);
  canvas.rotate(rotationDeg, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-origin.x, -origin.y);
}

function needsOffscreenLayer(group: GroupLayer): boolean {
  const { clip, shadow, blurSigma, opacity, blendMode, colorMatrix } = group;
  const hasEffect = [shadow, blurSigma, opacity, blendMode, colorMatrix].some((effect) => effect !== undefined);
  const hasBlendingChild = group.layers.some((layer) => layer.type === 'group' && layer.blendMode);
  // Clipping each layer separately would let a lower layer show through along an antialiased curve.
  const hasCurvedClip = clip !== undefined && clip.type !== 'rect';
  return hasEffect || hasBlendingChild || hasCurvedClip;
}

function drawGroupLayer(group: GroupLayer, context: DrawContext): void {
  const { canvas, track } = context;
  if (group.clip) canvas.clipPath(track(createShapePath(group.clip)), ClipOp.Intersect, true);
  // Bounds are omitted: native saveLayer keeps a dangling pointer to a plain rectangle.
  if (needsOffscreenLayer(group)) canvas.saveLayer(createGroupPaint(group, track));
  if (group.transform) applyTransform(canvas, group.transform);

  const scale = group.transform?.scale ?? 1;
  drawLayers(group.layers, { ...context, scaleX: context.scaleX * scale, scaleY: context.scaleY * scale });
}

function drawLayer(layer: Layer, context: DrawContext): void {
  const { canvas, fonts, track } = context;
  switch (layer.type) {
    case 'shape':
      return canvas.drawPath(track(createShapePath(layer.shape)), createLayerPaint(layer, track));
    case 'text':
      return drawParagraph(canvas, layOutParagraph(layer, createLayerPaint(layer, track), fonts, track), layer.anchor);
    case 'image':
      return drawImageLayer(layer, context);
    case 'group':
      return drawGroupLayer(layer, context);
  }
}

function drawLayers(layers: Layer[], context: DrawContext): void {
  for (const layer of layers) {
    const saveCount = context.canvas.save();
    drawLayer(layer, context);
    context.canvas.restoreToCount(saveCount);
  }
}

/** Draws `scene` scaled to `size`. Exports, thumbnails and the live canvas all draw through this function. */
export function drawScene(
  canvas: SkCanvas,
  scene: Scene,
  size: Size,
  resources: SceneResources,
  sampleImage: SampleImage,
): void {
  const scaleX = size.width / scene.width;
  const scaleY = size.height / scene.height;
  canvas.scale(scaleX, scaleY);
  runInDisposalScope((track) => drawLayers(scene.layers, { ...resources, canvas, sampleImage, track, scaleX, scaleY }));
}
