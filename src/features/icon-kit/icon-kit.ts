import type { Kit } from '@/features/kit-editor/kit';
import { resolveTemplates } from '@/features/templates/services/template-selection';
import { useTemplates } from '@/features/templates/stores/template-store';
import { formatList } from '@/utils/format-text';

import { IconTileArtwork } from './components/icon-tile-artwork';
import { IconEditor } from './icon-editor';
import { iconStore, useIconJob } from './icon-store';
import { createIconPlan } from './services/create-icon-plan';

export const iconKit: Kit = {
  store: iconStore,
  Editor: IconEditor,
  TileArtwork: IconTileArtwork,
  useInputSummary() {
    const { source, templateIds } = useIconJob();
    const names = resolveTemplates(templateIds, useTemplates()).map((template) => template.name);
    return source && `${source.displayName} · ${formatList(names) || 'no template'}`;
  },
  createPlan: (templates) => createIconPlan(useIconJob.getState(), templates),
};
