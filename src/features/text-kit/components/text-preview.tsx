import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SceneCanvas } from '@/components/scene/scene-canvas';
import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { centerRect, createRect, getFitRect, insetRect, scaleSize, type Size } from '@/rendering/geometry';
import { createScene, embedScene } from '@/rendering/layers';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/use-theme';

import { createLineScene, getTightSize, styleLine } from '../scenes/text-scenes';
import { getPreviewLine } from '../services/text-lines';
import { useLiveTextJob } from '../text-store';

const PADDING_PT = 14;
const PAGER_HEIGHT_PT = 30;

interface LiveTextProps {
  text: string;
  outputSize: Size;
  size: Size;
}

/** Draws the line with a dashed outline where the file's edges are. */
function LiveText({ text, outputSize, size }: LiveTextProps): ReactElement {
  const job = useLiveTextJob();
  const { colors } = useTheme();
  const line = styleLine(text, job, useServices().imageRenderer.measureText);
  const outputRect = getFitRect(outputSize, insetRect(createRect(size), PADDING_PT));
  const fileSize = job.cropToOpaque ? getTightSize(line, outputSize) : outputSize;
  const rect = centerRect(scaleSize(fileSize, outputRect.width / outputSize.width), outputRect);
  const scene = createScene(size, [
    { type: 'shape', shape: { type: 'rect', rect }, paint: colors.disabled, strokeWidth: 0.5, dashLength: 4 },
    embedScene(createLineScene(line, fileSize), rect),
  ]);
  return <SceneCanvas scene={scene} size={size} label={`Preview of ${text}`} />;
}

export function TextPreview({
  lines,
  outputSize,
  size,
}: Omit<LiveTextProps, 'text'> & { lines: string[] }): ReactElement {
  const [page, setPage] = useState({ lines, index: 0 });
  if (page.lines !== lines) {
    // The preview follows the line that is being typed.
    const editedIndex = lines.findIndex((line, index) => line !== page.lines[index]);
    setPage({ lines, index: editedIndex === -1 ? Math.max(0, Math.min(page.index, lines.length - 1)) : editedIndex });
  }
  const stepLineIndex = (step: number): void =>
    setPage({ lines, index: (page.index + step + lines.length) % lines.length });

  return (
    <>
      <View className="absolute inset-0 opacity-60">
        <SceneThumbnail scene={createScene(size, [])} maxSize={size} hasCheckerboard />
      </View>
      <LiveText
        text={getPreviewLine(lines, page.index)}
        outputSize={outputSize}
        size={{ ...size, height: size.height - PAGER_HEIGHT_PT }}
      />
      <View className="absolute inset-x-0 bottom-0 h-touch flex-row items-center justify-center">
        {lines.length > 1 && (
          <IconButton icon="chevron-back" label="Previous line" variant="plain" onPress={() => stepLineIndex(-1)} />
        )}
        <Text variant="captionLabel" tone="secondary" isTabular>
          {lines.length === 0 ? 'Type a line below to export' : `${page.index + 1} of ${lines.length}`}
        </Text>
        {lines.length > 1 && (
          <IconButton icon="chevron-forward" label="Next line" variant="plain" onPress={() => stepLineIndex(1)} />
        )}
      </View>
    </>
  );
}
