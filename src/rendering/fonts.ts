import { Bangers_400Regular } from '@expo-google-fonts/bangers/400Regular';
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { LilitaOne_400Regular } from '@expo-google-fonts/lilita-one/400Regular';
import { Orbitron_800ExtraBold } from '@expo-google-fonts/orbitron/800ExtraBold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { PlayfairDisplay_800ExtraBold } from '@expo-google-fonts/playfair-display/800ExtraBold';
import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { Rubik_800ExtraBold } from '@expo-google-fonts/rubik/800ExtraBold';

export const FONT_IDS = [
  'lilita',
  'inter',
  'pacifico',
  'bebas',
  'playfair',
  'pressStart',
  'bangers',
  'orbitron',
  'rubik',
] as const;

export type FontId = (typeof FONT_IDS)[number];

export const FONTS: Record<FontId, { name: string; moduleId: number }> = {
  lilita: { name: 'Lilita One', moduleId: LilitaOne_400Regular },
  inter: { name: 'Inter', moduleId: Inter_700Bold },
  pacifico: { name: 'Pacifico', moduleId: Pacifico_400Regular },
  bebas: { name: 'Bebas', moduleId: BebasNeue_400Regular },
  playfair: { name: 'Playfair', moduleId: PlayfairDisplay_800ExtraBold },
  pressStart: { name: 'Press Start', moduleId: PressStart2P_400Regular },
  bangers: { name: 'Bangers', moduleId: Bangers_400Regular },
  orbitron: { name: 'Orbitron', moduleId: Orbitron_800ExtraBold },
  rubik: { name: 'Rubik', moduleId: Rubik_800ExtraBold },
};

/** Tried before the phone's own fonts. Inter adds Greek and Cyrillic, and Rubik adds Arabic and Hebrew. */
export const FALLBACK_FONT_IDS: FontId[] = ['inter', 'rubik'];
