import type { ReactElement } from 'react';

import { SliderGroup } from '@/components/ui/slider-group';

import { updateIconDraft, updateIconJob, useLiveIconJob } from '../icon-store';
import { POSITION_FIELDS } from '../position-fields';

const { scale, offsetX, offsetY, rotationDeg } = POSITION_FIELDS;

export function PositionCard(): ReactElement {
  const job = useLiveIconJob();
  return (
    <SliderGroup
      title="Position"
      fields={[scale, offsetX, offsetY, rotationDeg]}
      values={job}
      onDraft={updateIconDraft}
      onCommit={updateIconJob}
    />
  );
}
