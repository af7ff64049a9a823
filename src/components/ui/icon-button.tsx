import type { ReactElement } from 'react';

import { HEIGHTS } from '@/theme/tokens';

import { FloatingSurface } from './floating-surface';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'floating' | 'filled' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'floating', isDisabled }: IconButtonProps): ReactElement {
  const enabledColor = variant === 'plain' ? 'secondary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full ${variant === 'filled' ? 'bg-control' : ''}`}
    >
      {variant === 'floating' && <FloatingSurface radius={HEIGHTS.touch / 2} />}
      <Icon name={icon} size={variant === 'plain' ? 18 : 22} color={isDisabled ? 'disabled' : enabledColor} />
    </Touchable>
  );
}
