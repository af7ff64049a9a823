import {
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkParagraph,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import type { Point } from '../geometry';
import { LINE_HEIGHT_RATIO, type TextBlock } from '../scene';
import type { Track } from './disposal-scope';
import { type FontLibrary, getFontFamilies } from './font-library';

const UNWRAPPED_WIDTH = 1_000_000;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter decides the base direction, as in the Unicode bidirectional algorithm. */
function getTextDirection(text: string): TextDirection {
  const firstLetter = text.match(/\p{L}/u)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? TextDirection.RTL : TextDirection.LTR;
}

export function layOutParagraph(block: TextBlock, paint: SkPaint, fonts: FontLibrary, track: Track): SkParagraph {
  const { text, fontSize } = block;
  const fontFamilies = getFontFamilies(block.fontId);
  // A forced strut keeps the line spacing when a fallback font with other metrics supplies a glyph.
  const strutStyle = {
    strutEnabled: true,
    forceStrutHeight: true,
    fontFamilies,
    fontSize,
    heightMultiplier: LINE_HEIGHT_RATIO,
  };
  const style = { textAlign: TextAlign.Center, textDirection: getTextDirection(text), strutStyle };

  const builder = track(Skia.ParagraphBuilder.Make(style, fonts.provider));
  const paragraph = track(builder.pushStyle({ fontFamilies, fontSize }, paint).addText(text).build());
  paragraph.layout(block.wrapWidth ?? UNWRAPPED_WIDTH);
  if (block.wrapWidth === undefined) paragraph.layout(paragraph.getMaxIntrinsicWidth() + fontSize);
  return paragraph;
}

export function getFirstBaseline(paragraph: SkParagraph): number {
  return paragraph.getLineMetrics()[0]?.baseline ?? 0;
}

export function drawParagraph(canvas: SkCanvas, paragraph: SkParagraph, anchor: Point): void {
  paragraph.paint(canvas, anchor.x - paragraph.getMaxWidth() / 2, anchor.y - getFirstBaseline(paragraph));
}
