import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PngOutput } from '@/features/export/export-plan';
import { getFilename } from '@/formats/file-names';
import { createSquare, getLongSide, limitSize } from '@/rendering/geometry';
import { formatSize } from '@/utils/format-text';

const CELL_PADDING_PT = 10;

export function PreviewCell({ output, side }: { output: PngOutput; side: number }): ReactElement {
  const navigation = useNavigation();
  const { scene, path, hasAlpha, cropToOpaque } = output;
  const displaySize = limitSize(scene, side - 2 * CELL_PADDING_PT);
  const percent = Math.round((100 * getLongSide(displaySize)) / getLongSide(scene));
  const dimensions = `${cropToOpaque ? '≤ ' : ''}${formatSize(scene.width, scene.height)}`;

  return (
    <View style={{ width: side }}>
      <Touchable
        aria-label={`${getFilename(path)}, ${dimensions}`}
        onPress={() => navigation.navigate('Zoom', { path })}
        className="mb-1.5 items-center justify-center rounded-banner bg-card"
        style={createSquare(side)}
      >
        <SceneThumbnail scene={scene} maxSize={displaySize} hasCheckerboard={hasAlpha} />
      </Touchable>
      <View aria-hidden>
        <Text variant="monoMicro" numberOfLines={2}>
          {getFilename(path)}
        </Text>
        <Text variant="micro" tone="secondary">
          {percent < 100 ? `${dimensions} · ${percent}%` : dimensions}
        </Text>
      </View>
    </View>
  );
}
