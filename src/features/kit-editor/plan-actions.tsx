import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { ExportPlan } from '@/features/export/export-plan';
import { setActivePlan } from '@/features/export/stores/plan-store';

export function PlanActions({ plan }: { plan: ExportPlan | null }): ReactElement {
  const navigation = useNavigation();

  function openPlan(routeName: 'Preview' | 'Export'): void {
    if (!plan) return;
    setActivePlan(plan);
    navigation.navigate(routeName);
  }

  return (
    <>
      <Button
        label="Preview sizes"
        icon="grid-outline"
        variant="floating"
        isDisabled={!plan}
        onPress={() => openPlan('Preview')}
        className="shrink grow"
      />
      <Button
        label="Export"
        icon="share-outline"
        isDisabled={!plan}
        onPress={() => openPlan('Export')}
        className="w-[46%]"
      />
    </>
  );
}
