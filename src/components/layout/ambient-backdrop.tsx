import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSceneUri } from '@/components/scene/use-scene-uri';
import { createToneMatrix } from '@/rendering/color-matrices';
import { createRect, createSquare, getFillRect, insetRect } from '@/rendering/geometry';
import { createScene, embedScene } from '@/rendering/layers';
import type { Scene } from '@/rendering/scene';
import { DURATIONS_MS } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import { setAlpha } from '@/utils/color';

const SIZE_PX = createSquare(96);
const BLUR_SIGMA_PX = 19;

// Luma is compressed toward the background's, so secondary text keeps its contrast over any artwork.
const DARK_MATRIX = createToneMatrix({ saturation: 0.36, lumaGain: 0.13, lumaOffset: 0.09 });
const LIGHT_MATRIX = createToneMatrix({ saturation: 0.22, lumaGain: 0.08, lumaOffset: 0.87 });

function blurScene(scene: Scene, isDark: boolean): Scene {
  // The artwork overflows the canvas, so that the blur does not fade at the edges.
  const rect = getFillRect(scene, insetRect(createRect(SIZE_PX), -BLUR_SIGMA_PX));
  return createScene(SIZE_PX, [
    {
      type: 'group',
      blurSigma: BLUR_SIGMA_PX,
      colorMatrix: isDark ? DARK_MATRIX : LIGHT_MATRIX,
      layers: [embedScene(scene, rect)],
    },
  ]);
}

/** Tints the top of a screen with a blurred copy of `scene`. */
export function AmbientBackdrop({ scene }: { scene: Scene }): ReactElement {
  const { colors, isDark } = useTheme();
  const { uri } = useSceneUri(blurScene(scene, isDark), SIZE_PX);

  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 h-[420px]">
      <Image
        source={uri}
        cachePolicy="none"
        contentFit="fill"
        transition={DURATIONS_MS.enter}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[setAlpha(colors.background, 0), colors.background]}
        locations={[0.3, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
