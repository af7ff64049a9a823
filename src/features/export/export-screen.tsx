import { xor } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';
import { type ReactElement, useMemo, useState } from 'react';

import { ActionBar } from '@/components/layout/action-bar';
import { CardScrollView } from '@/components/layout/card-scroll-view';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { HelpButton } from '@/features/help/help-button';
import { getFilename } from '@/formats/file-names';
import { formatCount } from '@/utils/format-text';

import { ChecksCard } from './components/checks-card';
import { GroupsCard, KitsCard } from './components/contents-cards';
import { ExportActions } from './components/export-actions';
import { ExportHero, type ExportOutcome } from './components/export-hero';
import { ExportSummary } from './components/export-summary';
import { InstructionCards } from './components/instruction-cards';
import { LeaveConfirmation } from './components/leave-confirmation';
import { ProgressCard } from './components/progress-card';
import { type ExportController, useExportRun } from './hooks/use-export-run';
import { excludeKits } from './merged-plan';
import { useActivePlan } from './stores/plan-store';

function getOutcome({ run, block, fileCount }: ExportController): ExportOutcome | null {
  if (block) return { status: 'blocked', title: block.title, message: block.message };
  switch (run.state) {
    case 'done':
      return {
        status: 'done',
        title: `${formatCount(fileCount, 'file')} ${fileCount === 1 ? 'is' : 'are'} ready`,
        message: `${getFilename(run.zipPath)} · ${prettyBytes(run.zipByteCount)}`,
      };
    case 'failed':
      return { status: 'failed', title: 'Export failed', message: run.message };
    case 'cancelled':
      return { status: 'cancelled', title: 'Export cancelled', message: 'No zip was made. Your settings are kept.' };
    default:
      return null;
  }
}

export function ExportScreen(): ReactElement {
  const fullPlan = useActivePlan();
  const [excludedKitTypes, setExcludedKitTypes] = useState(fullPlan.excludedKitTypes ?? []);
  const [shareFailure, setShareFailure] = useState<string | null>(null);
  const plan = useMemo(() => excludeKits(fullPlan, excludedKitTypes), [fullPlan, excludedKitTypes]);
  const controller = useExportRun(plan);
  const { run, fileCount, estimatedByteCount } = controller;
  const progress = run.state === 'rendering' || run.state === 'packaging' ? run : null;
  const isMerged = plan.isMerged === true;

  return (
    <Screen backdrop={plan.cover}>
      <Header title="Export" subtitle={plan.title}>
        <HelpButton topicId="export" />
      </Header>
      {/* The key scrolls back to the top when a run starts or ends. */}
      <CardScrollView key={progress ? 'running' : run.state}>
        <ExportHero cover={plan.cover} outcome={getOutcome(controller)} />
        {shareFailure !== null && <Banner status="warning" message={shareFailure} />}
        {run.state === 'done' ? (
          <InstructionCards groups={plan.groups} />
        ) : (
          <>
            {progress ? (
              <ProgressCard progress={progress} fileCount={fileCount} />
            ) : (
              <ExportSummary plan={plan} fileCount={fileCount} estimatedByteCount={estimatedByteCount} />
            )}
            {isMerged ? (
              <KitsCard
                groups={fullPlan.groups}
                progress={progress}
                excludedKitTypes={excludedKitTypes}
                onToggle={(kitType) => setExcludedKitTypes(xor(excludedKitTypes, [kitType]))}
              />
            ) : (
              <GroupsCard groups={plan.groups} progress={progress} />
            )}
            {!progress && plan.checks.length > 0 && <ChecksCard checks={plan.checks} showsKitTitles={isMerged} />}
          </>
        )}
      </CardScrollView>
      <ActionBar>
        <ExportActions controller={controller} onShareResult={setShareFailure} />
      </ActionBar>
      {progress && <LeaveConfirmation />}
    </Screen>
  );
}
