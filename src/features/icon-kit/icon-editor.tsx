import { type ReactElement, useMemo } from 'react';

import { CardScrollView } from '@/components/layout/card-scroll-view';
import { KitEditor } from '@/features/kit-editor/kit-editor';
import type { CheckFixes } from '@/features/kit-editor/use-check-banners';
import { SourcePrompt } from '@/features/source-image/components/source-prompt';
import { useSourceImporter } from '@/features/source-image/hooks/use-source-importer';
import { describeSource } from '@/features/source-image/source-image';
import { MultiTemplateCard } from '@/features/templates/components/multi-template-card';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { useTemplates } from '@/features/templates/stores/template-store';
import type { Size } from '@/rendering/geometry';
import { WHITE } from '@/utils/color';

import { IconGridIllustration } from './components/icon-grid-illustration';
import { IconPreview } from './components/icon-preview';
import { OverridesCard } from './components/overrides-card';
import { PositionCard } from './components/position-card';
import { BackgroundCard, CornersCard, MaskCard, ResizeCard } from './components/style-cards';
import { createOverrideRequest, type OverrideField, SOURCE_REQUEST } from './icon-import-requests';
import { DEFAULT_POSITION } from './icon-job';
import { updateIconJob, useIconJob } from './icon-store';
import { DARK_BACKGROUND_COLOR } from './scenes/backdrop';
import { createIconPlan } from './services/create-icon-plan';

function setBackground(backgroundColor: string): void {
  updateIconJob({ backgroundColor, backgroundEndColor: null });
}

export function IconEditor(): ReactElement {
  const job = useIconJob();
  const allTemplates = useTemplates();
  const importer = useSourceImporter();
  const result = useMemo(() => createIconPlan(job, allTemplates), [job, allTemplates]);
  const templates = resolveTemplates(job.templateIds, allTemplates);
  const builtInTemplateIds = templates.filter((template) => template.builtIn).map((template) => template.id);
  const design = job.source && { ...job, source: job.source };

  const pickSource = (): void => importer.setSheetRequest(SOURCE_REQUEST);
  const pickOverride = (field: OverrideField): void => importer.setSheetRequest(createOverrideRequest(job, field));

  const fixes: CheckFixes = {
    corners: { label: 'Remove corners', onPress: () => updateIconJob({ cornerStyle: 'none' }) },
    safeZone: { label: 'Fit artwork', onPress: () => updateIconJob({ fitsArtwork: true, ...DEFAULT_POSITION }) },
    lightOnLight: { label: 'Use a dark background', onPress: () => setBackground(DARK_BACKGROUND_COLOR) },
    darkOnDark: { label: 'Use a white background', onPress: () => setBackground(WHITE) },
    contentsJson: {
      label: 'Use built-in templates only',
      onPress: () => updateIconJob({ templateIds: builtInTemplateIds }),
    },
    silhouette: { label: 'Add a monochrome image', onPress: () => pickOverride('monochromeSource') },
    enlargement: { label: 'Pick a larger image', onPress: pickSource },
  };

  function renderPreview(size: Size): ReactElement {
    if (design) return <IconPreview design={design} templates={templates} size={size} onChangeSource={pickSource} />;
    return (
      <SourcePrompt
        importer={importer}
        request={SOURCE_REQUEST}
        height={size.height}
        illustration={<IconGridIllustration />}
        hint="1024 × 1024 or larger works best"
      />
    );
  }

  return (
    <KitEditor
      kitType="icon"
      subtitle={job.source && describeSource(job.source)}
      backdropSource={job.source}
      result={result}
      fixes={fixes}
      importer={importer}
      renderPreview={renderPreview}
    >
      <CardScrollView>
        <MultiTemplateCard
          kitType="icon"
          title="Templates"
          templateIds={job.templateIds}
          onChange={(templateIds) => updateIconJob({ templateIds })}
        />
        {design && <OverridesCard design={design} templates={templates} onPick={pickOverride} />}
        <BackgroundCard />
        <CornersCard />
        <ResizeCard />
        <PositionCard />
        <MaskCard />
      </CardScrollView>
    </KitEditor>
  );
}
