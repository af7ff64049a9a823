import type { ReactElement } from 'react';

import { ScenePicker } from '@/components/scene/scene-picker';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwatchPicker } from '@/components/ui/swatch-picker';
import { SwitchRow } from '@/components/ui/switch-row';
import { GradientPicker } from '@/features/kit-editor/gradient-picker';
import { createRect, createSquare } from '@/rendering/geometry';
import { createFillLayer, createScene, createVerticalPaint } from '@/rendering/layers';
import type { Scene } from '@/rendering/scene';
import { WHITE } from '@/utils/color';

import { DEFAULT_POSITION, type IconJob, MASK_IDS } from '../icon-job';
import { updateIconJob, useIconJob } from '../icon-store';
import { applyMask, MASKS } from '../scenes/masks';
import { isLogo } from '../scenes/placement';
import { createPlainLayers } from '../scenes/plain-icon';

const CORNER_CHOICES = [
  { value: 'none', label: 'None' },
  { value: 'ios6', label: 'iOS 6' },
  { value: 'ios7', label: 'iOS 7' },
] as const;

const RESIZE_CHOICES = [
  { value: 'fit', label: 'Aspect fit' },
  { value: 'fill', label: 'Aspect fill' },
  { value: 'stretch', label: 'Stretch' },
] as const;

const MASK_THUMBNAIL_SIZE = createSquare(52);
const MASK_FRAME = createRect(createSquare(256));

export function BackgroundCard(): ReactElement {
  const { source, backgroundColor, backgroundEndColor } = useIconJob();
  return (
    <Card>
      <SwatchPicker
        label="Background"
        value={backgroundColor}
        palette={source?.palette}
        onChange={(color) => updateIconJob({ backgroundColor: color })}
        onClear={() => updateIconJob({ backgroundColor: null })}
      />
      {backgroundColor !== null && (
        <GradientPicker
          startColor={backgroundColor}
          endColor={backgroundEndColor}
          palette={source?.palette}
          onChange={(color) => updateIconJob({ backgroundEndColor: color })}
        />
      )}
    </Card>
  );
}

export function CornersCard(): ReactElement {
  const value = useIconJob((job) => job.cornerStyle);
  return (
    <Card title="Corners">
      <SegmentedControl
        label="Corners"
        choices={CORNER_CHOICES}
        value={value}
        onChange={(cornerStyle) => updateIconJob({ cornerStyle })}
      />
    </Card>
  );
}

export function ResizeCard(): ReactElement {
  const { source, resizeMode, fitsArtwork } = useIconJob();
  return (
    <Card title="Resize">
      <SegmentedControl
        label="Resize"
        choices={RESIZE_CHOICES}
        value={resizeMode}
        onChange={(mode) => updateIconJob({ resizeMode: mode, fitsArtwork: false })}
      />
      {source && isLogo(source) && (
        <SwitchRow
          label="Fit artwork"
          description="Center the logo and even out its margins"
          isOn={fitsArtwork}
          onChange={(isOn) => updateIconJob(isOn ? { fitsArtwork: true, ...DEFAULT_POSITION } : { fitsArtwork: false })}
        />
      )}
    </Card>
  );
}

function createMaskThumbnail(job: IconJob): Scene {
  const { source, maskId } = job;
  const placeholder = createFillLayer(MASK_FRAME, createVerticalPaint(MASK_FRAME, '#6B7186', '#444959'));
  return createScene(
    MASK_FRAME,
    source ? createPlainLayers({ ...job, source }, MASK_FRAME, WHITE) : applyMask(maskId, MASK_FRAME, [placeholder]),
  );
}

export function MaskCard(): ReactElement {
  const job = useIconJob();
  const choices = [null, ...MASK_IDS].map((maskId) => ({
    value: maskId,
    label: maskId ? MASKS[maskId].name : 'None',
    scene: createMaskThumbnail({ ...job, maskId }),
  }));
  return (
    <Card title="Mask">
      <ScenePicker
        label="Mask"
        choices={choices}
        value={job.maskId}
        onChange={(maskId) => updateIconJob({ maskId })}
        thumbnailSize={MASK_THUMBNAIL_SIZE}
      />
    </Card>
  );
}
