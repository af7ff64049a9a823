import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SceneCanvas } from '@/components/scene/scene-canvas';
import { Text } from '@/components/ui/text';
import { ChangeSourceButton } from '@/features/source-image/components/change-source-button';
import { hasVariant, type Template } from '@/features/templates/template';
import { createSquare, type Size } from '@/rendering/geometry';

import { createOverlayScene } from '../scenes/splash-scenes';
import type { SplashDesign } from '../splash-job';

/** Space around the canvas for the legend and the button. */
const CHROME_SIZE = { width: 124, height: 58 };

interface SplashPreviewProps {
  design: SplashDesign;
  templates: Template[];
  size: Size;
  onChangeSource: () => void;
}

export function SplashPreview({ design, templates, size, onChangeSource }: SplashPreviewProps): ReactElement {
  const side = Math.min(size.width - CHROME_SIZE.width, size.height - CHROME_SIZE.height);
  const sizes = templates.flatMap((template) => template.sizes);

  return (
    <View className="flex-1 items-center justify-center gap-2.5 pt-1">
      <SceneCanvas
        scene={createOverlayScene(design, sizes, side)}
        size={createSquare(side)}
        label="Launch image with its safe area"
      />
      <Text variant="caption" tone="secondary" numberOfLines={1} adjustsFontSizeToFit>
        Dashed: safe area · Bright: {hasVariant(templates, 'splashIcon') ? 'splash icon' : 'narrowest screen'}
      </Text>
      <ChangeSourceButton onPress={onChangeSource} />
    </View>
  );
}
