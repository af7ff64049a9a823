import { xor } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { SCALES } from '@/features/templates/template';
import { formatSize } from '@/utils/format-text';

import type { AssetSet, SourceField } from '../assets-job';
import { deleteSet, updateSet } from '../assets-store';
import { SourceSlot } from './source-slot';

export interface SetEdit {
  set: AssetSet;
  field: 'name' | 'baseSize';
}

interface SetCardProps {
  set: AssetSet;
  /** Empty when the set can be exported. */
  problemText: string;
  onEdit: (edit: SetEdit) => void;
  onPickSource: (set: AssetSet, field: SourceField) => void;
}

/** Memoized, so that a change to one set does not render the others in the list again. */
export const SetCard = memo(function SetCard({ set, problemText, onEdit, onPickSource }: SetCardProps): ReactElement {
  const name = set.name || 'Unnamed set';
  const baseSizeText = formatSize(set.baseSize.width, set.baseSize.height);

  return (
    <Card>
      <View className="-mx-2 -my-2 flex-row items-center justify-between">
        <Touchable
          aria-label={`Rename ${name}`}
          onPress={() => onEdit({ set, field: 'name' })}
          className="min-h-touch shrink flex-row items-center gap-2 rounded-control px-2"
        >
          <Text
            variant="heading"
            tone={set.name ? 'primary' : 'secondary'}
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink"
          >
            {name}
          </Text>
          <Icon name="pencil" size={14} color="disabled" />
        </Touchable>
        <IconButton icon="trash-outline" label={`Delete ${name}`} variant="plain" onPress={() => deleteSet(set)} />
      </View>
      <View className="flex-row gap-2.5">
        <SourceSlot set={set} field="lightSource" onPress={() => onPickSource(set, 'lightSource')} />
        <SourceSlot set={set} field="darkSource" onPress={() => onPickSource(set, 'darkSource')} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Touchable
          aria-label={`Base size: ${baseSizeText} points`}
          onPress={() => onEdit({ set, field: 'baseSize' })}
          className="-mx-2 rounded-control px-2"
        >
          <View className="flex-row items-center gap-1.5">
            <Text variant="value">{baseSizeText}</Text>
            <Icon name="chevron-down" size={15} color="disabled" />
          </View>
          <Text variant="caption" tone="secondary">
            Base size in points
          </Text>
        </Touchable>
        <View className="flex-row gap-1.5 py-1.5">
          {SCALES.map((scale) => (
            <Chip
              key={scale}
              role="checkbox"
              label={scale}
              isSelected={set.scales.includes(scale)}
              onSelect={() => updateSet(set.id, { scales: xor(set.scales, [scale]).sort() })}
            />
          ))}
        </View>
      </View>
      <FieldError message={problemText} />
    </Card>
  );
});
