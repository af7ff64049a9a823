import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TileImage } from '@/features/kit-editor/tile-image';
import { roundSize, scaleSize, type Size } from '@/rendering/geometry';
import sampleTile from '@assets/samples/tiles/launch.png';

import { createCropScene } from '../scenes/splash-scenes';
import { useSplashJob } from '../splash-store';

/** A phone and a tablet, relative to the phone's height. */
const SCREEN_SHAPES = [
  { width: 0.48, height: 1 },
  { width: 1.05, height: 0.78 },
];
const ROW_ASPECT_RATIO = 1.62;

export function SplashTileArtwork({ size }: { size: Size }): ReactElement {
  const job = useSplashJob();
  const phoneHeight = Math.min(size.height, size.width / ROW_ASPECT_RATIO);
  return (
    <View className="flex-row items-center gap-1.5">
      {SCREEN_SHAPES.map((shape) => {
        const screenSize = roundSize(scaleSize(shape, phoneHeight));
        const scene = job.source && createCropScene({ ...job, source: job.source }, screenSize);
        return <TileImage key={shape.width} scene={scene} sampleModuleId={sampleTile} size={screenSize} radius={8} />;
      })}
    </View>
  );
}
