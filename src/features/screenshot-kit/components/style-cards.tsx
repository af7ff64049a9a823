import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ScenePicker } from '@/components/scene/scene-picker';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwatchPicker } from '@/components/ui/swatch-picker';
import { FontPicker } from '@/features/kit-editor/font-picker';
import { GradientPicker } from '@/features/kit-editor/gradient-picker';
import { useServices } from '@/services/services-context';

import { createScreenshotScenes } from '../scenes/screenshot-scenes';
import { DEFAULT_SCREENSHOT_JOB, LAYOUTS, type ScreenshotJob } from '../screenshot-job';
import { updateScreenshotJob, useScreenshotJob } from '../screenshot-store';

const LAYOUT_LABELS = {
  plain: 'Plain',
  captionAbove: 'Caption above',
  captionBelow: 'Caption below',
  frameOnly: 'Frame only',
};
const LAYOUT_THUMBNAIL_SIZE = { width: 54, height: 108 };
const LAYOUT_SCENE_SIZE = { width: 540, height: 1080 };

const FIT_CHOICES = [
  { value: 'fill', label: 'Aspect fill' },
  { value: 'fit', label: 'Aspect fit' },
] as const;

function getPalette(job: ScreenshotJob): string[] {
  return job.screenshots[0]?.source.palette ?? [];
}

export function LayoutCard(): ReactElement {
  const job = useScreenshotJob();
  const { measureText } = useServices().imageRenderer;
  const screenshots = job.screenshots
    .slice(0, 1)
    .map((screenshot) => ({ ...screenshot, caption: screenshot.caption || 'Your caption goes here' }));
  const choices = LAYOUTS.flatMap((layout) => {
    const scenes = createScreenshotScenes({ ...job, layout, screenshots }, LAYOUT_SCENE_SIZE, 'custom', measureText);
    return scenes.map((scene) => ({ value: layout, label: LAYOUT_LABELS[layout], scene }));
  });

  return (
    <Card title="Layout">
      <ScenePicker
        label="Layout"
        choices={choices}
        value={job.layout}
        onChange={(layout) => updateScreenshotJob({ layout })}
        thumbnailSize={LAYOUT_THUMBNAIL_SIZE}
        thumbnailRadius={8}
      />
    </Card>
  );
}

export function FitCard(): ReactElement {
  const job = useScreenshotJob();
  return (
    <Card title="Fit">
      <SegmentedControl
        label="Fit"
        choices={FIT_CHOICES}
        value={job.fitMode}
        onChange={(fitMode) => updateScreenshotJob({ fitMode })}
      />
      <SwatchPicker
        label="Fill color"
        value={job.fillColor}
        palette={getPalette(job)}
        onChange={(fillColor) => updateScreenshotJob({ fillColor })}
      />
    </Card>
  );
}

export function BackgroundCard(): ReactElement {
  const job = useScreenshotJob();
  const palette = compact([
    DEFAULT_SCREENSHOT_JOB.backgroundColor,
    DEFAULT_SCREENSHOT_JOB.backgroundEndColor,
    ...getPalette(job),
  ]);
  return (
    <Card>
      <SwatchPicker
        label="Background"
        value={job.backgroundColor}
        palette={palette}
        onChange={(backgroundColor) => updateScreenshotJob({ backgroundColor })}
      />
      <GradientPicker
        startColor={job.backgroundColor}
        endColor={job.backgroundEndColor}
        palette={palette}
        onChange={(backgroundEndColor) => updateScreenshotJob({ backgroundEndColor })}
      />
    </Card>
  );
}

export function CaptionStyleCard(): ReactElement {
  const job = useScreenshotJob();
  return (
    <Card title="Caption font">
      <FontPicker value={job.fontId} onChange={(fontId) => updateScreenshotJob({ fontId })} />
      <SwatchPicker
        label="Caption color"
        value={job.captionColor}
        palette={getPalette(job)}
        onChange={(captionColor) => updateScreenshotJob({ captionColor })}
      />
    </Card>
  );
}
