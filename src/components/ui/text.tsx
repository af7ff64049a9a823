import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 1.35;

const VARIANT_CLASSES = {
  display: 'font-bold text-display',
  title: 'font-semibold text-title',
  value: 'font-medium text-value',
  heading: 'font-semibold text-heading',
  button: 'font-semibold text-body',
  label: 'font-medium text-body',
  body: 'font-regular text-body',
  calloutStrong: 'font-semibold text-callout',
  calloutLabel: 'font-medium text-callout',
  callout: 'font-regular text-callout',
  captionLabel: 'font-medium text-caption',
  caption: 'font-regular text-caption',
  micro: 'font-medium text-micro',
  monoCallout: 'font-mono text-callout',
  mono: 'font-mono text-caption',
  monoMicro: 'font-mono text-micro',
};

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  disabled: 'text-disabled',
  inverse: 'text-inverse',
  accentText: 'text-accent-text',
  onAccent: 'text-on-accent',
  warning: 'text-warning',
  danger: 'text-danger',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextTone = keyof typeof TONE_CLASSES;
export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  tone?: TextTone;
  /** Uses digits of equal width, for numbers that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  isTabular,
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={isTabular ? TABULAR_STYLE : undefined}
      {...props}
    />
  );
}
