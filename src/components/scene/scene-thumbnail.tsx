import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { fitSize, roundSize, scaleSize, type Size } from '@/rendering/geometry';
import { addCheckerboard } from '@/rendering/layers';
import type { Scene } from '@/rendering/scene';

import { useSceneUri } from './use-scene-uri';

interface SceneThumbnailProps {
  scene: Scene;
  /** The scene is aspect-fitted into this size, in points. */
  maxSize: Size;
  hasCheckerboard?: boolean;
}

export function SceneThumbnail({ scene, maxSize, hasCheckerboard }: SceneThumbnailProps): ReactElement {
  const size = roundSize(fitSize(scene, maxSize));
  const shownScene = hasCheckerboard ? addCheckerboard(scene, size.width) : scene;
  const { uri, hasFailed } = useSceneUri(shownScene, roundSize(scaleSize(size, PixelRatio.get())));

  return (
    <View className="pointer-events-none items-center justify-center" style={size}>
      {uri !== null && <Image source={{ uri }} cachePolicy="none" style={size} />}
      {hasFailed && <Icon name="alert-circle-outline" color="disabled" />}
    </View>
  );
}
