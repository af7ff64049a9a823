import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { PromptSheet } from '@/components/ui/prompt-sheet';
import { normalizeLine } from '@/utils/normalize-line';

import type { Screenshot } from '../screenshot-job';
import { moveScreenshot, setCaption, useScreenshotJob } from '../screenshot-store';

const MAX_CAPTION_LENGTH = 80;

const captionSchema = z
  .string()
  .transform(normalizeLine)
  .refine(
    (caption) => [...caption].length <= MAX_CAPTION_LENGTH,
    `A caption can have up to ${MAX_CAPTION_LENGTH} characters.`,
  );

export function CaptionSheet({ screenshot, onClose }: { screenshot: Screenshot; onClose: () => void }): ReactElement {
  const screenshots = useScreenshotJob((job) => job.screenshots);
  const index = screenshots.findIndex(({ id }) => id === screenshot.id);
  const moveButtonProps = { variant: 'filled', isCompact: true, className: 'flex-1' } as const;

  return (
    <PromptSheet
      title={`Screenshot ${index + 1} of ${screenshots.length}`}
      field={{
        label: 'Caption',
        placeholder: 'What does this screen do?',
        autoCapitalize: 'sentences',
        autoCorrect: true,
      }}
      initialText={screenshot.caption}
      schema={captionSchema}
      onSubmit={(caption) => setCaption(screenshot, caption)}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        <Button
          {...moveButtonProps}
          label="Move up"
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => moveScreenshot(screenshot, index - 1)}
        />
        <Button
          {...moveButtonProps}
          label="Move down"
          icon="arrow-down"
          isDisabled={index === screenshots.length - 1}
          onPress={() => moveScreenshot(screenshot, index + 1)}
        />
      </View>
    </PromptSheet>
  );
}
