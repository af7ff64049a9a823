import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { SwatchPicker } from '@/components/ui/swatch-picker';
import { SwitchRow } from '@/components/ui/switch-row';

import { updateSplashJob, useSplashJob } from '../splash-store';

export function BackgroundCard(): ReactElement {
  const job = useSplashJob();
  const { source } = job;
  return (
    <Card>
      <SwatchPicker
        label="Background"
        value={job.backgroundColor}
        palette={source ? compact([source.edgeColor, ...source.palette]) : []}
        onChange={(backgroundColor) => updateSplashJob({ backgroundColor })}
      />
    </Card>
  );
}

export function SafeAreaCard(): ReactElement {
  const job = useSplashJob();
  return (
    <Card>
      <SwitchRow
        label="Keep safe area visible"
        description="Shrink the artwork a little on tall phones"
        isOn={job.keepsSafeArea}
        onChange={(keepsSafeArea) => updateSplashJob({ keepsSafeArea })}
      />
    </Card>
  );
}
