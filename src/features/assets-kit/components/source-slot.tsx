import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import type { AssetSet, SourceField } from '../assets-job';
import { createAssetScene } from '../scenes/asset-scenes';
import { getScaledSize } from '../services/set-problems';

const THUMBNAIL_SIZE = { width: 116, height: 72 };

const SLOTS = {
  lightSource: {
    label: 'Light',
    emptyLabel: 'Light',
    prompt: 'Pick an image',
    className: 'border border-separator bg-light-appearance',
  },
  darkSource: {
    label: 'Dark',
    emptyLabel: 'Dark · optional',
    prompt: 'Add dark',
    className: 'border border-separator bg-dark-appearance',
  },
};

interface SourceSlotProps {
  set: AssetSet;
  field: SourceField;
  onPress: () => void;
}

export function SourceSlot({ set, field, onPress }: SourceSlotProps): ReactElement {
  const source = set[field];
  const { label, emptyLabel, prompt, className } = SLOTS[field];

  return (
    <View className="flex-1 gap-1.5">
      <Touchable
        aria-label={`${label} image: ${source?.displayName ?? 'none'}`}
        onPress={onPress}
        className={`h-[104px] flex-row items-center justify-center gap-1 rounded-banner ${source ? className : 'bg-control'}`}
      >
        {source ? (
          <SceneThumbnail scene={createAssetScene(source, getScaledSize(set, '3x'))} maxSize={THUMBNAIL_SIZE} />
        ) : (
          <>
            <Icon name="add" size={18} color="secondary" />
            <Text variant="callout" tone="secondary">
              {prompt}
            </Text>
          </>
        )}
      </Touchable>
      <Text aria-hidden variant="caption" tone="secondary">
        {source ? label : emptyLabel}
      </Text>
    </View>
  );
}
