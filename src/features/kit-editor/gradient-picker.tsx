import { colord } from 'colord';
import type { ReactElement } from 'react';

import { SwatchPicker } from '@/components/ui/swatch-picker';
import { SwitchRow } from '@/components/ui/switch-row';

/** Returns a nearby hue with a clearly different lightness, so that a new gradient is visible. */
function suggestEndColor(startColor: string): string {
  const color = colord(startColor).rotate(-18);
  return (color.toHsl().l > 30 ? color.darken(0.18) : color.lighten(0.2)).toHex().toUpperCase();
}

interface GradientPickerProps {
  startColor: string;
  /** Null when the gradient is off. */
  endColor: string | null;
  palette?: string[];
  onChange: (endColor: string | null) => void;
}

export function GradientPicker({ startColor, endColor, palette, onChange }: GradientPickerProps): ReactElement {
  return (
    <>
      <SwitchRow
        label="Gradient"
        isOn={endColor !== null}
        onChange={(isOn) => onChange(isOn ? suggestEndColor(startColor) : null)}
      />
      {endColor !== null && (
        <SwatchPicker label="Gradient end" value={endColor} palette={palette} onChange={onChange} />
      )}
    </>
  );
}
