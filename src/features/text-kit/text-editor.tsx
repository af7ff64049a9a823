import { type ReactElement, useMemo } from 'react';

import { CardScrollView } from '@/components/layout/card-scroll-view';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { describeCounts } from '@/features/kit-editor/describe-counts';
import { FontPicker } from '@/features/kit-editor/font-picker';
import { KitEditor } from '@/features/kit-editor/kit-editor';
import { SingleTemplateCard } from '@/features/templates/components/single-template-card';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { useTemplates } from '@/features/templates/stores/template-store';
import { getPixelSize } from '@/features/templates/template';
import { useServices } from '@/services/services-context';

import { LinesCard } from './components/lines-card';
import { ColorCards, PresetsCard, ShadowCard, SizeCard } from './components/style-cards';
import { TextPreview } from './components/text-preview';
import { createTextPlan } from './services/create-text-plan';
import { listLines } from './services/text-lines';
import { updateTextJob, useTextJob } from './text-store';

const MAX_PREVIEW_HEIGHT_PT = 190;

export function TextEditor(): ReactElement {
  const job = useTextJob();
  const allTemplates = useTemplates();
  const { measureText } = useServices().imageRenderer;
  const result = useMemo(() => createTextPlan(job, allTemplates, measureText), [job, allTemplates, measureText]);
  const lines = useMemo(() => listLines(job.text), [job.text]);
  const firstSize = resolveTemplates([job.templateId], allTemplates)[0]?.sizes[0];

  return (
    <KitEditor
      kitType="text"
      subtitle={describeCounts(lines.length, 'line', result)}
      result={result}
      maxPreviewHeight={MAX_PREVIEW_HEIGHT_PT}
      renderPreview={(size) => (
        <TextPreview lines={lines} outputSize={firstSize ? getPixelSize(firstSize) : size} size={size} />
      )}
    >
      <CardScrollView>
        <LinesCard />
        <PresetsCard />
        <Card title="Font">
          <FontPicker value={job.fontId} onChange={(fontId) => updateTextJob({ fontId })} />
        </Card>
        <SizeCard />
        <ColorCards />
        {job.shadowColor !== null && <ShadowCard />}
        <SingleTemplateCard
          kitType="text"
          templateId={job.templateId}
          onChange={(templateId) => updateTextJob({ templateId })}
        />
        <Card>
          <SwitchRow
            label="Crop to opaque pixels"
            description="Trim the empty space around each line"
            isOn={job.cropToOpaque}
            onChange={(cropToOpaque) => updateTextJob({ cropToOpaque })}
          />
        </Card>
      </CardScrollView>
    </KitEditor>
  );
}
