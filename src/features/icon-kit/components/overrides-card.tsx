import type { ReactElement } from 'react';

import { ListCard, Separator } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { LinkRow } from '@/components/ui/row';
import { describeSource } from '@/features/source-image/source-image';
import { hasVariant, type Template } from '@/features/templates/template';

import { OVERRIDE_TITLES, type OverrideField } from '../icon-import-requests';
import type { IconDesign } from '../icon-job';
import { isLogo } from '../scenes/placement';

interface OverridesCardProps {
  design: IconDesign;
  templates: Template[];
  onPick: (field: OverrideField) => void;
}

/** Offers the optional images that replace the variants which the selected templates derive. */
export function OverridesCard({ design, templates, onPick }: OverridesCardProps): ReactElement | null {
  const usesDark = hasVariant(templates, 'dark', 'tinted');
  const usesMonochrome = hasVariant(templates, 'monochrome', 'notification');
  if (!usesDark && !usesMonochrome) return null;

  function renderRow(field: OverrideField, icon: IconName, isDerived: boolean): ReactElement {
    const source = design[field];
    const emptyText = isDerived ? 'Made for you · tap to use your own' : 'Needed for themed and notification icons';
    return (
      <LinkRow
        icon={icon}
        title={OVERRIDE_TITLES[field]}
        subtitle={source ? describeSource(source) : emptyText}
        onPress={() => onPick(field)}
      />
    );
  }

  return (
    <ListCard>
      {usesDark && renderRow('darkSource', 'moon-outline', true)}
      {usesDark && usesMonochrome && <Separator />}
      {usesMonochrome && renderRow('monochromeSource', 'contrast-outline', isLogo(design.source))}
    </ListCard>
  );
}
