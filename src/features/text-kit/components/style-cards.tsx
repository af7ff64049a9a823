import { isEqual } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { ScenePicker } from '@/components/scene/scene-picker';
import { Card } from '@/components/ui/card';
import type { SliderField } from '@/components/ui/slider-field';
import { SliderGroup } from '@/components/ui/slider-group';
import { SwatchPicker } from '@/components/ui/swatch-picker';
import { GradientPicker } from '@/features/kit-editor/gradient-picker';
import { createRect, getFitRect, insetRect } from '@/rendering/geometry';
import type { MeasureText } from '@/rendering/image-renderer';
import { createScene, embedScene } from '@/rendering/layers';
import type { Scene } from '@/rendering/scene';
import { useServices } from '@/services/services-context';

import { createSpecimenScene } from '../scenes/text-scenes';
import { DEFAULT_TEXT_STYLE, LENGTH_RANGES, type TextStyle } from '../text-job';
import { TEXT_PRESETS } from '../text-presets';
import { updateTextDraft, updateTextJob, useLiveTextJob, useTextJob } from '../text-store';

const PRESET_SIZE = { width: 78, height: 56 };
const FILL_PALETTE = ['#FFE98A', '#FF8A3D', '#FF4D6D', '#6FD3FF'];
const STROKE_PALETTE = ['#45177A', '#123A8C', '#6B4308', '#FF2FB3'];
const SHADOW_PALETTE = ['#24094A', '#FF2FB3', '#2BB8FF'];

type LengthKey = keyof typeof LENGTH_RANGES;

function createField(key: LengthKey, label: string): SliderField<LengthKey> {
  return { key, label, ...LENGTH_RANGES[key], defaultValue: DEFAULT_TEXT_STYLE[key], fractionDigits: 0 };
}

const FONT_SIZE_FIELD = createField('fontSize', 'Font size');
const STROKE_FIELD = createField('strokeWidth', 'Stroke width');
const BLUR_FIELD = createField('shadowBlur', 'Blur');
const DX_FIELD = createField('shadowDx', 'Offset X');
const DY_FIELD = createField('shadowDy', 'Offset Y');

function createPresetThumbnail(style: TextStyle, measureText: MeasureText): Scene {
  const specimen = createSpecimenScene('Go!', style, measureText);
  return createScene(PRESET_SIZE, [embedScene(specimen, getFitRect(specimen, insetRect(createRect(PRESET_SIZE), 6)))]);
}

export function PresetsCard(): ReactElement {
  const job = useTextJob();
  const { measureText } = useServices().imageRenderer;
  const choices = useMemo(
    () =>
      Object.entries(TEXT_PRESETS).map(([label, style]) => ({
        value: style,
        label,
        scene: createPresetThumbnail(style, measureText),
      })),
    [measureText],
  );
  const selectedStyle = Object.values(TEXT_PRESETS).find((style) => isEqual(job, { ...job, ...style })) ?? job;

  return (
    <Card title="Presets">
      <ScenePicker
        label="Preset"
        choices={choices}
        value={selectedStyle}
        onChange={updateTextJob}
        thumbnailSize={PRESET_SIZE}
      />
    </Card>
  );
}

export function SizeCard(): ReactElement {
  const job = useLiveTextJob();
  return (
    <SliderGroup
      title="Size"
      fields={[FONT_SIZE_FIELD, STROKE_FIELD]}
      values={job}
      onDraft={updateTextDraft}
      onCommit={updateTextJob}
    />
  );
}

export function ColorCards(): ReactElement {
  const { fillColor, fillEndColor, strokeColor, shadowColor } = useTextJob();
  return (
    <>
      <Card>
        <SwatchPicker
          label="Fill"
          value={fillColor}
          palette={FILL_PALETTE}
          onChange={(color) => updateTextJob({ fillColor: color })}
        />
        <GradientPicker
          startColor={fillColor}
          endColor={fillEndColor}
          palette={FILL_PALETTE}
          onChange={(color) => updateTextJob({ fillEndColor: color })}
        />
      </Card>
      <Card>
        <SwatchPicker
          label="Stroke"
          value={strokeColor}
          palette={STROKE_PALETTE}
          onChange={(color) => updateTextJob({ strokeColor: color })}
        />
      </Card>
      <Card>
        <SwatchPicker
          label="Shadow"
          value={shadowColor}
          palette={SHADOW_PALETTE}
          onChange={(color) => updateTextJob({ shadowColor: color })}
          onClear={() => updateTextJob({ shadowColor: null })}
        />
      </Card>
    </>
  );
}

export function ShadowCard(): ReactElement {
  const job = useLiveTextJob();
  return (
    <SliderGroup
      title="Shadow"
      fields={[BLUR_FIELD, DX_FIELD, DY_FIELD]}
      values={job}
      onDraft={updateTextDraft}
      onCommit={updateTextJob}
    />
  );
}
