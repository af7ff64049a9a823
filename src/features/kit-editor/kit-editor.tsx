import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { EditorLayout, type EditorLayoutProps } from '@/components/layout/editor-layout';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import type { BannerContent } from '@/components/ui/banner';
import { BannerPager } from '@/components/ui/banner-pager';
import { useStorageBanners } from '@/components/ui/use-storage-banners';
import { HelpButton } from '@/features/help/help-button';
import { ImportProgress } from '@/features/source-image/components/import-progress';
import { SourceOriginSheet } from '@/features/source-image/components/source-origin-sheet';
import type { SourceImporter } from '@/features/source-image/hooks/use-source-importer';
import type { SourceImage } from '@/features/source-image/source-image';
import { createSourceScene } from '@/features/source-image/source-scene';
import { KIT_TAGLINES, KIT_TITLES, type KitType } from '@/features/templates/kit-type';

import type { PlanResult } from './kit';
import { PlanActions } from './plan-actions';
import { type CheckFixes, useCheckBanners } from './use-check-banners';
import { useMissingSourceMessage } from './use-missing-source-message';

interface KitEditorProps extends Pick<EditorLayoutProps, 'renderPreview' | 'maxPreviewHeight'> {
  kitType: KitType;
  /** Describes the input; null when there is none. */
  subtitle: string | null;
  result: PlanResult;
  fixes?: CheckFixes;
  importer?: SourceImporter;
  backdropSource?: SourceImage | null;
  headerAction?: ReactNode;
}

/** The frame of every kit's editor: header, preview, banners and actions. `children` is the scroll view of its cards. */
export function KitEditor(props: PropsWithChildren<KitEditorProps>): ReactElement {
  const { kitType, subtitle, result, fixes = {}, importer, backdropSource, headerAction, ...layoutProps } = props;
  const missingSourceMessage = useMissingSourceMessage(result.plan);
  const blockedReason = result.plan ? missingSourceMessage : result.blockedReason;
  const blockedBanners: BannerContent[] = blockedReason ? [{ status: 'warning', message: blockedReason }] : [];
  const checkBanners = useCheckBanners(result.plan ? result.plan.checks : (result.checks ?? []), fixes);
  const banners = [...(importer?.banners ?? []), ...useStorageBanners(), ...blockedBanners, ...checkBanners];

  return (
    <Screen backdrop={backdropSource && createSourceScene(backdropSource)}>
      <Header title={KIT_TITLES[kitType]} subtitle={subtitle ?? KIT_TAGLINES[kitType]}>
        {headerAction}
        <HelpButton topicId={kitType} />
      </Header>
      <EditorLayout
        {...layoutProps}
        banner={banners.length > 0 && <BannerPager banners={banners} />}
        actions={
          importer?.progressLabel ? (
            <ImportProgress label={importer.progressLabel} />
          ) : (
            <PlanActions plan={blockedReason ? null : result.plan} />
          )
        }
      />
      {importer && <SourceOriginSheet importer={importer} />}
    </Screen>
  );
}
