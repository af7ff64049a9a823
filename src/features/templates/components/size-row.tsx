import { compact, lowerCase } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createSquare, fitSize, getLongSide } from '@/rendering/geometry';
import { playHaptic } from '@/services/haptics';
import { formatSize } from '@/utils/format-text';

import { copySize } from '../stores/size-actions';
import { getPixelSize, type SizeSpec } from '../template';

/** An outline with the row's aspect ratio. Its side grows with the logarithm of the pixel size. */
function SizeGlyph({ size }: { size: SizeSpec }): ReactElement {
  const pixelSize = getPixelSize(size);
  const side = Math.max(8, 2.6 * Math.log2(getLongSide(pixelSize)) - 3);
  return (
    <View className="h-10 w-10 items-center justify-center rounded-thumbnail bg-control">
      <View className="rounded-[3px] border-[1.5px] border-secondary" style={fitSize(pixelSize, createSquare(side))} />
    </View>
  );
}

function describeSize({ directory, idiom, scale, role, subtype, variant }: SizeSpec): string {
  return compact([idiom ?? directory, scale, role, subtype, variant && lowerCase(variant)]).join(' · ');
}

/** The row is read-only without `onEdit`. */
export function SizeRow({ size, onEdit }: { size: SizeSpec; onEdit?: () => void }): ReactElement {
  const dimensions = formatSize(size.widthPx, size.heightPx);
  const row = (
    <Row
      title={size.filename}
      titleVariant="mono"
      subtitle={describeSize(size)}
      leading={<SizeGlyph size={size} />}
      trailing={
        <Text variant="calloutLabel" isTabular>
          {dimensions}
        </Text>
      }
    />
  );
  if (!onEdit) return <View accessible>{row}</View>;

  function handleLongPress(): void {
    playHaptic('longPress');
    copySize(size);
  }

  return (
    <Touchable aria-label={`Edit ${size.filename}, ${dimensions}`} onPress={onEdit} onLongPress={handleLongPress}>
      {row}
    </Touchable>
  );
}
