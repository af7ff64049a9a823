import type { ReactElement } from 'react';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import type { Size } from '@/rendering/geometry';
import { useServices } from '@/services/services-context';

import { createSpecimenScene } from '../scenes/text-scenes';
import { getPreviewLine, listLines } from '../services/text-lines';
import { useTextJob } from '../text-store';

export function TextTileArtwork({ size }: { size: Size }): ReactElement {
  const job = useTextJob();
  const { measureText } = useServices().imageRenderer;
  return (
    <SceneThumbnail
      scene={createSpecimenScene(getPreviewLine(listLines(job.text), 0), job, measureText)}
      maxSize={size}
    />
  );
}
