import type { ReactElement } from 'react';

import { playHaptic } from '@/services/haptics';

import { Touchable, type TouchableProps } from './touchable';

export interface OptionProps extends Omit<TouchableProps, 'onPress' | 'role'> {
  role?: 'radio' | 'checkbox' | 'switch' | 'button';
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** A touchable that changes a selection. It supplies the accessibility state and the haptic tick. */
export function Option({ role = 'radio', label, isSelected, onSelect, ...props }: OptionProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onSelect();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      {...props}
    />
  );
}
