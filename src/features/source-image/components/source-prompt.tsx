import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useWindowLayout } from '@/hooks/use-window-layout';

import type { ImportRequest, SourceImporter } from '../hooks/use-source-importer';

const MIN_ILLUSTRATED_HEIGHT_PT = 260;
/** The width that the three buttons need with their icons, at the default text size. */
const MIN_ICON_ROW_WIDTH_PT = 340;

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
  const { fontScale } = useWindowDimensions();
  const showsIcons = useWindowLayout().contentWidth >= MIN_ICON_ROW_WIDTH_PT * fontScale;
  const buttonProps = { isCompact: true, isDisabled: importer.progressLabel !== null, className: 'shrink' };
  return (
    <EmptyState illustration={height >= MIN_ILLUSTRATED_HEIGHT_PT && illustration} title="Pick an image" message={hint}>
      <View className="max-w-full flex-row gap-1.5">
        <Button
          {...buttonProps}
          label="Photos"
          icon={showsIcons ? 'images-outline' : undefined}
          variant="inverted"
          onPress={() => importer.importFrom('photos', request)}
        />
        <Button
          {...buttonProps}
          label="Files"
          icon={showsIcons ? 'folder-outline' : undefined}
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
