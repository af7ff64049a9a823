import type { ReactElement } from 'react';

import { TileImage } from '@/features/kit-editor/tile-image';
import { fitSize, type Size } from '@/rendering/geometry';
import { createRowScene } from '@/rendering/layers';
import { useServices } from '@/services/services-context';
import sampleTile from '@assets/samples/tiles/screenshots.png';

import { createScreenshotScenes } from '../scenes/screenshot-scenes';
import { useScreenshotJob } from '../screenshot-store';

const SCENE_SIZE = { width: 440, height: 956 };
const SAMPLE_TILE_SIZE = { width: 750, height: 500 };

export function ScreenshotTileArtwork({ size }: { size: Size }): ReactElement {
  const job = useScreenshotJob();
  const { measureText } = useServices().imageRenderer;
  const scenes = createScreenshotScenes(
    { ...job, screenshots: job.screenshots.slice(0, 3) },
    SCENE_SIZE,
    'custom',
    measureText,
  );
  return (
    <TileImage
      scene={scenes.length > 0 ? createRowScene(scenes) : null}
      sampleModuleId={sampleTile}
      size={fitSize(SAMPLE_TILE_SIZE, size)}
    />
  );
}
