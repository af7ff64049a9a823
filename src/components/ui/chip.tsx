import type { ReactElement } from 'react';

import { Option, type OptionProps } from './option';
import { Text } from './text';

/** Extends the 36 pt chip to a 48 pt target. */
export const CHIP_HIT_SLOP = { top: 6, bottom: 6, left: 2, right: 2 };

interface ChipProps extends Pick<OptionProps, 'role' | 'label' | 'isSelected' | 'onSelect'> {
  /** A count or a size that follows the label. */
  detail?: number | string;
}

export function Chip({ detail, ...props }: ChipProps): ReactElement {
  const { label, isSelected } = props;
  return (
    <Option
      {...props}
      hitSlop={CHIP_HIT_SLOP}
      className={`min-h-9 min-w-touch max-w-64 flex-row items-center justify-center gap-1.5 rounded-full px-3 ${isSelected ? 'bg-primary' : 'bg-control'}`}
    >
      <Text variant="calloutLabel" tone={isSelected ? 'inverse' : 'primary'} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="callout" tone={isSelected ? 'inverse' : 'secondary'} className={isSelected ? 'opacity-70' : ''}>
          {detail}
        </Text>
      )}
    </Option>
  );
}
