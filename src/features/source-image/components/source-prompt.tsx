import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

import type { ImportRequest, SourceImporter } from '../hooks/use-source-importer';

const MIN_ILLUSTRATED_HEIGHT_PT = 260;

interface SourcePromptProps {
  importer: SourceImporter;
  request: ImportRequest;
  illustration: ReactNode;
  hint: string;
  /** Height of the panel. Below `MIN_ILLUSTRATED_HEIGHT_PT`, the illustration is omitted. */
  height?: number;
}

/** The empty state of a kit that takes images. */
export function SourcePrompt({
  importer,
  request,
  illustration,
  hint,
  height = Infinity,
}: SourcePromptProps): ReactElement {
  const buttonProps = { isCompact: true, isDisabled: importer.progressLabel !== null, className: 'shrink' };
  return (
    <EmptyState illustration={height >= MIN_ILLUSTRATED_HEIGHT_PT && illustration} title="Pick an image" message={hint}>
      <View className="max-w-full flex-row gap-1.5">
        <Button
          {...buttonProps}
          label="Photos"
          icon="images-outline"
          variant="inverted"
          onPress={() => importer.importFrom('photos', request)}
        />
        <Button
          {...buttonProps}
          label="Files"
          icon="folder-outline"
          variant="filled"
          onPress={() => importer.importFrom('files', request)}
        />
        <Button
          {...buttonProps}
          label="Try a sample"
          variant="filled"
          onPress={() => importer.importFrom('sample', request)}
        />
      </View>
    </EmptyState>
  );
}
