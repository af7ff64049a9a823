import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { RichListItem, RichText } from '@/components/ui/rich-text';
import { Text } from '@/components/ui/text';
import { type MarkdownBlock, parseMarkdown } from '@/formats/markdown';
import { useServices } from '@/services/services-context';

function useAssetText(moduleId: number): string {
  const { readAssetBytes } = useServices();
  const [text, setText] = useState('');
  useEffect(() => {
    readAssetBytes(moduleId).then(
      (bytes) => setText(new TextDecoder().decode(bytes)),
      () => setText('These tips couldn’t be opened. Restart Diecut and try again.'),
    );
  }, [readAssetBytes, moduleId]);
  return text;
}

function renderBlock({ type, text, stepNumber }: MarkdownBlock, index: number): ReactElement {
  if (type === 'paragraph') return <RichText key={index} markdown={text} tone="secondary" />;
  return <RichListItem key={index} markdown={text} tone="secondary" stepNumber={stepNumber} />;
}

/** Renders a bundled Markdown file: its introduction, then a card for each heading. */
export function MarkdownPage({ moduleId }: { moduleId: number }): ReactElement[] {
  return parseMarkdown(useAssetText(moduleId)).map(({ heading, blocks }) =>
    heading === null ? (
      <View key="introduction" className="gap-2 px-1 pb-2">
        {blocks.map(renderBlock)}
      </View>
    ) : (
      <Card key={heading}>
        <Text role="heading" variant="heading" className="pt-0.5">
          {heading}
        </Text>
        {blocks.map(renderBlock)}
      </Card>
    ),
  );
}
