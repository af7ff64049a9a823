import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { CONTINUOUS_CORNERS } from '@/components/ui/styles';
import type { Size } from '@/rendering/geometry';
import type { Scene } from '@/rendering/scene';

interface TileImageProps {
  /** The user's artwork. The bundled image `sampleModuleId` is shown while there is none. */
  scene: Scene | null | undefined;
  sampleModuleId: number;
  size: Size;
  /** Rounds the image and gives it a shadow. */
  radius?: number;
}

export function TileImage({ scene, sampleModuleId, size, radius }: TileImageProps): ReactElement {
  const frameStyle =
    radius === undefined
      ? undefined
      : { ...CONTINUOUS_CORNERS, borderRadius: radius, boxShadow: '0 2px 8px #00000026' };
  return (
    <View className="overflow-hidden" style={frameStyle}>
      {scene ? <SceneThumbnail scene={scene} maxSize={size} /> : <Image source={sampleModuleId} style={size} />}
    </View>
  );
}
