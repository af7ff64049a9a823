import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ActionBar } from '@/components/layout/action-bar';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { setActivePlan } from '@/features/export/stores/plan-store';
import { useTemplates } from '@/features/templates/stores/template-store';
import { useServices } from '@/services/services-context';

import { createMergedPlan } from './create-merged-plan';
import { KITS } from './kits';

/** Appears once two kits have input. */
export function ExportAllBar(): ReactElement | null {
  const navigation = useNavigation();
  const templates = useTemplates();
  const { measureText } = useServices().imageRenderer;
  const summaries = [
    KITS.icon.useInputSummary(),
    KITS.splash.useInputSummary(),
    KITS.assets.useInputSummary(),
    KITS.screenshot.useInputSummary(),
    KITS.text.useInputSummary(),
  ];
  if (compact(summaries).length < 2) return null;

  function openExport(): void {
    const plan = createMergedPlan(templates, measureText);
    if (!plan) return showToast('No kit is ready. Open one to see what it needs.');
    setActivePlan(plan);
    navigation.navigate('Export');
  }

  return (
    <ActionBar>
      <Button label="Export all" icon="share-outline" onPress={openExport} className="flex-1" />
    </ActionBar>
  );
}
