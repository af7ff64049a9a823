import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LevelBar } from '@/components/ui/level-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatCount } from '@/utils/format-text';

import type { ExportProgress } from '../services/run-export';

/** The share of the bar that rendering takes; packaging takes the rest. */
const RENDERING_SHARE = 0.9;

export function ProgressCard({ progress, fileCount }: { progress: ExportProgress; fileCount: number }): ReactElement {
  const isRendering = progress.state === 'rendering';
  const stateFraction = progress.doneCount / fileCount;
  const fraction = isRendering
    ? RENDERING_SHARE * stateFraction
    : RENDERING_SHARE + (1 - RENDERING_SHARE) * stateFraction;
  useAnnouncement(`Exporting, ${Math.floor(fraction * 4) * 25} percent`);

  return (
    <Card>
      <View className="flex-row items-baseline gap-1.5">
        <Text variant="value" isTabular>
          {isRendering ? progress.doneCount : fileCount}
        </Text>
        <Text variant="caption" tone="secondary">
          of {formatCount(fileCount, 'file')}
        </Text>
        <Text
          variant={isRendering ? 'mono' : 'caption'}
          tone="secondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="flex-1 pl-2 text-right"
        >
          {isRendering ? progress.filename : 'Packaging the zip…'}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Export progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
      >
        <LevelBar fraction={fraction} />
      </View>
    </Card>
  );
}
