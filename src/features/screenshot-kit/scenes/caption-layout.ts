import { getLongSide, getShortSide, type Size } from '@/rendering/geometry';
import type { MeasureText, TextMetrics } from '@/rendering/image-renderer';
import type { TextBlock } from '@/rendering/scene';

/** The type shrinks through these factors until every caption fits. */
const FIT_STEPS = [
  { scale: 1, maxLineCount: 2 },
  { scale: 0.87, maxLineCount: 2 },
  { scale: 0.75, maxLineCount: 3 },
  { scale: 0.62, maxLineCount: 3 },
];
const MIN_SCALE = 0.5;
const WRAP_WIDTH_SHARE = 0.84;
const BALANCED_WIDTH_SHARES = [0.5, 0.61, 0.72];

export interface Caption {
  text: string;
  outputSize: Size;
}

/** What all screenshots of a set share, so that their type size and device position are the same. */
export interface CaptionLayout extends Pick<TextBlock, 'fontId' | 'fontSize'> {
  /** The most lines that a caption takes, by the width of its output. */
  lineCountByWidth: Record<number, number>;
}

function createCaptionBlock(
  { text, outputSize }: Caption,
  { fontId, fontSize }: Pick<TextBlock, 'fontId' | 'fontSize'>,
): TextBlock {
  return { text, fontId, fontSize, wrapWidth: WRAP_WIDTH_SHARE * outputSize.width };
}

/** Wraps at the narrowest width that adds no line, so that the last line is not a single word. */
export function createBalancedBlock(caption: Caption, layout: CaptionLayout, measureText: MeasureText): TextBlock {
  const block = createCaptionBlock(caption, layout);
  const { lineCount, longestWordWidth } = measureText(block);
  if (lineCount < 2) return block;

  const narrowerBlocks = BALANCED_WIDTH_SHARES.map((share) => ({
    ...block,
    wrapWidth: share * caption.outputSize.width,
  }));
  return (
    narrowerBlocks.find(
      (candidate) => candidate.wrapWidth > longestWordWidth && measureText(candidate).lineCount === lineCount,
    ) ?? block
  );
}

/** `classSize` is the device class in either orientation. */
export function fitCaptions(
  captions: Caption[],
  classSize: Size,
  fontId: TextBlock['fontId'],
  measureText: MeasureText,
): CaptionLayout {
  const fullFontSize = Math.min(0.088 * getShortSide(classSize), 0.052 * getLongSide(classSize));
  const writtenCaptions = captions.filter((caption) => caption.text !== '');
  const measureCaption = (caption: Caption, scale: number): TextMetrics =>
    measureText(createCaptionBlock(caption, { fontId, fontSize: scale * fullFontSize }));

  const fittingStep = FIT_STEPS.find(({ scale, maxLineCount }) =>
    writtenCaptions.every((caption) => {
      const { lineCount, longestWordWidth } = measureCaption(caption, scale);
      return lineCount <= maxLineCount && longestWordWidth <= WRAP_WIDTH_SHARE * caption.outputSize.width;
    }),
  );
  const scale = fittingStep?.scale ?? MIN_SCALE;

  const lineCountByWidth: Record<number, number> = {};
  for (const caption of writtenCaptions) {
    const { width } = caption.outputSize;
    lineCountByWidth[width] = Math.max(lineCountByWidth[width] ?? 1, measureCaption(caption, scale).lineCount);
  }
  return { fontId, fontSize: scale * fullFontSize, lineCountByWidth };
}
