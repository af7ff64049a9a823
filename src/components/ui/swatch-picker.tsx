import { uniq } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';
import { BLACK, WHITE } from '@/utils/color';

import { CardLabel } from './card';
import { ColorSheet } from './color-sheet';
import { Icon } from './icon';
import { Option, type OptionProps } from './option';
import { Text } from './text';

const DEFAULT_PALETTE = ['#2F5BFF', '#14A374', '#F2483D', '#FFB340'];
const SPECTRUM_COLORS = ['#FFD23F', '#FF5E7E', '#A55CFF', '#2BB8FF'] as const;
/** Seven 44 pt targets and the card's padding. */
const SEVEN_SWATCH_WIDTH_PT = 340;

function Swatch({ children, ...props }: PropsWithChildren<OptionProps>): ReactElement {
  return (
    <Option
      {...props}
      className={`h-touch w-touch items-center justify-center rounded-full border-2 ${props.isSelected ? 'border-primary' : 'border-card'}`}
    >
      <View className="h-9 w-9 items-center justify-center overflow-hidden rounded-full bg-control">
        {children}
        <View className="absolute inset-0 rounded-full border border-pressed" />
      </View>
    </Option>
  );
}

interface SwatchPickerProps {
  label: string;
  value: string | null;
  onChange: (color: string) => void;
  /** Adds a None swatch. */
  onClear?: () => void;
  /** Colors offered after white and black, such as those sampled from the source. */
  palette?: string[];
}

export function SwatchPicker({ label, value, onChange, onClear, palette = [] }: SwatchPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const swatchCount = useWindowLayout().contentWidth >= SEVEN_SWATCH_WIDTH_PT ? 7 : 6;
  const colors = uniq([WHITE, BLACK, ...palette, ...DEFAULT_PALETTE]).slice(0, swatchCount - (onClear ? 2 : 1));
  const isCustom = value !== null && !colors.includes(value);

  return (
    <View className="gap-1.5">
      <CardLabel
        title={label}
        accessory={
          <Text variant={value ? 'mono' : 'caption'} tone="secondary">
            {value ?? 'None'}
          </Text>
        }
      />
      <View role="radiogroup" className="-mx-1 -mb-1 flex-row justify-between">
        {onClear && (
          <Swatch label={`${label}: none`} isSelected={value === null} onSelect={onClear}>
            <View className="h-0.5 w-9 -rotate-45 bg-disabled" />
          </Swatch>
        )}
        {colors.map((color) => (
          <Swatch
            key={color}
            label={`${label}: ${color}`}
            isSelected={value === color}
            onSelect={() => onChange(color)}
          >
            <View className="absolute inset-0" style={{ backgroundColor: color }} />
          </Swatch>
        ))}
        <Swatch label={`${label}: custom color`} isSelected={isCustom} onSelect={() => setIsSheetOpen(true)}>
          <LinearGradient
            colors={SPECTRUM_COLORS}
            start={{ x: 0.1, y: 0.1 }}
            end={{ x: 0.9, y: 0.9 }}
            style={StyleSheet.absoluteFill}
          />
          {isCustom ? (
            <View className="h-7 w-7 rounded-full border-2 border-card" style={{ backgroundColor: value }} />
          ) : (
            <Icon name="add" color="onAccent" />
          )}
        </Swatch>
      </View>
      {isSheetOpen && (
        <ColorSheet
          title={label}
          initialColor={value ?? colors[2] ?? WHITE}
          onSubmit={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
