import { type SliderField, snapValue } from '@/components/ui/slider-field';

import { type IconPosition, POSITION_RANGES } from './icon-job';

const OFFSET_RANGE = { ...POSITION_RANGES.offset, defaultValue: 0, fractionDigits: 2 };

export const POSITION_FIELDS = {
  scale: { key: 'scale', label: 'Scale', ...POSITION_RANGES.scale, defaultValue: 1, fractionDigits: 2 },
  offsetX: { key: 'offsetX', label: 'Offset X', ...OFFSET_RANGE },
  offsetY: { key: 'offsetY', label: 'Offset Y', ...OFFSET_RANGE },
  rotationDeg: {
    key: 'rotationDeg',
    label: 'Rotation',
    ...POSITION_RANGES.rotationDeg,
    defaultValue: 0,
    fractionDigits: 0,
    unit: '°',
  },
} satisfies { [Key in keyof IconPosition]: SliderField<Key> };

/** Returns `start` moved by a gesture, within the sliders' ranges. `change.scale` multiplies, and the others add. */
export function applyGesture(start: IconPosition, change: IconPosition): IconPosition {
  const rotationDeg = start.rotationDeg + change.rotationDeg;
  // A value that the gesture has not changed must not snap.
  const adjustValue = (key: keyof IconPosition, value: number): number =>
    value === start[key] ? value : snapValue(POSITION_FIELDS[key], value);
  return {
    scale: adjustValue('scale', start.scale * change.scale),
    offsetX: adjustValue('offsetX', start.offsetX + change.offsetX),
    offsetY: adjustValue('offsetY', start.offsetY + change.offsetY),
    rotationDeg: adjustValue(
      'rotationDeg',
      Math.abs(rotationDeg) > 180 ? rotationDeg - 360 * Math.round(rotationDeg / 360) : rotationDeg,
    ),
  };
}
