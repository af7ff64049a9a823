import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TileImage } from '@/features/kit-editor/tile-image';
import { createSquare, type Size } from '@/rendering/geometry';
import { IOS7_RADIUS_RATIO } from '@/rendering/layers';
import sampleIcon from '@assets/samples/aloft.png';

import { useIconJob } from '../icon-store';
import { createRoundedIconScene } from '../scenes/icon-views';

const RELATIVE_SIDES = [1, 0.64, 0.43, 0.27, 0.15];
const GAP_PT = 10;

export function IconTileArtwork({ size }: { size: Size }): ReactElement {
  const job = useIconJob();
  const scene = job.source && createRoundedIconScene({ ...job, source: job.source });
  const largestSide = Math.min(size.height, (size.width - GAP_PT * (RELATIVE_SIDES.length - 1)) / sum(RELATIVE_SIDES));

  return (
    <View className="w-full flex-row items-end" style={{ gap: GAP_PT }}>
      {RELATIVE_SIDES.map((relativeSide) => {
        const side = Math.floor(largestSide * relativeSide);
        return (
          <TileImage
            key={relativeSide}
            scene={scene}
            sampleModuleId={sampleIcon}
            size={createSquare(side)}
            radius={side * IOS7_RADIUS_RATIO}
          />
        );
      })}
    </View>
  );
}
