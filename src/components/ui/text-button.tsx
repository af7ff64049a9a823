import type { ReactElement } from 'react';

import { Text, type TextTone } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  tone?: TextTone;
  onPress: () => void;
}

/** Negative margins keep the 44 pt target from adding to the layout. */
export function TextButton({ label, accessibilityLabel = label, tone, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="-m-3 min-h-touch justify-center rounded-full px-3"
    >
      <Text variant="calloutStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}
