import { Skia, type SkParagraph } from '@shopify/react-native-skia';
import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { FontId } from '../fonts';
import { createSquare, insetRect, type Rect, roundSize, scaleRect, scaleSize } from '../geometry';
import type { MeasureText, TextMetrics } from '../image-renderer';
import type { TextBlock } from '../scene';
import { runInDisposalScope } from './disposal-scope';
import type { FontLibrary } from './font-library';
import { getOpaqueBounds } from './opaque-bounds';
import { drawParagraph, getFirstBaseline, layOutParagraph } from './paragraph';
import { rasterize } from './raster';

/** Text is rasterized at this size to measure it. */
const PROBE_FONT_SIZE_PX = 32;
const MAX_CACHE_ENTRY_COUNT = 5000;
/** A noncharacter: no font maps it, so it is drawn as the missing-glyph box. */
const UNMAPPED_CHARACTER = '\u{10FFFF}';
/** White space, controls, joiners and variation selectors need no glyph. */
const INVISIBLE_CHARACTER = /[\s\p{Cc}\p{Cf}\uFE00-\uFE0F]/u;

/** Glyphs of script fonts and stacked accents overflow the line box, so the bounds come from pixels. */
function measurePixelBounds(paragraph: SkParagraph, fontSize: number): Rect {
  const scale = PROBE_FONT_SIZE_PX / fontSize;
  const padding = fontSize;
  const size = { width: paragraph.getMaxWidth() + 2 * padding, height: paragraph.getHeight() + 2 * padding };
  const anchor = { x: size.width / 2, y: padding + getFirstBaseline(paragraph) };
  const image = rasterize(roundSize(scaleSize(size, scale)), (canvas) => {
    canvas.scale(scale, scale);
    drawParagraph(canvas, paragraph, anchor);
  });

  const probeBounds = runInDisposalScope((track) => getOpaqueBounds(track(image)));
  if (!probeBounds) return { x: 0, y: 0, width: 0, height: 0 };
  // Hinting moves an edge by up to one probe pixel.
  const bounds = scaleRect(insetRect(probeBounds, -1), 1 / scale);
  return { ...bounds, x: bounds.x - anchor.x, y: bounds.y - anchor.y };
}

function renderCharacter(character: string, fontId: FontId, fonts: FontLibrary): string {
  const block = { text: character, fontId, fontSize: PROBE_FONT_SIZE_PX / 2 };
  const image = rasterize(createSquare(PROBE_FONT_SIZE_PX), (canvas, track) => {
    const paragraph = layOutParagraph(block, track(Skia.Paint()), fonts, track);
    drawParagraph(canvas, paragraph, { x: PROBE_FONT_SIZE_PX / 2, y: PROBE_FONT_SIZE_PX * 0.75 });
  });
  return runInDisposalScope((track) => track(image).encodeToBase64());
}

export function createMeasureText(fonts: FontLibrary): MeasureText {
  const metricsCache = new LRUCache<string, TextMetrics>({ max: MAX_CACHE_ENTRY_COUNT });
  const renderingCache = new LRUCache<string, string>({ max: MAX_CACHE_ENTRY_COUNT });

  function getRendering(character: string, fontId: FontId): string {
    const key = `${fontId}:${character}`;
    const rendering = renderingCache.get(key) ?? renderCharacter(character, fontId, fonts);
    renderingCache.set(key, rendering);
    return rendering;
  }

  // Paragraph does not report what the phone's fallback fonts cover, so the drawn glyph is compared with the box.
  function isMissing(character: string, fontId: FontId): boolean {
    if (INVISIBLE_CHARACTER.test(character) || fonts.hasGlyph(fontId, character)) return false;
    return getRendering(character, fontId) === getRendering(UNMAPPED_CHARACTER, fontId);
  }

  function computeMetrics(block: TextBlock): TextMetrics {
    return runInDisposalScope((track) => {
      const paragraph = layOutParagraph(block, track(Skia.Paint()), fonts, track);
      return {
        bounds: measurePixelBounds(paragraph, block.fontSize),
        lineCount: paragraph.getLineMetrics().length,
        longestWordWidth: paragraph.getMinIntrinsicWidth(),
        missingCharacters: uniq([...block.text]).filter((character) => isMissing(character, block.fontId)),
      };
    });
  }

  return (block) => {
    const key = `${block.fontId}:${block.fontSize}:${block.wrapWidth}:${block.text}`;
    const metrics = metricsCache.get(key) ?? computeMetrics(block);
    metricsCache.set(key, metrics);
    return metrics;
  };
}
