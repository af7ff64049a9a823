import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { HEIGHTS } from '@/theme/tokens';

import { FloatingSurface } from './floating-surface';
import { Icon, type IconName } from './icon';
import { Text, type TextTone } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  floating: { className: '', tone: 'primary' },
  filled: { className: 'bg-control', tone: 'primary' },
  inverted: { className: 'bg-primary', tone: 'inverse' },
  danger: { className: 'bg-danger-background', tone: 'danger' },
} satisfies Record<string, { className: string; tone: TextTone }>;

interface ButtonProps {
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  className = '',
}: ButtonProps): ReactElement {
  const shownVariant = isDisabled ? 'floating' : variant;
  const tone = isDisabled ? 'disabled' : VARIANTS[variant].tone;
  const sizeClassName = isCompact ? 'min-h-touch gap-1.5 px-3.5' : 'min-h-action gap-2 px-4';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center justify-center rounded-full ${sizeClassName} ${VARIANTS[shownVariant].className} ${className}`}
    >
      {shownVariant === 'floating' && <FloatingSurface radius={HEIGHTS.action / 2} />}
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={tone} />}
      <Text
        variant={isCompact ? 'calloutStrong' : 'button'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
