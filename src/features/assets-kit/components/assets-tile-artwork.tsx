import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTINUOUS_CORNERS } from '@/components/ui/styles';
import { TileImage } from '@/features/kit-editor/tile-image';
import { createSourceScene } from '@/features/source-image/source-scene';
import { createSquare, type Size } from '@/rendering/geometry';
import { IOS7_RADIUS_RATIO } from '@/rendering/layers';
import sampleDarkLogo from '@assets/samples/logo-dark.png';
import sampleLogo from '@assets/samples/logo.png';

import { useAssetsJob } from '../assets-store';
import { TILE_COLORS } from '../scenes/asset-scenes';

const APPEARANCES = [
  { field: 'lightSource', sampleModuleId: sampleLogo },
  { field: 'darkSource', sampleModuleId: sampleDarkLogo },
] as const;
const GAP_PT = 8;

export function AssetsTileArtwork({ size }: { size: Size }): ReactElement {
  const set = useAssetsJob((job) => job.sets.find(({ lightSource }) => lightSource));
  const side = Math.min(size.height, (size.width - GAP_PT) / 2);

  return (
    <View className="flex-row" style={{ gap: GAP_PT }}>
      {APPEARANCES.map(({ field, sampleModuleId }) => {
        const source = set?.[field] ?? set?.lightSource;
        const style = {
          ...CONTINUOUS_CORNERS,
          ...createSquare(side),
          borderRadius: side * IOS7_RADIUS_RATIO,
          backgroundColor: TILE_COLORS[field],
        };
        return (
          <View key={field} className="items-center justify-center" style={style}>
            <TileImage
              scene={source && createSourceScene(source)}
              sampleModuleId={sampleModuleId}
              size={createSquare(0.64 * side)}
            />
          </View>
        );
      })}
    </View>
  );
}
