import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { StackIllustration } from '@/components/ui/stack-illustration';
import { describeCounts } from '@/features/kit-editor/describe-counts';
import { KitEditor } from '@/features/kit-editor/kit-editor';
import type { CheckFixes } from '@/features/kit-editor/use-check-banners';
import { SourcePrompt } from '@/features/source-image/components/source-prompt';
import { useSourceImporter } from '@/features/source-image/hooks/use-source-importer';
import { MultiTemplateCard } from '@/features/templates/components/multi-template-card';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { useTemplates } from '@/features/templates/stores/template-store';
import type { Size } from '@/rendering/geometry';
import { useServices } from '@/services/services-context';

import { CaptionSheet } from './components/caption-sheet';
import { FastlaneCard } from './components/fastlane-card';
import { ScreenshotCarousel } from './components/screenshot-carousel';
import { ScreenshotList } from './components/screenshot-list';
import { BackgroundCard, CaptionStyleCard, FitCard, LayoutCard } from './components/style-cards';
import { SCREENSHOTS_REQUEST } from './screenshot-import-requests';
import { type Screenshot, showsCaptions } from './screenshot-job';
import { screenshotStore, updateScreenshotJob, useScreenshotJob } from './screenshot-store';
import { createScreenshotPlan } from './services/create-screenshot-plan';
import { listMissingClasses } from './services/listing-checks';

export function ScreenshotEditor(): ReactElement {
  const job = useScreenshotJob();
  const allTemplates = useTemplates();
  const importer = useSourceImporter();
  const navigation = useNavigation();
  const { measureText } = useServices().imageRenderer;
  const result = useMemo(() => createScreenshotPlan(job, allTemplates, measureText), [job, allTemplates, measureText]);
  const [editedScreenshot, setEditedScreenshot] = useState<Screenshot>();
  const { screenshots, templateIds } = job;
  const hasScreenshots = screenshots.length > 0;

  const pickScreenshots = (): void => importer.setSheetRequest(SCREENSHOTS_REQUEST);

  function addMissingClasses(): void {
    const missingClasses = listMissingClasses(resolveTemplates(templateIds, allTemplates));
    updateScreenshotJob({ templateIds: [...templateIds, ...missingClasses.map(({ templateId }) => templateId)] });
  }

  const fixes: CheckFixes = {
    requiredClass: { label: 'Add required sizes', onPress: addMissingClasses },
    tooFew: { label: 'Add more', onPress: pickScreenshots },
    playSize: { label: 'Edit templates', onPress: () => navigation.navigate('Templates') },
    cropping: { label: 'Use aspect fit', onPress: () => updateScreenshotJob({ fitMode: 'fit' }) },
    missingCaption: {
      label: 'Write a caption',
      onPress: () => setEditedScreenshot(screenshots.find(({ caption }) => caption === '')),
    },
  };

  function renderPreview(size: Size): ReactElement {
    if (result.plan) return <ScreenshotCarousel groups={result.plan.groups} size={size} />;
    if (hasScreenshots) return <EmptyState title="Nothing to preview" message="Check the devices below." />;
    const illustration = <StackIllustration icon="phone-portrait-outline" size={{ width: 58, height: 100 }} />;
    return (
      <SourcePrompt
        importer={importer}
        request={SCREENSHOTS_REQUEST}
        height={size.height}
        illustration={illustration}
        hint="Or several, in the order of your listing"
      />
    );
  }

  const cards = (
    <View className={`gap-3 ${hasScreenshots ? 'pt-3' : ''}`}>
      {hasScreenshots && <LayoutCard />}
      <MultiTemplateCard
        kitType="screenshot"
        title="Devices"
        templateIds={templateIds}
        onChange={(ids) => updateScreenshotJob({ templateIds: ids })}
      />
      {job.layout === 'plain' ? <FitCard /> : <BackgroundCard />}
      {showsCaptions(job) && <CaptionStyleCard />}
      <FastlaneCard />
      {screenshots.length > 1 && (
        <Button
          label="Remove all screenshots"
          variant="danger"
          onPress={() => screenshotStore.updateWithUndo({ screenshots: [] }, 'Removed all screenshots')}
        />
      )}
    </View>
  );

  return (
    <KitEditor
      kitType="screenshot"
      subtitle={describeCounts(screenshots.length, 'screenshot', result)}
      backdropSource={screenshots[0]?.source}
      result={result}
      fixes={fixes}
      importer={importer}
      renderPreview={renderPreview}
      headerAction={<IconButton icon="add" label="Add screenshots" onPress={pickScreenshots} />}
    >
      <ScreenshotList footer={cards} onEdit={setEditedScreenshot} />
      {editedScreenshot && (
        <CaptionSheet screenshot={editedScreenshot} onClose={() => setEditedScreenshot(undefined)} />
      )}
    </KitEditor>
  );
}
