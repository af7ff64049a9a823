import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseInlineMarkdown } from '@/formats/markdown';

import { Text, type TextTone } from './text';

/** Paragraphs wrap freely, so they follow larger text sizes than controls do. */
const MAX_PARAGRAPH_FONT_SCALE = 2;
const SPAN_VARIANTS = { strong: 'button', code: 'monoCallout' } as const;

interface RichTextProps {
  /** Inline Markdown: bold and code. */
  markdown: string;
  tone?: TextTone;
}

export function RichText({ markdown, tone }: RichTextProps): ReactElement {
  return (
    <Text tone={tone} maxFontSizeMultiplier={MAX_PARAGRAPH_FONT_SCALE} className="shrink">
      {parseInlineMarkdown(markdown).map(({ style, text }, index) =>
        style === 'plain' ? (
          text
        ) : (
          <Text key={index} variant={SPAN_VARIANTS[style]} maxFontSizeMultiplier={MAX_PARAGRAPH_FONT_SCALE}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

/** A numbered step, or a bullet when `stepNumber` is absent. */
export function RichListItem({ stepNumber, ...textProps }: RichTextProps & { stepNumber?: number }): ReactElement {
  return (
    <View className="flex-row gap-3">
      {stepNumber === undefined ? (
        <View className="ml-0.5 mt-[9px] h-[5px] w-[5px] rounded-full bg-disabled" />
      ) : (
        <View className="min-h-[22px] min-w-[22px] items-center justify-center self-start rounded-full bg-control">
          <Text variant="captionLabel">{stepNumber}</Text>
        </View>
      )}
      <RichText {...textProps} />
    </View>
  );
}
