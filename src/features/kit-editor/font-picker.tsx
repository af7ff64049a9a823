import type { ReactElement } from 'react';

import { ScenePicker } from '@/components/scene/scene-picker';
import { FONT_IDS, type FontId, FONTS } from '@/rendering/fonts';
import { createScene } from '@/rendering/layers';
import { useTheme } from '@/theme/use-theme';

const SPECIMEN_SIZE = { width: 60, height: 48 };
const SPECIMEN = { type: 'text', text: 'Aa', fontSize: 23, anchor: { x: 30, y: 33 } } as const;

export function FontPicker({ value, onChange }: { value: FontId; onChange: (fontId: FontId) => void }): ReactElement {
  const { colors } = useTheme();
  const choices = FONT_IDS.map((fontId) => ({
    value: fontId,
    label: FONTS[fontId].name,
    scene: createScene(SPECIMEN_SIZE, [{ ...SPECIMEN, fontId, paint: colors.primary }]),
  }));
  return <ScenePicker label="Font" choices={choices} value={value} onChange={onChange} thumbnailSize={SPECIMEN_SIZE} />;
}
