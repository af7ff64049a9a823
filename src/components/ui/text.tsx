import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 1.35;

const VARIANT_CLASSES = {
  display: ['font-bold text-display', 'leading-display'],
  title: ['font-semibold text-title', 'leading-title'],
  value: ['font-medium text-value', 'leading-value'],
  heading: ['font-semibold text-heading', 'leading-heading'],
  button: ['font-semibold text-body', 'leading-body'],
  label: ['font-medium text-body', 'leading-body'],
  body: ['font-regular text-body', 'leading-body'],
  calloutStrong: ['font-semibold text-callout', 'leading-callout'],
  calloutLabel: ['font-medium text-callout', 'leading-callout'],
  callout: ['font-regular text-callout', 'leading-callout'],
  captionLabel: ['font-medium text-caption', 'leading-caption'],
  caption: ['font-regular text-caption', 'leading-caption'],
  micro: ['font-medium text-micro', 'leading-micro'],
  monoCallout: ['font-mono text-callout', 'leading-callout'],
  mono: ['font-mono text-caption', 'leading-caption'],
  monoMicro: ['font-mono text-micro', 'leading-micro'],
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

interface TextProps extends Omit<NativeTextProps, 'style'> {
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
  const [fontClassName, lineHeightClassName] = VARIANT_CLASSES[variant];
  // With a fixed line height, a rounding error in the frame's height makes iOS shrink fitted text to 4 pt.
  const fixedLineHeightClassName = props.adjustsFontSizeToFit ? '' : lineHeightClassName;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${fontClassName} ${fixedLineHeightClassName} ${TONE_CLASSES[tone]} ${className}`}
      style={isTabular ? TABULAR_STYLE : undefined}
      {...props}
    />
  );
}
