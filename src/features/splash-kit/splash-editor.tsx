import { type ReactElement, useMemo } from 'react';

import { CardScrollView } from '@/components/layout/card-scroll-view';
import { StackIllustration } from '@/components/ui/stack-illustration';
import { KitEditor } from '@/features/kit-editor/kit-editor';
import type { CheckFixes } from '@/features/kit-editor/use-check-banners';
import { SourcePrompt } from '@/features/source-image/components/source-prompt';
import { useSourceImporter } from '@/features/source-image/hooks/use-source-importer';
import { describeSource } from '@/features/source-image/source-image';
import { SingleTemplateCard } from '@/features/templates/components/single-template-card';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { useTemplates } from '@/features/templates/stores/template-store';
import type { Size } from '@/rendering/geometry';

import { SplashPreview } from './components/splash-preview';
import { BackgroundCard, SafeAreaCard } from './components/style-cards';
import { cutsSafeArea } from './scenes/safe-area';
import { createSplashPlan } from './services/create-splash-plan';
import { SOURCE_REQUEST } from './splash-import-requests';
import { DEFAULT_SPLASH_JOB } from './splash-job';
import { updateSplashJob, useSplashJob } from './splash-store';

export function SplashEditor(): ReactElement {
  const job = useSplashJob();
  const allTemplates = useTemplates();
  const importer = useSourceImporter();
  const result = useMemo(() => createSplashPlan(job, allTemplates), [job, allTemplates]);
  const templates = resolveTemplates([job.templateId], allTemplates);
  const { source } = job;

  const pickSource = (): void => importer.setSheetRequest(SOURCE_REQUEST);

  const fixes: CheckFixes = {
    safeArea: { label: 'Keep safe area visible', onPress: () => updateSplashJob({ keepsSafeArea: true }) },
    launchScreen: {
      label: 'Use the iOS template',
      onPress: () => updateSplashJob({ templateId: DEFAULT_SPLASH_JOB.templateId }),
    },
    enlargement: { label: 'Pick a larger image', onPress: pickSource },
  };

  function renderPreview(size: Size): ReactElement {
    if (source)
      return (
        <SplashPreview design={{ ...job, source }} templates={templates} size={size} onChangeSource={pickSource} />
      );
    const illustration = <StackIllustration icon="rocket-outline" size={{ width: 64, height: 100 }} />;
    return (
      <SourcePrompt
        importer={importer}
        request={SOURCE_REQUEST}
        height={size.height}
        illustration={illustration}
        hint="Square, 2048 × 2048 or 4096 × 4096"
      />
    );
  }

  return (
    <KitEditor
      kitType="splash"
      subtitle={source && describeSource(source)}
      backdropSource={source}
      result={result}
      fixes={fixes}
      importer={importer}
      renderPreview={renderPreview}
    >
      <CardScrollView>
        <SingleTemplateCard
          kitType="splash"
          templateId={job.templateId}
          onChange={(templateId) => updateSplashJob({ templateId })}
        />
        <BackgroundCard />
        {templates.some((template) => template.sizes.some(cutsSafeArea)) && <SafeAreaCard />}
      </CardScrollView>
    </KitEditor>
  );
}
